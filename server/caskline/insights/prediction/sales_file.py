"""Both models' predictions for a sales file."""

from datetime import date
from typing import TypedDict

import polars as pl

from caskline.insights.prediction.history import build_history
from caskline.insights.prediction.lapse import predict_lapse_risks
from caskline.insights.prediction.placements import recommend_placements
from caskline.sales.measures import ML_PER_CASE

RECOMMENDATION_COUNT = 10
DEFAULT_SIZE_ML = 750


class AccountPrediction(TypedDict):
    externalId: str
    lapseRisk: float
    recommendedItemCodes: list[str]


def predict_accounts(sales: pl.DataFrame, as_of: date) -> list[AccountPrediction]:
    """Predict from the lines of `sales` (see `read_sales_frame`) dated up to `as_of`."""
    sales = sales.filter(pl.col("date") <= as_of).with_columns(
        pl.col("size_ml").fill_null(DEFAULT_SIZE_ML)
    )
    if sales.is_empty():
        return []
    lines = sales.select(
        "date",
        account_id="account_external_id",
        product_id="item_code",
        cases=pl.col("unit_count") * pl.col("size_ml") / ML_PER_CASE,
        amount=pl.col("amount_cents").fill_null(0) / 100,
    )
    products = sales.unique("item_code", keep="first").select(
        "supplier", "size_ml", product_id="item_code", name="product_name", brand="product_name"
    )
    # As on the server, days after the file's last line are unknown, not days without orders.
    history = build_history(lines, products, through=sales.select(pl.max("date")).item())
    recommendations = recommend_placements(history, RECOMMENDATION_COUNT)
    item_codes = (
        recommendations.with_columns(
            item_codes=history.products["product_id"].gather(recommendations["product"])
        )
        .group_by("account")
        .agg("item_codes")
    )
    rows = predict_lapse_risks(history).join(
        item_codes, on="account", how="left", maintain_order="left"
    )
    return [
        AccountPrediction(
            externalId=history.account_ids[account],
            lapseRisk=round(lapse_risk, 6),
            recommendedItemCodes=codes or [],
        )
        for account, lapse_risk, codes in rows.iter_rows()
    ]
