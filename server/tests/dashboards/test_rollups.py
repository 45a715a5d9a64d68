"""Rollups equal their raw rows, whatever sequence of writes produced those rows."""

from datetime import date
from typing import NamedTuple
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.catalog.models import Product
from caskline.core.database import begin_transaction
from caskline.core.jobs import celery_app
from caskline.core.scope import Role
from caskline.dashboards import tasks
from caskline.dashboards.measures import sales
from caskline.dashboards.models import StaleRollup
from caskline.dashboards.rollups import refresh_rollups
from caskline.sales.models import Depletion
from tests.support.clients import create_client
from tests.support.expected_sales import SalesLine, calculate_sales_figures
from tests.support.factory import Factory
from tests.support.jobs import JobQueue
from tests.support.reports import create_sale, get_column, get_report, get_totals

HEADER = (
    "Invoice,Date,Store Number,Store Name,Address,"
    "Item Number,Item Description,Size (ml),Units,Amount"
)
SIZES_ML = [375, 750, 1750]


class FileLine(NamedTuple):
    date: date
    store_number: int
    item_number: int
    units: int


class ImportStep(NamedTuple):
    """Imports some of the lines, so steps overlap and repeat each other."""

    line_indexes: set[int]
    distributor_index: int


class UndoStep(NamedTuple):
    import_index: int


LINE_COUNT = 12
dates = st.dates(date(2023, 1, 1), date(2024, 6, 30))
file_lines = st.builds(
    FileLine, dates, st.integers(0, 2), st.integers(0, 2), st.sampled_from([-12, -6, 6, 12])
)
import_steps = st.builds(
    ImportStep, st.sets(st.integers(0, LINE_COUNT - 1), min_size=4), st.integers(0, 1)
)
steps = import_steps | st.builds(UndoStep, st.integers(0, 3))
periods = st.lists(dates, min_size=2, max_size=2).map(sorted)


def format_line(index: int, line: FileLine) -> str:
    store, item = line.store_number + 100, line.item_number + 500
    return (
        f"INV-{index},{line.date},{store},Store {store},{store} Main St,{item},Vodka {item},"
        f"{SIZES_ML[line.item_number]},{line.units},{line.units * 12.25:.2f}"
    )


def import_sales(client: TestClient, jobs: JobQueue, rows: list[str], distributor_id: UUID) -> str:
    """Run an import to its end and return its path in the API."""
    upload = {"file": ("sales.csv", "\n".join([HEADER, *rows]).encode())}
    path = f"/imports/{client.post('/imports', data={'kind': 'sales'}, files=upload).json()['id']}"
    jobs.run_all()
    import_settings = client.get(path).json()["settings"]
    import_settings["defaults"]["distributorId"] = str(distributor_id)
    for action, body in (("preview", import_settings), ("start", None)):
        client.post(f"{path}/{action}", json=body).raise_for_status()
        run_import_jobs(jobs)
    assert client.get(path).json()["summary"]["acceptedRowCount"] == len(rows)
    return path


def run_import_jobs(jobs: JobQueue) -> None:
    """Run the pending task, without the insights that it schedules."""
    task_name, arguments = jobs.pending.pop()
    celery_app.tasks[task_name](*arguments)
    jobs.pending.clear()


def load_raw_lines(factory: Factory) -> list[tuple[UUID, SalesLine]]:
    """Return the org's depletions, each with its distributor."""
    rows = factory.session.execute(
        select(
            Depletion.distributor_id,
            Depletion.date,
            Depletion.account_id,
            Depletion.product_id,
            Depletion.units,
            Product.size_ml,
            Depletion.amount_cents,
        ).where(Product.id == Depletion.product_id, Depletion.org_id == factory.org.id)
    )
    return [(row[0], SalesLine(*row[1:])) for row in rows]


