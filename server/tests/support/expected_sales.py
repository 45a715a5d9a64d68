"""The sales measures as plain loops over lines. It shares no code with the reports."""

from collections import Counter
from collections.abc import Hashable, Sequence
from datetime import date, timedelta
from typing import NamedTuple


class SalesLine(NamedTuple):
    date: date
    account: Hashable
    product: Hashable
    units: int
    size_ml: int
    amount_cents: int


def list_placements(lines: Sequence[SalesLine]) -> set[tuple[Hashable, Hashable]]:
    units: Counter[tuple[Hashable, Hashable]] = Counter()
    for line in lines:
        units[line.account, line.product] += line.units
    return set(+units)


def count_buying_accounts(lines: Sequence[SalesLine]) -> int:
    units: Counter[Hashable] = Counter()
    for line in lines:
        units[line.account] += line.units
    return len(+units)


def sum_cases(lines: Sequence[SalesLine]) -> float:
    return sum(line.units * line.size_ml for line in lines) / 9000


def shift_to_last_year(day: date) -> date:
    if (day.month, day.day) == (2, 29):
        return date(day.year - 1, 2, 28)
    return day.replace(year=day.year - 1)


def calculate_sales_figures(
    lines: Sequence[SalesLine], start: date, end: date, through_date: date | None
) -> dict[str, float]:
    """Return the figures under the names that the API gives them."""
    end = min(end, through_date or end)
    if end < start:
        lines = []

    def select_lines(first: date, last: date) -> list[SalesLine]:
        return [line for line in lines if first <= line.date <= last]

    current = select_lines(start, end)
    last_year = select_lines(shift_to_last_year(start), shift_to_last_year(end))
    previous_end = start - timedelta(days=1)
    placements = list_placements(current)
    previous_placements = list_placements(select_lines(previous_end - (end - start), previous_end))
    return {
        "cases": sum_cases(current),
        "lastYearCases": sum_cases(last_year),
        "amount": sum(line.amount_cents for line in current) / 100,
        "lastYearAmount": sum(line.amount_cents for line in last_year) / 100,
        "pointsOfDistribution": len(placements),
        "accountsBuying": count_buying_accounts(current),
        "lastYearAccountsBuying": count_buying_accounts(last_year),
        "newPlacements": len(placements - previous_placements),
        "lostPlacements": len(previous_placements - placements),
    }
