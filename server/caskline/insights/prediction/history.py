"""The models' input: sales lines netted into purchases, with integer indexes for ids."""

from dataclasses import dataclass
from datetime import date, timedelta

import polars as pl

EPOCH = date(1970, 1, 1)


def to_day(value: date) -> int:
    """Return the number of days from `EPOCH` to `value`."""
    return (value - EPOCH).days


def to_date(day: int) -> date:
    return EPOCH + timedelta(days=day)


@dataclass(frozen=True)
class PurchaseHistory:
    """Purchases up to and including `last_day`.

    `purchases` has one row per `account`, `product` and `day` with net `cases` above zero, and
    its `amount`, sorted by day. `account` indexes `account_ids`; `product` indexes the rows of
    `products`, which has `product_id`, `name`, `brand`, `supplier` and `size_ml`.
    """

    purchases: pl.DataFrame
    account_ids: pl.Series
    products: pl.DataFrame
    last_day: int

    @property
    def first_day(self) -> int:
        return int(self.purchases["day"][0]) if self.purchases.height else self.last_day


def build_history(lines: pl.DataFrame, products: pl.DataFrame, through: date) -> PurchaseHistory:
    """Net `lines` (`account_id`, `product_id`, `date`, `cases`, `amount`) up to `through`.

    Lines of a product that is not in `products` are left out.
    """
    purchases = (
        lines.filter(pl.col("date") <= through)
        .join(products, on="product_id", how="semi")
        .group_by("account_id", "product_id", day=pl.col("date").cast(pl.Int32))
        .agg(pl.col("cases", "amount").sum())
        .filter(pl.col("cases") > 1e-9)
    )
    return PurchaseHistory(
        purchases=purchases.select(
            "day",
            "cases",
            "amount",
            account=pl.col("account_id").rank("dense").cast(pl.Int32) - 1,
            product=pl.col("product_id").rank("dense").cast(pl.Int32) - 1,
        ).sort("day", "account", "product"),
        account_ids=purchases["account_id"].unique().sort(),
        products=products.join(purchases, on="product_id", how="semi").sort("product_id"),
        last_day=to_day(through),
    )
