"""Insights from sales: lapse risk, late reorders, lost placements and new placements."""

from collections.abc import Iterator
from typing import Any

import polars as pl

from caskline.catalog.models import Product
from caskline.insights.facts import (
    Facts,
    LapseRiskFacts,
    LostPlacementFacts,
    NewPlacementFacts,
    ReorderLateFacts,
)
from caskline.insights.generation.candidates import Candidate, compute_score
from caskline.insights.generation.market_sales import MarketSales
from caskline.insights.models import InsightCode
from caskline.insights.prediction.history import to_date
from caskline.insights.prediction.lapse import predict_lapse_risks
from caskline.insights.prediction.placements import recommend_placements
from caskline.sales.measures import (
    INTERVAL_SAMPLE_SIZE,
    LATE_GRACE_DAYS,
    LATE_INTERVAL_RATIO,
    MIN_ORDERS_FOR_INTERVAL,
    PLACEMENT_PERIOD_DAYS,
)
from caskline.sales.product_labels import format_product_label

SALES_CODES = frozenset(
    {
        InsightCode.LAPSE_RISK,
        InsightCode.REORDER_LATE,
        InsightCode.LOST_PLACEMENT,
        InsightCode.NEW_PLACEMENT,
    }
)

MIN_LAPSE_RISK = 0.25
# After this long an account has lapsed, or a placement is old news.
MAX_IDLE_DAYS = 2 * PLACEMENT_PERIOD_DAYS
MIN_PEER_BUYER_COUNT = 2
# More than an account can show, so that a dismissed insight has a successor.
CANDIDATES_PER_KIND = 4
# Assumed likelihoods that asking brings the order.
REORDER_LIKELIHOOD = 0.5
WIN_BACK_LIKELIHOOD = 0.25

Row = dict[str, Any]


def find_sales_candidates(sales: MarketSales) -> Iterator[Candidate]:
    lapsing_accounts = _find_lapsing_accounts(sales)
    for row in lapsing_accounts.iter_rows(named=True):
        facts = LapseRiskFacts(
            **_get_order_fields(row),
            risk=round(row["lapse_risk"], 2),
            monthly_cases=row["monthly_cases"],
        )
        yield _build_candidate(sales, row, facts, row["lapse_risk"])

    # An account that orders nothing at all needs one insight, not one per product.
    late_products = _find_late_products(sales).join(lapsing_accounts, on="account", how="anti")
    for row in late_products.iter_rows(named=True):
        fields = _get_order_fields(row) | _get_product_fields(sales.products[row["product"]])
        if row["is_lost"]:
            lost = LostPlacementFacts(**fields, monthly_cases=row["monthly_cases"])
            yield _build_candidate(sales, row, lost, WIN_BACK_LIKELIHOOD)
        else:
            late = ReorderLateFacts(**fields, last_order_cases=row["last_order_cases"])
            yield _build_candidate(sales, row, late, REORDER_LIKELIHOOD)

    placements = _find_new_placements(sales).join(lapsing_accounts, on="account", how="anti")
    for row in placements.iter_rows(named=True):
        placement = NewPlacementFacts(
            **_get_product_fields(sales.products[row["product"]]),
            peer_count=row["peer_count"],
            peer_buyer_count=row["peer_buyer_count"],
            monthly_cases=row["monthly_cases"],
        )
        yield _build_candidate(sales, row, placement, row["probability"])


def _find_late_buyers(orders: pl.DataFrame, through_days: pl.DataFrame) -> pl.DataFrame:
    """Return the series of `orders` whose next order is late, keyed as `through_days` is."""
    keys = through_days.drop("through_day").columns
    days = pl.col("day").tail(INTERVAL_SAMPLE_SIZE + 1)
    interval, idle_days = pl.col("interval_days"), pl.col("idle_days")
    return (
        orders.group_by(keys)
        .agg(
            order_count=pl.len(),
            last_order_day=days.last(),
            last_order_cases=pl.col("cases").last().round(2),
            interval_days=(days.diff().median() + 0.5).floor().cast(pl.Int32),
            monthly_cases=(
                pl.col("cases").tail(INTERVAL_SAMPLE_SIZE + 1).mean() / days.diff().mean() * 30
            ).round(2),
        )
        .join(through_days, on=keys)
        .with_columns(idle_days=pl.col("through_day") - pl.col("last_order_day"))
        .filter(
            pl.col("order_count") >= MIN_ORDERS_FOR_INTERVAL,
            idle_days >= interval * LATE_INTERVAL_RATIO,
            idle_days >= interval + LATE_GRACE_DAYS,
            idle_days < MAX_IDLE_DAYS,
        )
    )


def _find_lapsing_accounts(sales: MarketSales) -> pl.DataFrame:
    purchases = sales.history.purchases
    orders = purchases.group_by("account", "day", maintain_order=True).agg(pl.col("cases").sum())
    through_days = (
        purchases.filter(pl.col("day") == pl.col("day").max().over("account"))
        .join(sales.through_days, on=["account", "product"])
        .group_by("account")
        .agg(pl.col("through_day").max())
        .sort("account")
    )
    risks = predict_lapse_risks(sales.history, through_days["through_day"].to_numpy())
    return (
        _find_late_buyers(orders, through_days)
        .join(risks, on="account")
        .filter(pl.col("lapse_risk") >= MIN_LAPSE_RISK)
    )


def _find_late_products(sales: MarketSales) -> pl.DataFrame:
    return (
        _find_late_buyers(sales.history.purchases, sales.through_days)
        .filter(pl.col("product").is_in(sales.active_products))
        .with_columns(is_lost=pl.col("idle_days") >= PLACEMENT_PERIOD_DAYS)
        .sort("monthly_cases", "product", descending=True)
        .group_by("account", "is_lost")
        .head(CANDIDATES_PER_KIND)
    )


def _find_new_placements(sales: MarketSales) -> pl.DataFrame:
    history = sales.history
    recent_purchases = history.purchases.filter(pl.col("day") > history.last_day - 365)
    return (
        recommend_placements(history, 2 * CANDIDATES_PER_KIND)
        .join(recent_purchases, on="account", how="semi", maintain_order="left")
        .filter(
            pl.col("product").is_in(sales.active_products),
            pl.col("peer_buyer_count") >= MIN_PEER_BUYER_COUNT,
        )
        .with_columns(monthly_cases=pl.col("peer_monthly_cases").round(2))
        .group_by("account")
        .head(CANDIDATES_PER_KIND)
    )


def _get_order_fields(row: Row) -> Row:
    return {
        "interval_days": row["interval_days"],
        "idle_days": row["idle_days"],
        "last_order_date": to_date(row["last_order_day"]),
        "sales_through_date": to_date(row["through_day"]),
    }


def _get_product_fields(product: Product) -> Row:
    return {"product_id": product.id, "product_name": format_product_label(product)}


def _build_candidate(sales: MarketSales, row: Row, facts: Facts, likelihood: float) -> Candidate:
    score = compute_score(likelihood, row["monthly_cases"])
    return Candidate(sales.account_ids[row["account"]], facts, score)
