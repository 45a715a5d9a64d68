from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response
from fastapi.responses import StreamingResponse

from caskline.auth.dependencies import AccessClaims, CurrentScope
from caskline.core.database import DatabaseSession
from caskline.dashboards import embed, export
from caskline.dashboards.embed import ReportScope
from caskline.dashboards.page import PAGE_PATH, serve_page_file
from caskline.dashboards.schemas import (
    DashboardEmbed,
    ExecutionReport,
    OverviewReport,
    ReportQuery,
    ReportToken,
    ReportTokenRequest,
    SalesReport,
    ShelfReport,
    TeamReport,
)
from caskline.dashboards.service import ReportBuilder

router = APIRouter()
router.add_api_route(PAGE_PATH + "{file_path:path}", serve_page_file, include_in_schema=False)


def provide_builder(
    scope: ReportScope, session: DatabaseSession, query: Annotated[ReportQuery, Query()]
) -> ReportBuilder:
    return ReportBuilder(session, scope, query)


Builder = Annotated[ReportBuilder, Depends(provide_builder)]


@router.get("/dashboards/embed", tags=["dashboards"])
def get_dashboard_embed(
    claims: AccessClaims, scope: CurrentScope, session: DatabaseSession, response: Response
) -> DashboardEmbed:
    response.headers["Cache-Control"] = "no-store"
    return embed.create_embed(session, scope, claims)


@router.post("/dashboards/tokens", tags=["dashboards"])
def create_report_token(body: ReportTokenRequest, session: DatabaseSession) -> ReportToken:
    return embed.redeem_code(session, body.code)


@router.get("/reports/overview", tags=["reports"])
def get_overview_report(builder: Builder) -> OverviewReport:
    return builder.build_overview()


@router.get("/reports/sales", tags=["reports"])
def get_sales_report(builder: Builder) -> SalesReport:
    return builder.build_sales()


@router.get("/reports/shelf", tags=["reports"])
def get_shelf_report(builder: Builder) -> ShelfReport:
    return builder.build_shelf()


@router.get("/reports/execution", tags=["reports"])
def get_execution_report(builder: Builder) -> ExecutionReport:
    return builder.build_execution()


@router.get("/reports/team", tags=["reports"])
def get_team_report(builder: Builder) -> TeamReport:
    return builder.build_team()


@router.get("/exports/report", tags=["exports"], response_class=StreamingResponse)
def export_report(
    query: Annotated[export.ReportExportQuery, Query()],
    session: DatabaseSession,
    scope: CurrentScope,
) -> StreamingResponse:
    return export.export_report(session, scope, query)
