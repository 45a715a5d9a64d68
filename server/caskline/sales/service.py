from operator import attrgetter

from sqlalchemy import BigInteger, case, func, select
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.catalog.models import Product
from caskline.core.clock import get_current_time
from caskline.sales.measures import get_distributor_through_dates
from caskline.sales.models import Depletion
from caskline.sales.schemas import SalesSummary
from caskline.sales.summary import DailySale, list_months, subtract_year, summarize_sales


def summarize_account_sales(session: Session, account: Account) -> SalesSummary | None:
    """Summarize up to the last date known from the distributor of the account's latest line."""
    is_account_line = (Depletion.account_id == account.id) & (
        Depletion.date <= get_current_time().date()
    )
    last_lines = session.execute(
        select(func.max(Depletion.date), Depletion.distributor_id)
        .where(is_account_line)
        .group_by(Depletion.distributor_id)
    ).all()
    if not last_lines:
        return None
    through_dates = get_distributor_through_dates(
        session, account.market_id, [distributor_id for _, distributor_id in last_lines]
    )
    _, through_date = max((date, through_dates[key]) for date, key in last_lines)

    start_date = subtract_year(list_months(through_date)[0])
    daily = (
        select(
            Depletion.product_id,
            Depletion.date,
            func.sum(Depletion.units).label("units"),
            func.sum(Depletion.amount_cents).cast(BigInteger).label("amount_cents"),
            func.max(case(through_dates, value=Depletion.distributor_id)).label("through_date"),
        )
        .where(is_account_line, Depletion.date >= start_date)
        .group_by(Depletion.product_id, Depletion.date)
        .subquery()
    )
    # One row of arrays per product, because a large store has tens of thousands of daily sales.
    columns = (daily.c.date, daily.c.units, daily.c.amount_cents, daily.c.through_date)
    rows = session.execute(
        select(Product, *(func.array_agg(column) for column in columns))
        .join(daily, daily.c.product_id == Product.id)
        .group_by(Product.id)
    ).all()
    sales = [
        DailySale(product.id, sale_date, units * product.size_ml, amount_cents, known_date)
        for product, *arrays in rows
        for sale_date, units, amount_cents, known_date in zip(*arrays, strict=True)
    ]
    sales.sort(key=attrgetter("sale_date"))
    return summarize_sales(sales, {product.id: product for product, *_ in rows}, through_date)
