"""A report's breakdown as a spreadsheet, with every row and a total."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Session

from caskline.core.schemas import ResponseSchema
from caskline.core.scope import Scope
from caskline.dashboards.schemas import CaseUnit, Dimension, Report, ReportQuery
from caskline.dashboards.service import ReportBuilder
from caskline.exports.responses import ExportFormat, build_export_response
from caskline.spreadsheets.writing import Cell
from caskline.users.models import Language


class ReportName(StrEnum):
    OVERVIEW = "overview"
    SALES = "sales"
    SHELF = "shelf"
    EXECUTION = "execution"
    TEAM = "team"


class ReportExportQuery(ReportQuery):
    report: ReportName
    format: ExportFormat
    language: Language = Language.ENGLISH


@dataclass(frozen=True)
class Label:
    english: str
    spanish: str

    def translate(self, language: Language) -> str:
        return self.spanish if language is Language.SPANISH else self.english


BUILD_METHODS: dict[ReportName, Callable[[ReportBuilder], Report[Any]]] = {
    ReportName.OVERVIEW: ReportBuilder.build_overview,
    ReportName.SALES: ReportBuilder.build_sales,
    ReportName.SHELF: ReportBuilder.build_shelf,
    ReportName.EXECUTION: ReportBuilder.build_execution,
    ReportName.TEAM: ReportBuilder.build_team,
}
DIMENSION_LABELS = {
    Dimension.MARKET: Label("Market", "Mercado"),
    Dimension.DISTRIBUTOR: Label("Distributor", "Distribuidor"),
    Dimension.REP: Label("Rep", "Vendedor"),
    Dimension.ACCOUNT: Label("Account", "Cuenta"),
}
UNIT_LABELS = {
    CaseUnit.NINE_LITRE: Label("Cases (9 L)", "Cajas (9 L)"),
    CaseUnit.BEER_EQUIVALENT: Label("Case equivalents (8.5172 L)", "Cajas equivalentes (8.5172 L)"),
}
UNASSIGNED_LABEL = Label("Unassigned", "Sin asignar")
TOTAL_LABEL = Label("Total", "Total")

# In column order. A report exports those of these measures that it has.
MEASURE_LABELS = {
    "cases": Label("{unit}", "{unit}"),
    "last_year_cases": Label("{unit}, last year", "{unit}, año pasado"),
    "amount": Label("Amount", "Importe"),
    "last_year_amount": Label("Amount, last year", "Importe, año pasado"),
    "points_of_distribution": Label("Points of distribution", "Puntos de distribución"),
    "accounts_buying": Label("Accounts buying", "Cuentas con compra"),
    "new_placements": Label("New placements", "Puntos nuevos"),
    "lost_placements": Label("Lost placements", "Puntos perdidos"),
    "share_of_shelf": Label("Share of shelf (%)", "Cuota de estante (%)"),
    "previous_share_of_shelf": Label("Share, previous period (%)", "Cuota, periodo anterior (%)"),
    "facings": Label("Facings", "Frentes"),
    "total_facings": Label("All facings", "Total de frentes"),
    "photographed_account_count": Label("Accounts with photos", "Cuentas con fotos"),
    "objectives_done": Label("Objectives done (%)", "Objetivos cumplidos (%)"),
    "survey_count": Label("Surveys submitted", "Encuestas enviadas"),
    "presentation_count": Label("Presentations", "Presentaciones"),
    "visit_count": Label("Visits", "Visitas"),
    "planned_visit_count": Label("Planned visits", "Visitas planificadas"),
    "visits_to_plan": Label("Visits to plan (%)", "Visitas según el plan (%)"),
    "average_visit_seconds": Label("Minutes per visit", "Minutos por visita"),
    "flagged_visit_count": Label("Flagged check-ins", "Llegadas marcadas"),
    "call_count": Label("Calls", "Llamadas"),
    "done_action_count": Label("Actions done", "Acciones hechas"),
    "open_action_count": Label("Open actions", "Acciones abiertas"),
    "coverage": Label("Coverage today (%)", "Cobertura hoy (%)"),
    "active_account_count": Label("Active accounts", "Cuentas activas"),
}
# Converts a measure to the unit that its label names.
MEASURE_SCALES = {
    "share_of_shelf": 100,
    "previous_share_of_shelf": 100,
    "objectives_done": 100,
    "visits_to_plan": 100,
    "coverage": 100,
    "average_visit_seconds": 1 / 60,
}


def list_cells(figures: ResponseSchema, measure_names: list[str]) -> list[Cell]:
    values = figures.model_dump()
    for name, scale in MEASURE_SCALES.items():
        if values.get(name) is not None:
            values[name] = round(values[name] * scale, 2)
    return [values[name] for name in measure_names]


def export_report(session: Session, scope: Scope, query: ReportExportQuery) -> StreamingResponse:
    report = BUILD_METHODS[query.report](ReportBuilder(session, scope, query, row_limit=None))
    language = query.language
    unit = UNIT_LABELS[query.case_unit].translate(language)
    measure_names = [name for name in MEASURE_LABELS if hasattr(report.totals, name)]
    headers = [MEASURE_LABELS[name].translate(language).format(unit=unit) for name in measure_names]
    rows = [
        [row.name or UNASSIGNED_LABEL.translate(language), *list_cells(row.figures, measure_names)]
        for row in report.rows
    ]
    return build_export_response(
        query.format,
        f"{query.report}-by-{query.group_by}-{query.start_date}-{query.end_date}",
        [DIMENSION_LABELS[query.group_by].translate(language), *headers],
        [*rows, [TOTAL_LABEL.translate(language), *list_cells(report.totals, measure_names)]],
    )
