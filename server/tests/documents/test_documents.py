import pytest
from fastapi.testclient import TestClient

from caskline.core.storage import get_storage
from tests.support.clients import create_client
from tests.support.documents import create_document, create_pdf
from tests.support.factory import Factory
from tests.support.images import create_image, decode_image
from tests.support.jobs import JobQueue

FIELDS = {"title": "Spring range", "kind": "pitchbook"}


def list_titles(client: TestClient, **params: str) -> list[str]:
    return [item["title"] for item in client.get("/documents", params=params).json()["items"]]


def count_notifications(client: TestClient) -> int:
    return len(client.get("/notifications", params={"type": "document"}).json()["items"])


def test_an_uploaded_pdf_downloads_unchanged(
    admin_client: TestClient, rep_client: TestClient
) -> None:
    content = create_pdf()
    document = admin_client.post("/documents", data=FIELDS, files={"file": content}).json()

    response = rep_client.get(f"/documents/{document['id']}/file")

    assert response.content == content
    assert response.headers["Content-Length"] == str(len(content))


def test_upload_counts_the_pages(admin_client: TestClient) -> None:
    response = admin_client.post("/documents", data=FIELDS, files={"file": create_pdf(3)})

    assert response.json()["pageCount"] == 3


def test_the_thumbnail_is_the_first_page(factory: Factory, rep_client: TestClient) -> None:
    response = rep_client.get(f"/documents/{create_document(factory).id}/thumbnail")

    assert decode_image(response.content).size == (960, 540)


def test_the_content_decides_the_type(admin_client: TestClient) -> None:
    files = {"file": ("poster.pdf", create_image(image_format="PNG"), "application/pdf")}

    response = admin_client.post("/documents", data=FIELDS, files=files)

    assert response.json()["contentType"] == "image/jpeg"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"<html></html>", "unsupported_media_type", id="html"),
        pytest.param(create_image(image_format="WEBP"), "unsupported_media_type", id="webp"),
        pytest.param(b"%PDF-1.7 and nothing else", "corrupt_file", id="corrupt"),
        pytest.param(create_pdf(password="secret"), "corrupt_file", id="encrypted"),
    ],
)
def test_unusable_files_are_refused(
    admin_client: TestClient, content: bytes, expected_code: str
) -> None:
    response = admin_client.post("/documents", data=FIELDS, files={"file": content})

    assert response.json()["code"] == expected_code


def test_a_document_may_exceed_the_json_body_limit(admin_client: TestClient) -> None:
    files = {"file": create_image().ljust(2 * 1024 * 1024, b"\0")}

    assert admin_client.post("/documents", data=FIELDS, files=files).status_code == 201


def test_upload_requires_the_admin_flag(executive_client: TestClient) -> None:
    response = executive_client.post("/documents", data=FIELDS, files={"file": create_pdf()})

    assert response.status_code == 403


def test_upload_refuses_a_supplier_of_another_org(
    admin_client: TestClient, other_org_factory: Factory
) -> None:
    fields = FIELDS | {"supplierId": str(other_org_factory.supplier.id)}

    response = admin_client.post("/documents", data=fields, files={"file": create_pdf()})

    assert response.status_code == 404


def test_upload_notifies_only_other_users_in_its_markets(
    factory: Factory, admin_client: TestClient, rep_client: TestClient
) -> None:
    other_client = create_client(factory.create_user(market_ids=[factory.create_market().id]))
    fields = FIELDS | {"marketIds": [str(factory.market.id)]}

    admin_client.post("/documents", data=fields, files={"file": create_pdf()})

    clients = [rep_client, other_client, admin_client]
    assert [count_notifications(client) for client in clients] == [1, 0, 0]


def test_adding_a_market_notifies_its_users_once(
    factory: Factory, admin_client: TestClient, rep_client: TestClient
) -> None:
    document = create_document(factory, market_ids=[factory.create_market().id])

    for market_ids in [[str(factory.market.id)], []]:
        admin_client.patch(f"/documents/{document.id}", json={"marketIds": market_ids})

    assert count_notifications(rep_client) == 1


def test_a_document_of_another_market_is_hidden(factory: Factory, rep_client: TestClient) -> None:
    document = create_document(factory, market_ids=[factory.create_market().id])

    assert list_titles(rep_client) == []
    assert rep_client.get(f"/documents/{document.id}/file").status_code == 404


def test_the_market_filter_includes_documents_for_every_market(
    factory: Factory, admin_client: TestClient
) -> None:
    create_document(factory, title="Every market")
    create_document(factory, title="Other market", market_ids=[factory.create_market().id])
    create_document(factory, title="This market", market_ids=[factory.market.id])

    titles = list_titles(admin_client, marketId=str(factory.market.id))

    assert titles == ["Every market", "This market"]


def test_list_filters_by_supplier(factory: Factory, rep_client: TestClient) -> None:
    create_document(factory, title="No supplier")
    create_document(factory, title="Solano", supplier_id=factory.supplier.id)

    assert list_titles(rep_client, supplierId=str(factory.supplier.id)) == ["Solano"]


def test_delete_hides_the_document_and_removes_its_file(
    factory: Factory, admin_client: TestClient, jobs: JobQueue
) -> None:
    document = create_document(factory)

    admin_client.delete(f"/documents/{document.id}")
    jobs.run_all()

    assert list_titles(admin_client) == []
    assert not get_storage().exists(document.file_path)
