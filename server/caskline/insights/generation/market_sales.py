"""Loads a market's sales of the org's own products into data frames."""

import io
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

import polars as pl
from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.catalog.models import Distributor, Product, Supplier
from caskline.core.database import get_driver_connection
from caskline.insights.prediction.history import PurchaseHistory, build_history
from caskline.orgs.models import Market
from caskline.sales.measures import ML_PER_CASE, get_distributor_through_dates

HISTORY_DAYS = 3 * 365

# Ids travel as list indexes, which take a fraction of the memory of UUIDs. The sorted lateral
# subquery reads each account through its index; a plain join hashes every org's lines.
COPY_LINES = """
    COPY (
        SELECT account.index - 1, product.index - 1, distributor.index - 1,
               line.date, line.units, line.amount_cents
        FROM unnest(%(account_ids)s::uuid[]) WITH ORDINALITY AS account (id, index)
        CROSS JOIN LATERAL (
            SELECT * FROM depletions
            WHERE account_id = account.id AND date BETWEEN %(start_date)s AND %(end_date)s
            ORDER BY date
        ) AS line
        JOIN unnest(%(product_ids)s::uuid[]) WITH ORDINALITY AS product (id, index)
            ON product.id = line.product_id
        JOIN unnest(%(distributor_ids)s::uuid[]) WITH ORDINALITY AS distributor (id, index)
            ON distributor.id = line.distributor_id
    ) TO STDOUT (FORMAT csv)
"""
LINE_SCHEMA = pl.Schema(
    {
        "account_id": pl.Int32(),
        "product_id": pl.Int32(),
        "distributor_id": pl.Int32(),
        "date": pl.Date(),
        "units": pl.Int64(),
        "amount_cents": pl.Int64(),
    }
)


@dataclass(frozen=True)
class MarketSales:
    """`account_ids` and `products` follow the `account` and `product` indexes of `history`."""

    history: PurchaseHistory
    account_ids: list[UUID]
    products: list[Product]
    # Indexes of the products that are still on sale.
    active_products: list[int]
    # `account`, `product` and `through_day`, the last day known from the pair's last distributor.
    through_days: pl.DataFrame


def load_market_sales(
    session: Session, market: Market, account_ids: list[UUID]
) -> MarketSales | None:
    """Return None when `account_ids` have bought none of the org's own products."""
    distributor_ids = session.scalars(
        select(Distributor.id).where(Distributor.org_id == market.org_id)
    ).all()
    through_dates = get_distributor_through_dates(session, market.id, distributor_ids)
    product_rows = session.execute(
        select(Product, Product.active & Supplier.active)
        .join(Supplier)
        .where(Product.org_id == market.org_id, ~Supplier.is_competitor)
        .order_by(Product.id)
    ).all()
    if not through_dates or not product_rows:
        return None

    products = [product for product, _ in product_rows]
    product_frame = _build_product_frame(products)
    last_date = max(through_dates.values())
    lines = _copy_lines(
        session, account_ids, [product.id for product in products], list(through_dates), last_date
    )
    lines = lines.with_columns(
        cases=pl.col("units") * product_frame["size_ml"].gather(lines["product_id"]) / ML_PER_CASE,
        amount=pl.col("amount_cents") / 100,
        through_day=pl.Series(list(through_dates.values()), dtype=pl.Date)
        .cast(pl.Int32)
        .gather(lines["distributor_id"]),
    )
    history = build_history(lines, product_frame, last_date)
    if history.purchases.is_empty():
        return None
    product_indexes = history.products["product_id"].to_list()
    return MarketSales(
        history=history,
        account_ids=[account_ids[index] for index in history.account_ids],
        products=[products[index] for index in product_indexes],
        active_products=[
            product for product, index in enumerate(product_indexes) if product_rows[index][1]
        ],
        through_days=_find_through_days(lines, history),
    )


def _build_product_frame(products: list[Product]) -> pl.DataFrame:
    return pl.DataFrame(
        {
            "product_id": pl.Series(range(len(products)), dtype=pl.Int32),
            "name": [product.name for product in products],
            "brand": [product.brand for product in products],
            "supplier": [str(product.supplier_id) for product in products],
            "size_ml": [product.size_ml for product in products],
        }
    )


def _copy_lines(
    session: Session,
    account_ids: list[UUID],
    product_ids: list[UUID],
    distributor_ids: list[UUID],
    end_date: date,
) -> pl.DataFrame:
    parameters = {
        "account_ids": account_ids,
        "product_ids": product_ids,
        "distributor_ids": distributor_ids,
        "start_date": end_date - timedelta(days=HISTORY_DAYS),
        "end_date": end_date,
    }
    connection = get_driver_connection(session)
    buffer = io.BytesIO()
    with connection.cursor() as cursor, cursor.copy(COPY_LINES, parameters) as copy:
        for block in copy:
            buffer.write(block)
    if buffer.tell() == 0:
        return LINE_SCHEMA.to_frame()
    buffer.seek(0)
    return pl.read_csv(buffer, has_header=False, schema=LINE_SCHEMA)


def _find_through_days(lines: pl.DataFrame, history: PurchaseHistory) -> pl.DataFrame:
    accounts = history.account_ids.to_frame().with_columns(
        account=pl.int_range(pl.len(), dtype=pl.Int32)
    )
    products = history.products.select("product_id", product=pl.int_range(pl.len(), dtype=pl.Int32))
    return (
        lines.filter(pl.col("units") > 0)
        .sort("date", "through_day")
        .unique(["account_id", "product_id"], keep="last")
        .join(accounts, on="account_id")
        .join(products, on="product_id")
        .select("account", "product", "through_day")
    )
