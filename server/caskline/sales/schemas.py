from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from caskline.core.schemas import ResponseSchema


class PlacementChange(StrEnum):
    NEW = "new"
    LOST = "lost"


class MonthSales(ResponseSchema):
    month: date = Field(description="The first day of the month.")
    cases: float
    last_year_cases: float


class PeriodSales(ResponseSchema):
    day_count: int
    cases: float
    last_year_cases: float
    amount: float
    last_year_amount: float
    product_count: int


class ProductSales(ResponseSchema):
    product_id: UUID
    product_name: str
    cases: float = Field(description="Net cases in the 12 months of `months`.")
    last_order_date: date
    last_order_cases: float
    interval_days: int | None = Field(description="Null with fewer than three orders.")
    is_late: bool
    placement_change: PlacementChange | None


class SalesSummary(ResponseSchema):
    """Cases are 9-litre cases, net of returns. Last year is cut at the same date as this year."""

    sales_through_date: date
    recent: PeriodSales
    months: list[MonthSales]
    products: list[ProductSales]


class AccountSales(ResponseSchema):
    summary: SalesSummary | None = Field(description="Null when the account has no sales lines.")
