from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from caskline.auth.dependencies import CurrentScope
from caskline.core.database import DatabaseSession
from caskline.exports import service
from caskline.exports.responses import ExportFormat, build_export_response, require_exportable
from caskline.exports.schemas import AccountExportQuery, SalesExportQuery, VisitExportQuery

router = APIRouter(tags=["exports"])


@router.get("/exports/accounts", response_class=StreamingResponse)
def export_accounts(
    query: Annotated[AccountExportQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> StreamingResponse:
    return _send_export(query.format, "accounts", service.export_accounts(session, scope, query))


@router.get("/exports/visits", response_class=StreamingResponse)
def export_visits(
    query: Annotated[VisitExportQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> StreamingResponse:
    return _send_export(query.format, "visits", service.export_visits(session, scope, query))


@router.get("/exports/sales", response_class=StreamingResponse)
def export_sales(
    query: Annotated[SalesExportQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> StreamingResponse:
    return _send_export(query.format, "sales", service.export_sales(session, scope, query))


def _send_export(
    export_format: ExportFormat, file_stem: str, export: service.Export
) -> StreamingResponse:
    require_exportable(export_format, export.row_count)
    return build_export_response(export_format, file_stem, export.headers, export.rows)
