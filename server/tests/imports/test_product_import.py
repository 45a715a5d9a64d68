from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.catalog.models import Category, Product, Supplier
from tests.imports.support import Importer, list_issues
from tests.support.factory import Factory


def test_a_product_without_a_brand_takes_its_name(importer: Importer, session: Session) -> None:
    importer.run("products", "Item Code,Name\n1,Old Anvil Rye")

    assert session.scalars(select(Product.brand)).one() == "Old Anvil Rye"


def test_suppliers_are_matched_by_name_or_created(
    importer: Importer, factory: Factory, session: Session
) -> None:
    factory.create_supplier(name="Solano, Inc.")

    importer.run("products", "Name,Vendor\nBlanco,SOLANO INC\nRye,Anvil Co")

    assert set(session.scalars(select(Supplier.name))) == {"Solano, Inc.", "Anvil Co"}


def test_categories_are_recognized_by_keyword(importer: Importer, session: Session) -> None:
    importer.run("products", "Name,Category\nA1 Pale,Craft Beer\nB2 Mule,COCKTAILS/RTD")

    categories = session.scalars(select(Product.category).order_by(Product.name)).all()
    assert categories == [Category.BEER, Category.RTD]


def test_an_update_keeps_the_brand_that_an_admin_edited(
    importer: Importer, factory: Factory, session: Session
) -> None:
    product = factory.create_product(item_code="0017", brand="Old Anvil")

    importer.run("products", "Item Code,Name,Size\n17,Old Anvil Rye,1 L")

    session.refresh(product)
    assert (product.brand, product.name, product.size_ml) == ("Old Anvil", "Old Anvil Rye", 1000)


def test_one_code_for_two_products_is_rejected(importer: Importer) -> None:
    job = importer.run("products", "Item Code,Name\n1,Rye\n1,Gin")

    assert list_issues(job) == [(3, "conflicting_id")]
