"""Report queries and responses. docs/dashboards.md defines each measure."""

from datetime import date
from enum import StrEnum
from typing import Annotated, Final, Generic, Literal, Self, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field, model_validator

from caskline.accounts.models import Channel, Tier
from caskline.catalog.models import Category
from caskline.core.schemas import RequestSchema, ResponseSchema
from caskline.orgs.currencies import Currency
from caskline.shelves.models import ShelfSection

MAX_RANGE_DAYS = 5 * 366
RANKING_LENGTH = 6
# The filter value that selects accounts without a distributor or without an owner.
UNASSIGNED: Final = "none"

ReportDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2075, 12, 31))]
Cases = Annotated[float, AfterValidator(lambda value: round(value, 4))]
Amount = Annotated[float, AfterValidator(lambda value: round(value, 2))]


class Dimension(StrEnum):
    MARKET = "market"
    DISTRIBUTOR = "distributor"
    REP = "rep"
    ACCOUNT = "account"


class Interval(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class CaseUnit(StrEnum):
    NINE_LITRE = "nine_litre"
    BEER_EQUIVALENT = "beer_equivalent"


class ReportQuery(RequestSchema):
    start_date: ReportDate
    end_date: ReportDate
    group_by: Dimension = Dimension.MARKET
    market_id: UUID | None = None
    supplier_id: UUID | None = None
    distributor_id: UUID | Literal["none"] | None = None
    rep_id: UUID | Literal["none"] | None = None
    channel: Channel | None = None
    tier: Tier | None = None
    category: Category | None = None
    brand: str | None = Field(default=None, min_length=1, max_length=500)
    section: ShelfSection | None = None
    case_unit: CaseUnit = CaseUnit.NINE_LITRE

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if not 0 <= (self.end_date - self.start_date).days < MAX_RANGE_DAYS:
            raise ValueError(f"endDate must be 0 to {MAX_RANGE_DAYS - 1} days after startDate")
        return self


def divide(numerator: float, denominator: float) -> float | None:
    """Return None, meaning "no data", if `denominator` is 0."""
    return numerator / denominator if denominator else None


class SalesFigures(ResponseSchema):
    cases: Cases
    last_year_cases: Cases
    amount: Amount
    last_year_amount: Amount
    points_of_distribution: int
    accounts_buying: int
    last_year_accounts_buying: int
    new_placements: int
    lost_placements: int


class ShelfFigures(ResponseSchema):
    """`facings` are ours, or those of the filtered products; `total_facings` are everyone's."""

    facings: int
    total_facings: int
    previous_facings: int
    previous_total_facings: int
    photographed_account_count: int

    @computed_field
    def share_of_shelf(self) -> float | None:
        return divide(self.facings, self.total_facings)

    @computed_field
    def previous_share_of_shelf(self) -> float | None:
        return divide(self.previous_facings, self.previous_total_facings)


class VisitFigures(ResponseSchema):
    visit_count: int
    visit_seconds: int
    flagged_visit_count: int
    planned_visit_count: int
    visited_as_planned_count: int

    @computed_field
    def visits_to_plan(self) -> float | None:
        return divide(self.visited_as_planned_count, self.planned_visit_count)

    @computed_field
    def average_visit_seconds(self) -> float | None:
        return divide(self.visit_seconds, self.visit_count)


class ObjectiveFigures(ResponseSchema):
    """Counts of account and objective pairs."""

    done_objective_count: int
    eligible_objective_count: int

    @computed_field
    def objectives_done(self) -> float | None:
        return divide(self.done_objective_count, self.eligible_objective_count)


class CoverageFigures(ResponseSchema):
    covered_account_count: int
    active_account_count: int

    @computed_field
    def coverage(self) -> float | None:
        return divide(self.covered_account_count, self.active_account_count)


class OverviewFigures(SalesFigures, ShelfFigures, VisitFigures, ObjectiveFigures):
    open_action_count: int


class ExecutionFigures(ObjectiveFigures, CoverageFigures):
    survey_count: int
    presentation_count: int
    presentation_seconds: int


class TeamFigures(VisitFigures, CoverageFigures):
    call_count: int
    call_seconds: int
    done_action_count: int


class Group(ResponseSchema):
    """`id` and `name` are null for the accounts without a distributor or without an owner."""

    dimension: Dimension
    id: UUID | None
    name: str | None


FiguresT = TypeVar("FiguresT", bound=ResponseSchema)


class Row(Group, Generic[FiguresT]):
    figures: FiguresT


class ReportPeriod(ResponseSchema):
    start_date: date
    end_date: date
    # The length of each point of a trend.
    interval: Interval
    sales_through_date: date | None


class Report(ResponseSchema, Generic[FiguresT]):
    period: ReportPeriod
    # The market, distributor and rep of the query.
    breadcrumbs: list[Group]
    group_by: Dimension
    totals: FiguresT
    rows: list[Row[FiguresT]]
    # The number of groups, of which `rows` holds the largest.
    row_count: int


class TrendPoint(ResponseSchema):
    start_date: date
    end_date: date


class SalesPoint(TrendPoint):
    cases: Cases
    last_year_cases: Cases


class SharePoint(TrendPoint):
    share: float | None


class VisitPoint(TrendPoint):
    visit_count: int
    planned_visit_count: int


class BrandSales(ResponseSchema):
    name: str
    cases: Cases
    last_year_cases: Cases


class AccountSalesRank(BrandSales):
    id: UUID


class BrandShelfShare(ResponseSchema):
    name: str
    is_competitor: bool
    share: float


class SupplierShelfShare(BrandShelfShare):
    id: UUID


class AccountShelfRank(ResponseSchema):
    id: UUID
    name: str
    facings: int
    total_facings: int


class ObjectiveRank(ObjectiveFigures):
    id: UUID
    name: str


class UsageCount(ResponseSchema):
    """The number of responses to a survey, or of presentations of a document."""

    id: UUID
    name: str
    count: int


class OverviewReport(Report[OverviewFigures]):
    sales_trend: list[SalesPoint]
    suppliers: list[SupplierShelfShare]


class SalesReport(Report[SalesFigures]):
    sales_trend: list[SalesPoint]
    top_brands: list[BrandSales]
    declining_brands: list[BrandSales]
    top_accounts: list[AccountSalesRank]
    declining_accounts: list[AccountSalesRank]


class ShelfReport(Report[ShelfFigures]):
    share_trend: list[SharePoint]
    suppliers: list[SupplierShelfShare]
    brands: list[BrandShelfShare]
    weakest_accounts: list[AccountShelfRank]


class ExecutionReport(Report[ExecutionFigures]):
    objectives: list[ObjectiveRank]
    surveys: list[UsageCount]
    documents: list[UsageCount]


class TeamReport(Report[TeamFigures]):
    visit_trend: list[VisitPoint]


class DashboardEmbed(ResponseSchema):
    url: str
    # `url` below the API's base URL, for a client that reaches the API at another address.
    path: str
    expires_in_seconds: int


class ReportTokenRequest(RequestSchema):
    code: str = Field(max_length=100)


class ReportToken(ResponseSchema):
    report_token: str
    currency: Currency
