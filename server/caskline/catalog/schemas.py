from uuid import UUID

from caskline.catalog.models import Category
from caskline.core.schemas import ResponseSchema


class SupplierRead(ResponseSchema):
    id: UUID
    name: str
    active: bool
    is_competitor: bool


class DistributorRead(ResponseSchema):
    id: UUID
    name: str
    active: bool


class ProductRead(ResponseSchema):
    id: UUID
    supplier_id: UUID
    brand: str
    name: str
    category: Category
    size_ml: int
    units_per_case: int
    item_code: str | None
    active: bool
