"""Summarizes one account's daily sales."""

import math
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import date, timedelta
from itertools import pairwise
from statistics import median
from typing import NamedTuple
from uuid import UUID

from caskline.catalog.models import Product
from caskline.sales.measures import (
    INTERVAL_SAMPLE_SIZE,
    LATE_GRACE_DAYS,
    LATE_INTERVAL_RATIO,
    MIN_ORDERS_FOR_INTERVAL,
    PLACEMENT_PERIOD_DAYS,
    convert_to_cases,
)
from caskline.sales.product_labels import format_product_label
from caskline.sales.schemas import (
    MonthSales,
    PeriodSales,
    PlacementChange,
    ProductSales,
    SalesSummary,
)

MONTH_COUNT = 12


class DailySale(NamedTuple):
    """One product's net sales on one date."""

    product_id: UUID
    sale_date: date
    volume_ml: int
    amount_cents: int
    # The last date known from the distributor that delivered it.
    through_date: date


def subtract_year(value: date) -> date:
    is_leap_day = (value.month, value.day) == (2, 29)
    return value.replace(year=value.year - 1, day=28 if is_leap_day else value.day)


def list_months(through_date: date) -> list[date]:
    last_index = through_date.year * 12 + through_date.month - 1
    indexes = range(last_index - MONTH_COUNT + 1, last_index + 1)
    return [date(index // 12, index % 12 + 1, 1) for index in indexes]


def summarize_sales(
    sales: Sequence[DailySale], products: Mapping[UUID, Product], through_date: date
) -> SalesSummary:
    """`sales` is sorted by date and ends at `through_date`."""
    months = list_months(through_date)
    sales_by_product = defaultdict(list)
    for sale in sales:
        sales_by_product[sale.product_id].append(sale)
    product_sales = [
        _summarize_product(products[product_id], items, months[0], through_date)
        for product_id, items in sales_by_product.items()
        if any(sale.volume_ml > 0 and sale.sale_date >= months[0] for sale in items)
    ]
    return SalesSummary(
        sales_through_date=through_date,
        recent=_summarize_recent_period(sales, through_date),
        months=_summarize_months(sales, months, through_date),
        products=sorted(product_sales, key=lambda item: (-item.cases, item.product_name)),
    )


def _select_between(sales: Iterable[DailySale], start: date, end: date) -> list[DailySale]:
    return [sale for sale in sales if start <= sale.sale_date <= end]


def _sum_cases(sales: Iterable[DailySale]) -> float:
    return convert_to_cases(sum(sale.volume_ml for sale in sales))


def _get_period_start(end: date) -> date:
    return end - timedelta(days=PLACEMENT_PERIOD_DAYS - 1)


def _summarize_months(
    sales: Sequence[DailySale], months: list[date], through_date: date
) -> list[MonthSales]:
    last_year_end = subtract_year(through_date)
    sales_by_month = defaultdict(list)
    for sale in sales:
        sales_by_month[sale.sale_date.replace(day=1)].append(sale)
    return [
        MonthSales(
            month=month,
            cases=_sum_cases(sales_by_month[month]),
            last_year_cases=_sum_cases(
                sale
                for sale in sales_by_month[subtract_year(month)]
                if sale.sale_date <= last_year_end
            ),
        )
        for month in months
    ]


def _summarize_recent_period(sales: Sequence[DailySale], through_date: date) -> PeriodSales:
    start = _get_period_start(through_date)
    current = _select_between(sales, start, through_date)
    last_year = _select_between(sales, subtract_year(start), subtract_year(through_date))
    volumes: dict[UUID, int] = defaultdict(int)
    for sale in current:
        volumes[sale.product_id] += sale.volume_ml
    return PeriodSales(
        day_count=PLACEMENT_PERIOD_DAYS,
        cases=_sum_cases(current),
        last_year_cases=_sum_cases(last_year),
        amount=sum(sale.amount_cents for sale in current) / 100,
        last_year_amount=sum(sale.amount_cents for sale in last_year) / 100,
        product_count=sum(volume > 0 for volume in volumes.values()),
    )


def _summarize_product(
    product: Product, sales: list[DailySale], start: date, through_date: date
) -> ProductSales:
    orders = [sale for sale in sales if sale.volume_ml > 0]
    last_order = orders[-1]
    interval_days = _compute_usual_interval([order.sale_date for order in orders])
    idle_days = (last_order.through_date - last_order.sale_date).days
    return ProductSales(
        product_id=product.id,
        product_name=format_product_label(product),
        cases=_sum_cases(_select_between(sales, start, through_date)),
        last_order_date=last_order.sale_date,
        last_order_cases=_sum_cases([last_order]),
        interval_days=interval_days,
        is_late=interval_days is not None
        and idle_days < PLACEMENT_PERIOD_DAYS
        and idle_days >= max(interval_days * LATE_INTERVAL_RATIO, interval_days + LATE_GRACE_DAYS),
        placement_change=_find_placement_change(sales, min(through_date, last_order.through_date)),
    )


def _compute_usual_interval(order_dates: list[date]) -> int | None:
    if len(order_dates) < MIN_ORDERS_FOR_INTERVAL:
        return None
    latest_dates = order_dates[-INTERVAL_SAMPLE_SIZE - 1 :]
    return math.floor(median((end - start).days for start, end in pairwise(latest_dates)) + 0.5)


def _find_placement_change(sales: list[DailySale], through_date: date) -> PlacementChange | None:
    def is_present(end: date) -> bool:
        return _sum_cases(_select_between(sales, _get_period_start(end), end)) > 0

    is_placed = is_present(through_date)
    if is_placed == is_present(through_date - timedelta(days=PLACEMENT_PERIOD_DAYS)):
        return None
    return PlacementChange.NEW if is_placed else PlacementChange.LOST
