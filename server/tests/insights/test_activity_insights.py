from datetime import timedelta

import pytest

from caskline.accounts.models import Account, Tier
from caskline.core.clock import get_current_time, get_local_date
from caskline.objectives.models import ExecutionStatus, Objective
from caskline.shelves.models import ShelfSection
from tests.insights.support import create_overdue_account, generate_insights
from tests.support.factory import Factory
from tests.support.objectives import add_execution, add_objective
from tests.support.reports import create_photo


def add_ending_objective(factory: Factory, days_left: int, **values: object) -> Objective:
    today = get_local_date(get_current_time(), factory.market.time_zone)
    return add_objective(factory, end_date=today + timedelta(days=days_left), **values)


def format_past_time(day_count: int) -> str:
    return (get_current_time() - timedelta(days=day_count)).isoformat()


def test_new_account_has_no_insight(factory: Factory, account: Account) -> None:
    assert generate_insights(factory, account) == []


def test_overdue_visit_cites_the_tiers_interval(factory: Factory) -> None:
    [insight] = generate_insights(factory, create_overdue_account(factory, tier=Tier.B))

    assert insight.reason.endswith("days ago. Tier B accounts are due every 30 days.")


def test_visit_within_the_tiers_interval_is_not_overdue(factory: Factory) -> None:
    assert generate_insights(factory, create_overdue_account(factory, tier=Tier.C)) == []


@pytest.mark.parametrize(("days_left", "expected_count"), [(-1, 0), (0, 1), (7, 1), (8, 0)])
def test_objective_appears_in_its_last_week(
    factory: Factory, account: Account, days_left: int, expected_count: int
) -> None:
    add_ending_objective(factory, days_left)

    assert len(generate_insights(factory, account)) == expected_count


def test_objective_of_another_market_is_left_out(factory: Factory, account: Account) -> None:
    add_ending_objective(factory, 3, market_ids=[factory.create_market().id])

    assert generate_insights(factory, account) == []


@pytest.mark.parametrize(
    ("statuses", "expected_count"),
    [
        ([ExecutionStatus.FAILED, ExecutionStatus.DONE], 0),
        ([ExecutionStatus.DONE, ExecutionStatus.FAILED], 1),
    ],
)
def test_latest_execution_decides_whether_an_objective_is_open(
    factory: Factory, account: Account, statuses: list[ExecutionStatus], expected_count: int
) -> None:
    objective = add_ending_objective(factory, 3)
    for status in statuses:
        add_execution(factory, objective, account, status=status)

    assert len(generate_insights(factory, account)) == expected_count


def test_falling_share_compares_the_last_two_photos(factory: Factory, account: Account) -> None:
    vodka = factory.create_product(brand="Norrland")
    create_photo(factory, account, format_past_time(30), {vodka: 10, None: 10})
    create_photo(factory, account, format_past_time(14), {vodka: 7, None: 13})
    create_photo(factory, account, format_past_time(0), {vodka: 4, None: 16})

    [insight] = generate_insights(factory, account)

    assert insight.action == "Win back Norrland facings"
    assert insight.reason.startswith("Down from 7 facings to 4 since")
    assert insight.reason.endswith("from 35% to 20%.")


def test_narrower_photo_with_the_same_share_is_no_loss(factory: Factory, account: Account) -> None:
    vodka = factory.create_product()
    create_photo(factory, account, format_past_time(14), {vodka: 8, None: 8})
    create_photo(factory, account, format_past_time(0), {vodka: 4, None: 4})

    assert generate_insights(factory, account) == []


def test_photos_of_different_sections_are_not_compared(factory: Factory, account: Account) -> None:
    create_photo(factory, account, format_past_time(14), {factory.create_product(): 8})
    create_photo(factory, account, format_past_time(0), {None: 8}, section=ShelfSection.COOLER)

    assert generate_insights(factory, account) == []


def test_competitors_lost_facings_are_no_insight(factory: Factory, account: Account) -> None:
    product = factory.create_product(supplier_id=factory.create_supplier(is_competitor=True).id)
    create_photo(factory, account, format_past_time(14), {product: 8, None: 8})
    create_photo(factory, account, format_past_time(0), {product: 2, None: 14})

    assert generate_insights(factory, account) == []
