import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tests.support.factory import Factory

PRODUCT = {"brand": "Solano", "name": "Solano Blanco", "category": "spirits", "sizeMl": 750}
for_each_company_path = pytest.mark.parametrize("path", ["/suppliers", "/distributors"])


@for_each_company_path
def test_a_company_can_be_created_and_deactivated(admin_client: TestClient, path: str) -> None:
    company = admin_client.post(path, json={"name": "Prairie"}).json()

    admin_client.patch(f"{path}/{company['id']}", json={"active": False})

    assert admin_client.get(path).json()["items"] == [company | {"active": False}]


@for_each_company_path
def test_a_company_name_is_unique(admin_client: TestClient, path: str) -> None:
    admin_client.post(path, json={"name": "Prairie"})

    assert admin_client.post(path, json={"name": " prairie "}).json()["code"] == "duplicate_name"


@for_each_company_path
def test_a_company_needs_the_admin_flag(executive_client: TestClient, path: str) -> None:
    assert executive_client.post(path, json={"name": "Prairie"}).status_code == 403


def test_a_product_defaults_to_twelve_units_per_case(
    factory: Factory, admin_client: TestClient
) -> None:
    body = PRODUCT | {"supplierId": str(factory.supplier.id)}

    assert admin_client.post("/products", json=body).json()["unitsPerCase"] == 12


def test_a_product_cannot_have_a_supplier_of_another_org(
    other_org_factory: Factory, admin_client: TestClient
) -> None:
    body = PRODUCT | {"supplierId": str(other_org_factory.supplier.id)}

    assert admin_client.post("/products", json=body).status_code == 404


def test_an_item_code_is_unique(factory: Factory, admin_client: TestClient) -> None:
    factory.create_product(item_code="0042")

    response = admin_client.patch(
        f"/products/{factory.create_product().id}", json={"itemCode": "0042"}
    )

    assert response.json()["fields"] == {"itemCode": "duplicate_item_code"}


def test_an_item_code_can_be_cleared(factory: Factory, admin_client: TestClient) -> None:
    product = factory.create_product(item_code="0042")

    response = admin_client.patch(f"/products/{product.id}", json={"itemCode": None})

    assert response.json()["itemCode"] is None


def test_a_brand_assignment_changes_only_the_listed_products(
    factory: Factory, session: Session, admin_client: TestClient
) -> None:
    products = [factory.create_product(brand="Old") for _ in range(3)]
    body = {"productIds": [str(product.id) for product in products[:2]], "brand": "Solano"}

    admin_client.post("/products/brand-assignments", json=body)

    session.expire_all()
    assert [product.brand for product in products] == ["Solano", "Solano", "Old"]


def test_a_brand_assignment_rejects_a_product_of_another_org(
    other_org_factory: Factory, admin_client: TestClient
) -> None:
    body = {"productIds": [str(other_org_factory.create_product().id)], "brand": "Solano"}

    assert admin_client.post("/products/brand-assignments", json=body).status_code == 404
