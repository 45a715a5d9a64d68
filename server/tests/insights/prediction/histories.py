"""Builders of small purchase histories."""

from collections.abc import Iterable
from datetime import date, timedelta

import polars as pl

from caskline.insights.prediction.history import PurchaseHistory, build_history

THROUGH_DATE = date(2026, 6, 30)

# Account id, product id, days before THROUGH_DATE and cases.
Line = tuple[str, str, int, float]


def list_orders(
    account_id: str, product_id: str, *, every: int = 14, first_age: int = 100, last_age: int = 0
) -> list[Line]:
    return [(account_id, product_id, age, 1.0) for age in range(last_age, first_age + 1, every)]


def create_history(lines: Iterable[Line]) -> PurchaseHistory:
    frame = pl.DataFrame(
        [
            (account_id, product_id, THROUGH_DATE - timedelta(days=age), cases, cases * 100)
            for account_id, product_id, age, cases in lines
        ],
        schema={
            "account_id": pl.String,
            "product_id": pl.String,
            "date": pl.Date,
            "cases": pl.Float64,
            "amount": pl.Float64,
        },
        orient="row",
    )
    products = frame.unique("product_id").select(
        "product_id", name="product_id", brand="product_id", supplier=pl.lit("A"), size_ml=750
    )
    return build_history(frame, products, THROUGH_DATE)
