from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.catalog.models import Distributor, Product, Supplier
from caskline.catalog.schemas import DistributorRead, ProductRead, SupplierRead
from caskline.core.pagination import Page, PageQuery, fetch_page
from caskline.core.scope import Scope, require_scoped_ids


def list_suppliers(session: Session, scope: Scope, page_query: PageQuery) -> Page[SupplierRead]:
    query = select(Supplier).where(Supplier.org_id == scope.org_id)
    order_by = [Supplier.name, Supplier.id]
    return fetch_page(session, query, page_query, SupplierRead, order_by=order_by)


def list_distributors(
    session: Session, scope: Scope, page_query: PageQuery
) -> Page[DistributorRead]:
    query = select(Distributor).where(Distributor.org_id == scope.org_id)
    order_by = [Distributor.name, Distributor.id]
    return fetch_page(session, query, page_query, DistributorRead, order_by=order_by)


def list_products(session: Session, scope: Scope, page_query: PageQuery) -> Page[ProductRead]:
    query = select(Product).where(Product.org_id == scope.org_id)
    return fetch_page(session, query, page_query, ProductRead, order_by=[Product.name, Product.id])


def require_distributors(session: Session, scope: Scope, distributor_ids: Collection[UUID]) -> None:
    require_scoped_ids(session, scope, Distributor, distributor_ids)
