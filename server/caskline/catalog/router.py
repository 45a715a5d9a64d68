from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from caskline.auth.dependencies import AdminScope, CurrentScope, Idempotency
from caskline.catalog import administration, service
from caskline.catalog.models import Distributor, Product, Supplier
from caskline.catalog.schemas import (
    BrandAssignment,
    CompanyCreate,
    CompanyUpdate,
    DistributorRead,
    ProductCreate,
    ProductRead,
    ProductUpdate,
    SupplierCreate,
    SupplierRead,
    SupplierUpdate,
)
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page, PageQuery
from caskline.core.scope import get_scoped_record

router = APIRouter(tags=["catalog"])


@router.get("/suppliers")
def list_suppliers(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[SupplierRead]:
    return service.list_suppliers(session, scope, query)


@router.get("/distributors")
def list_distributors(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[DistributorRead]:
    return service.list_distributors(session, scope, query)


@router.get("/products")
def list_products(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[ProductRead]:
    return service.list_products(session, scope, query)


@router.post("/suppliers", status_code=201)
def create_supplier(
    body: SupplierCreate, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> SupplierRead:
    supplier_id = idempotency.create_once(
        lambda: administration.create_company(session, scope, Supplier, body)
    )
    return SupplierRead.model_validate(get_scoped_record(session, scope, Supplier, supplier_id))


@router.patch("/suppliers/{supplier_id}")
def update_supplier(
    supplier_id: UUID,
    body: SupplierUpdate,
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> SupplierRead:
    idempotency.apply_once(
        lambda: administration.update_company(session, scope, Supplier, supplier_id, body)
    )
    return SupplierRead.model_validate(get_scoped_record(session, scope, Supplier, supplier_id))


@router.post("/distributors", status_code=201)
def create_distributor(
    body: CompanyCreate, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> DistributorRead:
    distributor_id = idempotency.create_once(
        lambda: administration.create_company(session, scope, Distributor, body)
    )
    return DistributorRead.model_validate(
        get_scoped_record(session, scope, Distributor, distributor_id)
    )


@router.patch("/distributors/{distributor_id}")
def update_distributor(
    distributor_id: UUID,
    body: CompanyUpdate,
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> DistributorRead:
    idempotency.apply_once(
        lambda: administration.update_company(session, scope, Distributor, distributor_id, body)
    )
    return DistributorRead.model_validate(
        get_scoped_record(session, scope, Distributor, distributor_id)
    )


@router.post("/products", status_code=201)
def create_product(
    body: ProductCreate, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> ProductRead:
    product_id = idempotency.create_once(
        lambda: administration.create_product(session, scope, body)
    )
    return ProductRead.model_validate(get_scoped_record(session, scope, Product, product_id))


@router.patch("/products/{product_id}")
def update_product(
    product_id: UUID,
    body: ProductUpdate,
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> ProductRead:
    idempotency.apply_once(lambda: administration.update_product(session, scope, product_id, body))
    return ProductRead.model_validate(get_scoped_record(session, scope, Product, product_id))


@router.post("/products/brand-assignments", status_code=204)
def assign_brand(
    body: BrandAssignment, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> None:
    idempotency.apply_once(lambda: administration.assign_brand(session, scope, body))