def assert_report_equals_raw_rows(
    client: TestClient, factory: Factory, start: date, end: date
) -> None:
    raw_lines = load_raw_lines(factory)
    through_date = max((line.date for _, line in raw_lines), default=None)
    report = get_report(client, "sales", startDate=start, endDate=end, groupBy="distributor")

    def calculate_expected(distributor_id: UUID | None) -> dict[str, float]:
        lines = [line for line_id, line in raw_lines if distributor_id in (None, line_id)]
        return calculate_sales_figures(lines, start, end, through_date)

    expected_rows = {str(row_id): calculate_expected(row_id) for row_id, _ in raw_lines}
    assert report["totals"] == pytest.approx(calculate_expected(None), abs=1e-4)
    assert {row["id"]: row["figures"] for row in report["rows"]} == {
        row_id: pytest.approx(figures, abs=1e-4)
        for row_id, figures in expected_rows.items()
        if any(figures.values())
    }


@settings(max_examples=12, deadline=None, suppress_health_check=list(HealthCheck))
@given(
    lines=st.lists(file_lines, min_size=LINE_COUNT, max_size=LINE_COUNT),
    first_step=import_steps,
    later_steps=st.lists(steps, min_size=2, max_size=4),
    checked_periods=st.lists(periods, min_size=2, max_size=2),
)
def test_report_equals_the_raw_rows_after_every_import_reimport_and_undo(
    session: Session,
    jobs: JobQueue,
    monkeypatch: pytest.MonkeyPatch,
    lines: list[FileLine],
    first_step: ImportStep,
    later_steps: list[ImportStep | UndoStep],
    checked_periods: list[list[date]],
) -> None:
    monkeypatch.setattr(sales, "BATCH_SIZE", 2)
    factory = Factory(session)
    client = create_client(factory.create_user(role=Role.EXECUTIVE, is_admin=True))
    distributor_ids = [factory.create_distributor().id for _ in range(2)]
    factory.create_supplier()
    import_paths: list[str] = []

    for step in [first_step, *later_steps]:
        if isinstance(step, ImportStep):
            rows = [format_line(index, lines[index]) for index in step.line_indexes]
            import_paths.append(
                import_sales(client, jobs, rows, distributor_ids[step.distributor_index])
            )
        elif import_paths:
            path = import_paths.pop(step.import_index % len(import_paths))
            client.post(f"{path}/undo").raise_for_status()
            run_import_jobs(jobs)
        for start, end in [*checked_periods, [date(2023, 10, 1), date(2024, 6, 30)]]:
            assert_report_equals_raw_rows(client, factory, start, end)


@pytest.fixture
def sale(factory: Factory, account: Account) -> Depletion:
    """One case, already in its rollup."""
    product, distributor = factory.create_product(), factory.create_distributor()
    depletion = create_sale(factory, account, product, distributor, "2024-03-05", 12)
    tasks.refresh_stale_rollups()
    return depletion


@pytest.mark.usefixtures("sale")
def test_line_moved_to_another_account_leaves_the_first(
    client: TestClient, factory: Factory
) -> None:
    factory.session.execute(
        update(Depletion).values(account_id=factory.create_account(name="Other").id)
    )
    factory.session.commit()

    assert get_column(get_report(client, "sales", groupBy="account"), "cases") == {"Other": 1}


def test_write_that_commits_during_a_refresh_reaches_the_next_report(
    client: TestClient, factory: Factory, sale: Depletion
) -> None:
    factory.update(sale, units=24)
    with begin_transaction() as refreshing_session:
        refresh_rollups(refreshing_session, factory.org.id)
        factory.update(sale, units=36)

    assert get_totals(client, "sales")["cases"] == 3


def test_date_outside_the_range_of_a_rollup_is_in_no_period(
    client: TestClient, factory: Factory, sale: Depletion
) -> None:
    factory.update(sale, date=date(1850, 3, 5))

    assert get_totals(client, "sales", startDate="2000-01-01", endDate="2004-12-31")["cases"] == 0


@pytest.mark.usefixtures("sale")
def test_background_task_leaves_no_stale_rollup(session: Session) -> None:
    assert session.scalar(select(func.count()).select_from(StaleRollup)) == 0
