from datetime import date, datetime, timedelta

from fastapi.testclient import TestClient

from caskline.accounts.models import Account, Tier
from caskline.core.clock import get_current_time
from caskline.documents.models import Document, DocumentKind, PresentationLog
from caskline.objectives.models import EvidenceType, ExecutionStatus, Objective, ObjectiveExecution
from caskline.surveys.models import ResponseStatus, Survey, SurveyResponse
from tests.support.factory import Factory
from tests.support.reports import get_report, get_totals

MARCH_5_NOON = datetime.fromisoformat("2024-03-05T12:00-06:00")


def create_objective(factory: Factory, **values: object) -> Objective:
    defaults = {
        "title": "Build a display",
        "evidence": EvidenceType.YES_NO,
        "start_date": date(2024, 3, 1),
        "end_date": date(2024, 3, 31),
    }
    return factory.create(Objective, **defaults | values)


def build_visit_fields(factory: Factory, account: Account) -> dict[str, object]:
    visit = factory.create_visit(account)
    return {"account_id": account.id, "visit_id": visit.id, "user_id": visit.user_id}


def execute_objective(
    factory: Factory, objective: Objective, account: Account, *statuses: ExecutionStatus
) -> None:
    """Create one execution for each status, a day apart."""
    for day_offset, status in enumerate(statuses):
        factory.create(
            ObjectiveExecution,
            objective_id=objective.id,
            status=status,
            executed_at=MARCH_5_NOON + timedelta(days=day_offset),
            **build_visit_fields(factory, account),
        )


def test_latest_execution_at_each_account_decides(client: TestClient, factory: Factory) -> None:
    objective = create_objective(factory)
    done, failed = ExecutionStatus.DONE, ExecutionStatus.FAILED
    for statuses in ([failed, done], [done, done], [done, failed], []):
        execute_objective(factory, objective, factory.create_account(), *statuses)

    assert get_totals(client, "execution")["objectivesDone"] == 0.5


def test_eligible_accounts_are_the_active_ones_in_the_markets_of_the_objective(
    client: TestClient, factory: Factory, account: Account
) -> None:
    objective = create_objective(factory, market_ids=[factory.market.id])
    archived = factory.create_account(archived=True)
    elsewhere = factory.create_account(market_id=factory.create_market().id)
    for executed_account in (account, archived, elsewhere):
        execute_objective(factory, objective, executed_account, ExecutionStatus.DONE)

    totals = get_totals(client, "execution")

    assert (totals["doneObjectiveCount"], totals["eligibleObjectiveCount"]) == (1, 1)


def test_objectives_that_ran_in_the_period_are_listed_with_their_progress(
    client: TestClient, factory: Factory, account: Account
) -> None:
    february = {"start_date": date(2024, 2, 1)}
    create_objective(factory, title="Ended before", end_date=date(2024, 2, 29), **february)
    create_objective(factory, title="Overlaps", end_date=date(2024, 3, 1), **february)
    execute_objective(factory, create_objective(factory), account, ExecutionStatus.DONE)

    objectives = get_report(client, "execution")["objectives"]

    assert [(item["name"], item["objectivesDone"]) for item in objectives] == [
        ("Build a display", 1),
        ("Overlaps", 0),
    ]


def test_supplier_filter_keeps_that_suppliers_objectives(
    client: TestClient, factory: Factory, account: Account
) -> None:
    create_objective(factory)
    create_objective(factory, supplier_id=factory.supplier.id)

    totals = get_totals(client, "execution", supplierId=factory.supplier.id)

    assert totals["eligibleObjectiveCount"] == 1


def test_coverage_uses_the_interval_of_each_active_accounts_tier(
    client: TestClient, factory: Factory
) -> None:
    twenty_days_ago = get_current_time() - timedelta(days=20)
    for tier in Tier:
        factory.create_account(tier=tier, last_visit_at=twenty_days_ago)
    factory.create_account(last_visit_at=None)
    factory.create_account(last_visit_at=twenty_days_ago, archived=True)

    assert get_totals(client, "execution")["coverage"] == 0.5


def test_draft_survey_is_not_submitted(
    client: TestClient, factory: Factory, account: Account
) -> None:
    survey = factory.create(Survey, title="Cooler audit", questions=[])
    for status in ResponseStatus:
        factory.create(
            SurveyResponse,
            survey_id=survey.id,
            survey_version=1,
            status=status,
            submitted_at=MARCH_5_NOON,
            **build_visit_fields(factory, account),
        )

    report = get_report(client, "execution")

    assert report["totals"]["surveyCount"] == 1
    assert report["surveys"] == [{"id": str(survey.id), "name": "Cooler audit", "count": 1}]


def test_presentations_add_up_their_count_and_seconds(
    client: TestClient, factory: Factory, account: Account
) -> None:
    document = factory.create(
        Document,
        title="Spring pitchbook",
        kind=DocumentKind.PITCHBOOK,
        file_path="pitchbook.pdf",
        content_type="application/pdf",
        size_bytes=1,
    )
    for seconds in (30, 90):
        factory.create(
            PresentationLog,
            document_id=document.id,
            seconds=seconds,
            presented_at=MARCH_5_NOON,
            **build_visit_fields(factory, account),
        )

    totals = get_totals(client, "execution")

    assert (totals["presentationCount"], totals["presentationSeconds"]) == (2, 120)
