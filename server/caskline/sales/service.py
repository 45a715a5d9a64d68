from sqlalchemy import func, select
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

    rows = session.execute(
        select(
            Depletion.product_id,
            Depletion.date,
            func.sum(Depletion.units),
            func.sum(Depletion.amount_cents),
            func.array_agg(Depletion.distributor_id),
        )
        .where(is_account_line, Depletion.date >= subtract_year(list_months(through_date)[0]))
        .group_by(Depletion.date, Depletion.product_id)
        .order_by(Depletion.date)
    ).all()
    products = {
        product.id: product
        for product in session.scalars(
            select(Product).where(Product.id.in_({row.product_id for row in rows}))
        )
    }
    sales = [
        DailySale(
            product_id=product_id,
            sale_date=date,
            volume_ml=units * products[product_id].size_ml,
            amount_cents=int(amount_cents),
            through_date=max(through_dates[key] for key in distributor_ids),
        )
        for product_id, date, units, amount_cents, distributor_ids in rows
    ]
    return summarize_sales(sales, products, through_date)
