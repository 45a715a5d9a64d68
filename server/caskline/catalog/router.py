from typing import Annotated

from fastapi import APIRouter, Query

from caskline.auth.dependencies import CurrentScope
from caskline.catalog import service
from caskline.catalog.schemas import DistributorRead, ProductRead, SupplierRead
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page, PageQuery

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
