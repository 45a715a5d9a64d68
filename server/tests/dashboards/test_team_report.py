from datetime import datetime, timedelta

from fastapi.testclient import TestClient

from caskline.accounts.models import Account
from caskline.calls.models import CallOutcome, PhoneCall
from caskline.core.clock import get_current_time, get_local_date
from caskline.insights.models import Insight, InsightCode, InsightStatus
from caskline.visits.models import VisitStatus
from tests.support.factory import Factory
from tests.support.reports import create_stop, get_column, get_report, get_totals

MARCH_5_NOON = datetime.fromisoformat("2024-03-05T12:00-06:00")
# Already Monday, 1 April, in UTC.
SUNDAY_MARCH_31_EVENING = datetime.fromisoformat("2024-03-31T21:00-05:00")


def create_insight(factory: Factory, account: Account, **values: object) -> None:
    factory.create(
        Insight,
        account_id=account.id,
        code=InsightCode.VISIT_OVERDUE,
        action="Visit",
        reason="Overdue",
        score=0.5,
        fingerprint=str(values["status"]),
        **values,
    )


def test_visits_to_plan_is_the_share_of_stops_visited_on_their_day(
    client: TestClient, factory: Factory, account: Account
) -> None:
    for day in ("2024-03-05", "2024-03-12", "2024-03-19", "2024-03-26"):
        create_stop(factory, account, day)
    factory.create_visit(account, check_in_at=MARCH_5_NOON)
    factory.create_visit(account, check_in_at=MARCH_5_NOON + timedelta(days=8))

    totals = get_totals(client, "team")

    assert (totals["visitsToPlan"], totals["visitCount"]) == (0.25, 2)


def test_two_visits_on_one_day_fulfil_one_stop(
    client: TestClient, factory: Factory, account: Account
) -> None:
    create_stop(factory, account, "2024-03-05")
    factory.create_visit(account, check_in_at=MARCH_5_NOON)
    factory.create_visit(account, check_in_at=MARCH_5_NOON + timedelta(hours=2))

    assert get_totals(client, "team")["visitsToPlan"] == 1


def test_visit_by_another_user_does_not_fulfil_a_stop(
    client: TestClient, factory: Factory, account: Account
) -> None:
    create_stop(factory, account, "2024-03-05")
    factory.create_visit(account, check_in_at=MARCH_5_NOON, user_id=factory.create_user().id)

    assert get_totals(client, "team")["visitsToPlan"] == 0


def test_abandoned_visit_does_not_fulfil_a_stop(
    client: TestClient, factory: Factory, account: Account
) -> None:
    create_stop(factory, account, "2024-03-05")
    factory.create_visit(account, check_in_at=MARCH_5_NOON, status=VisitStatus.ABANDONED)

    assert get_totals(client, "team")["visitsToPlan"] == 0


def test_stops_after_today_are_not_counted(
    client: TestClient, factory: Factory, account: Account
) -> None:
    today = get_local_date(get_current_time(), factory.market.time_zone)
    next_week = today + timedelta(days=7)
    create_stop(factory, account, today.isoformat())
    create_stop(factory, account, next_week.isoformat())

    totals = get_totals(client, "team", startDate=today, endDate=next_week)

    assert totals["plannedVisitCount"] == 1


def test_sunday_visit_is_in_the_week_that_started_on_monday_with_its_stop(
    client: TestClient, factory: Factory, account: Account
) -> None:
    create_stop(factory, account, "2024-03-31")
    factory.create_visit(account, check_in_at=SUNDAY_MARCH_31_EVENING)

    trend = get_report(client, "team", startDate="2024-03-18", endDate="2024-04-07")["visitTrend"]

    assert [
        (week["startDate"], week["visitCount"], week["plannedVisitCount"]) for week in trend
    ] == [
        ("2024-03-18", 0, 0),
        ("2024-03-25", 1, 1),
        ("2024-04-01", 0, 0),
    ]


def test_changed_time_zone_of_a_market_moves_its_visits(
    client: TestClient, factory: Factory, account: Account
) -> None:
    factory.create_visit(account, check_in_at=SUNDAY_MARCH_31_EVENING)
    assert get_totals(client, "team")["visitCount"] == 1

    factory.update(factory.market, time_zone="Europe/Madrid")

    assert get_totals(client, "team")["visitCount"] == 0


def test_moved_account_reports_its_visits_in_the_new_time_zone(
    client: TestClient, factory: Factory, account: Account
) -> None:
    factory.create_visit(account, check_in_at=SUNDAY_MARCH_31_EVENING)
    assert get_totals(client, "team")["visitCount"] == 1

    factory.update(account, market_id=factory.create_market(time_zone="Europe/Madrid").id)

    assert get_totals(client, "team")["visitCount"] == 0


def test_visit_counts_for_the_visitor_and_not_the_owner(
    client: TestClient, factory: Factory
) -> None:
    account = factory.create_account(owner_user_id=factory.create_user(name="Owner").id)
    visitor = factory.create_user(name="Visitor")
    factory.create_visit(account, check_in_at=MARCH_5_NOON, user_id=visitor.id)

    report = get_report(client, "team", groupBy="rep")

    assert get_column(report, "visitCount") == {"Visitor": 1, "Owner": 0}


def test_check_in_is_flagged_beyond_300_metres(
    client: TestClient, factory: Factory, account: Account
) -> None:
    for distance_m in (None, 300, 301):
        factory.create_visit(account, check_in_at=MARCH_5_NOON, distance_m=distance_m)

    assert get_totals(client, "team")["flaggedVisitCount"] == 1


def test_time_in_account_counts_at_most_four_hours_a_visit(
    client: TestClient, factory: Factory, account: Account
) -> None:
    for duration in (timedelta(minutes=30), timedelta(hours=20)):
        factory.create_visit(
            account, check_in_at=MARCH_5_NOON, check_out_at=MARCH_5_NOON + duration
        )

    assert get_totals(client, "team")["averageVisitSeconds"] == 135 * 60


def test_calls_count_by_their_date_in_the_market(
    client: TestClient, factory: Factory, account: Account
) -> None:
    seconds_by_time = {
        "2024-02-29T23:59-06:00": 1,
        "2024-03-01T00:00-06:00": 10,
        "2024-03-31T23:59-05:00": 100,
        "2024-04-01T00:00-05:00": 1000,
    }
    for called_at, seconds in seconds_by_time.items():
        factory.create(
            PhoneCall,
            account_id=account.id,
            user_id=factory.rep.id,
            outcome=CallOutcome.CONNECTED,
            called_at=datetime.fromisoformat(called_at),
            duration_seconds=seconds,
        )

    totals = get_totals(client, "team")

    assert (totals["callCount"], totals["callSeconds"]) == (2, 110)


def test_actions_done_exclude_dismissed_ones(
    client: TestClient, factory: Factory, account: Account
) -> None:
    for status in (InsightStatus.DONE, InsightStatus.DISMISSED):
        create_insight(
            factory,
            account,
            status=status,
            resolved_at=MARCH_5_NOON,
            resolved_by_user_id=factory.rep.id,
        )

    assert get_totals(client, "team", repId=factory.rep.id)["doneActionCount"] == 1


def test_open_actions_are_the_new_insights(
    client: TestClient, factory: Factory, account: Account
) -> None:
    for status in InsightStatus:
        create_insight(factory, account, status=status)

    assert get_totals(client, "overview")["openActionCount"] == 1
