"""What an admin changes about suppliers, distributors and products."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from caskline.catalog.models import Distributor, Product, Supplier
from caskline.catalog.schemas import (
    BrandAssignment,
    CompanyCreate,
    CompanyUpdate,
    ProductCreate,
    ProductUpdate,
)
from caskline.core.errors import ConflictError
from caskline.core.names import require_unused_name
from caskline.core.scope import Scope, get_scoped_record, require_scoped_ids

CompanyT = TypeVar("CompanyT", Supplier, Distributor)


def create_company(
    session: Session, scope: Scope, model: type[CompanyT], body: CompanyCreate
) -> CompanyT:
    require_unused_name(session, model.name, scope.org_id, body.name)
    company = model(org_id=scope.org_id, **body.model_dump())
    session.add(company)
    return company


def update_company(
    session: Session, scope: Scope, model: type[CompanyT], company_id: UUID, body: CompanyUpdate
) -> None:
    company = get_scoped_record(session, scope, model, company_id)
    require_unused_name(session, model.name, scope.org_id, body.name, company_id)
    body.apply_to(company)


def create_product(session: Session, scope: Scope, body: ProductCreate) -> Product:
    get_scoped_record(session, scope, Supplier, body.supplier_id)
    if body.item_code:
        require_unused_item_code(session, scope, body.item_code)
    product = Product(org_id=scope.org_id, **body.model_dump())
    session.add(product)
    return product


def update_product(session: Session, scope: Scope, product_id: UUID, body: ProductUpdate) -> None:
    product = get_scoped_record(session, scope, Product, product_id)
    if body.supplier_id is not None:
        get_scoped_record(session, scope, Supplier, body.supplier_id)
    if body.item_code and body.item_code != product.item_code:
        require_unused_item_code(session, scope, body.item_code)
    body.apply_to(product)


def assign_brand(session: Session, scope: Scope, assignment: BrandAssignment) -> None:
    require_scoped_ids(session, scope, Product, assignment.product_ids)
    session.execute(
        update(Product).where(Product.id.in_(assignment.product_ids)).values(brand=assignment.brand)
    )


def require_unused_item_code(session: Session, scope: Scope, item_code: str) -> None:
    is_used = exists().where(Product.org_id == scope.org_id, Product.item_code == item_code)
    if session.scalar(select(is_used)):
        raise ConflictError(
            f"A product with the item code {item_code!r} exists",
            code="duplicate_item_code",
            fields={"itemCode": "duplicate_item_code"},
        )
