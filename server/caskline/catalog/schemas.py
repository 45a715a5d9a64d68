from typing import Annotated
from uuid import UUID

from pydantic import Field

from caskline.catalog.models import Category
from caskline.core.names import RecordName
from caskline.core.schemas import PatchSchema, RequestSchema, ResponseSchema

MAX_SIZE_ML = 1_000_000
MAX_UNITS_PER_CASE = 1000

ProductText = Annotated[str, Field(min_length=1, max_length=200)]
SizeMl = Annotated[int, Field(ge=1, le=MAX_SIZE_ML)]
UnitsPerCase = Annotated[int, Field(ge=1, le=MAX_UNITS_PER_CASE)]
ItemCode = Annotated[str, Field(min_length=1, max_length=100)]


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


class CompanyCreate(RequestSchema):
    name: RecordName


class CompanyUpdate(PatchSchema):
    name: RecordName | None = None
    active: bool | None = None


class SupplierCreate(CompanyCreate):
    is_competitor: bool = False


class SupplierUpdate(CompanyUpdate):
    is_competitor: bool | None = None


class ProductCreate(RequestSchema):
    supplier_id: UUID
    brand: ProductText
    name: ProductText
    category: Category
    size_ml: SizeMl
    units_per_case: UnitsPerCase = 12
    item_code: ItemCode | None = None


class ProductUpdate(PatchSchema):
    nullable_fields = frozenset({"item_code"})

    supplier_id: UUID | None = None
    brand: ProductText | None = None
    name: ProductText | None = None
    category: Category | None = None
    size_ml: SizeMl | None = None
    units_per_case: UnitsPerCase | None = None
    item_code: ItemCode | None = None
    active: bool | None = None


class BrandAssignment(RequestSchema):
    product_ids: list[UUID] = Field(min_length=1, max_length=20_000)
    brand: ProductText
