"""Assembles the five reports from their measures."""

from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from caskline.catalog.models import Supplier
from caskline.core.errors import NotFoundError
from caskline.core.schemas import ResponseSchema
from caskline.core.scope import Scope, require_scoped_ids
from caskline.dashboards.context import ReportContext
from caskline.dashboards.measures import activity, objectives, sales_rankings
from caskline.dashboards.measures.sales import SalesScan
from caskline.dashboards.measures.shelves import ShelfScan
from caskline.dashboards.measures.visits import VisitScan
from caskline.dashboards.queries import start_query
from caskline.dashboards.rollups import refresh_rollups
from caskline.dashboards.schemas import (
    UNASSIGNED,
    Dimension,
    ExecutionFigures,
    ExecutionReport,
    Group,
    OverviewFigures,
    OverviewReport,
    ReportPeriod,
    ReportQuery,
    SalesFigures,
    SalesReport,
    ShelfFigures,
    ShelfReport,
    TeamFigures,
    TeamReport,
)
from caskline.dashboards.sums import GroupedSums, MeasureSource
from caskline.documents.models import Document
from caskline.surveys.models import Survey

MAX_ROW_COUNT = 500


def load_breadcrumbs(context: ReportContext) -> list[Group]:
    """Name the query's market, distributor and rep. One outside the scope is NotFoundError."""
    query = context.query
    if query.market_id and not context.scope.can_see_market(query.market_id):
        raise NotFoundError(f"market {query.market_id} not found")
    ids_by_dimension = {
        Dimension.MARKET: query.market_id,
        Dimension.DISTRIBUTOR: query.distributor_id,
        Dimension.REP: query.rep_id,
    }
    groups = []
    for dimension, group_id in ids_by_dimension.items():
        if group_id == UNASSIGNED:
            groups.append(Group(dimension=dimension, id=None, name=None))
        elif isinstance(group_id, UUID):
            name = context.load_names(dimension, [str(group_id)]).get(str(group_id))
            if name is None:
                raise NotFoundError(f"{dimension} {group_id} not found")
            groups.append(Group(dimension=dimension, id=group_id, name=name))
    return groups


class ReportBuilder:
    """Builds one report. `row_limit` None returns every row of the breakdown."""

    def __init__(
        self,
        session: Session,
        scope: Scope,
        query: ReportQuery,
        row_limit: int | None = MAX_ROW_COUNT,
    ) -> None:
        self.context = ReportContext(session, scope, query)
        self.row_limit = row_limit
        self.breadcrumbs = load_breadcrumbs(self.context)
        if query.supplier_id:
            require_scoped_ids(session, scope, Supplier, [query.supplier_id])
        refresh_rollups(session, scope.org_id)
        # The scans on other connections must see the rebuilt rollups.
        session.commit()

    def build_overview(self) -> OverviewReport:
        shelf_scan = start_query(lambda session: ShelfScan(replace(self.context, session=session)))
        visit_scan = start_query(lambda session: VisitScan(replace(self.context, session=session)))
        counts = [
            objectives.count_done_pairs(self.context),
            objectives.count_eligible_pairs(self.context),
            activity.count_open_actions(self.context),
        ]
        sales = SalesScan(self.context)
        shelves = shelf_scan.result()
        sources: list[MeasureSource] = [sales, shelves, visit_scan.result(), *counts]
        return OverviewReport(
            **self._build_common_fields(OverviewFigures, "cases", *sources),
            sales_trend=sales.build_trend(),
            suppliers=shelves.rank_suppliers(),
        )

    def build_sales(self) -> SalesReport:
        sales = SalesScan(self.context)
        return SalesReport(
            **self._build_common_fields(SalesFigures, "cases", sales),
            sales_trend=sales.build_trend(),
            top_brands=sales_rankings.rank_brands(sales, sales_rankings.score_volume),
            declining_brands=sales_rankings.rank_brands(sales, sales_rankings.score_decline),
            top_accounts=sales_rankings.rank_accounts(sales, sales_rankings.score_volume),
            declining_accounts=sales_rankings.rank_accounts(sales, sales_rankings.score_decline),
        )

    def build_shelf(self) -> ShelfReport:
        shelves = ShelfScan(self.context)
        return ShelfReport(
            **self._build_common_fields(ShelfFigures, "total_facings", shelves),
            share_trend=shelves.build_trend(),
            suppliers=shelves.rank_suppliers(),
            brands=shelves.rank_brands(),
            weakest_accounts=shelves.rank_weakest_accounts(),
        )

    def build_execution(self) -> ExecutionReport:
        done = objectives.count_done_pairs(self.context)
        surveys = activity.count_surveys(self.context)
        presentations = activity.count_presentations(self.context)
        coverage = activity.count_covered_accounts(self.context)
        eligible = objectives.count_eligible_pairs(self.context)
        sources = [done, surveys, presentations, coverage, eligible]
        return ExecutionReport(
            **self._build_common_fields(ExecutionFigures, "done_objective_count", *sources),
            objectives=objectives.rank_objectives(self.context, done),
            surveys=activity.rank_by_usage(self.context, Survey, surveys),
            documents=activity.rank_by_usage(self.context, Document, presentations),
        )

    def build_team(self) -> TeamReport:
        counts = [
            activity.count_calls(self.context),
            activity.count_done_actions(self.context),
            activity.count_covered_accounts(self.context),
        ]
        visits = VisitScan(self.context)
        return TeamReport(
            **self._build_common_fields(TeamFigures, "visit_count", visits, *counts),
            visit_trend=visits.build_trend(),
        )

    def _build_common_fields(
        self, figures_type: type[ResponseSchema], sort_name: str, *sources: MeasureSource
    ) -> dict[str, Any]:
        """Return the fields of `Report`, with the rows that have the most `sort_name`."""
        context, query = self.context, self.context.query
        sums = GroupedSums()
        for source in sources:
            source.add_to(sums)
        zeros = dict.fromkeys(figures_type.model_fields, 0)
        groups, row_count = sums.list_groups(sort_name, self.row_limit)
        names = context.load_names(query.group_by, groups)
        return {
            "period": ReportPeriod(
                start_date=query.start_date,
                end_date=query.end_date,
                interval=context.interval,
                sales_through_date=context.sales_through_date,
            ),
            "breadcrumbs": self.breadcrumbs,
            "group_by": query.group_by,
            "totals": zeros | sums.totals,
            "rows": [
                {
                    "dimension": query.group_by,
                    "id": group_id or None,
                    "name": names.get(group_id),
                    "figures": zeros | group_sums,
                }
                for group_id, group_sums in groups.items()
            ],
            "row_count": row_count,
        }
