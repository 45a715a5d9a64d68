"""Maintains `Account.supplier_ids`, which lets a replica filter by supplier without sales rows."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, literal_column, select, union, update
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.catalog.models import Product
from caskline.core.clock import get_current_time
from caskline.sales.models import Depletion
from caskline.shelves.models import Detection, ShelfPhoto

LOOKBACK_PERIOD = timedelta(days=365)


def refresh_supplier_ids(
    session: Session, org_id: UUID, account_ids: Collection[UUID] | None = None
) -> None:
    """Recompute the suppliers with depletions or facings in the last 12 months.

    Covers the whole org unless `account_ids` is given, and writes only the rows that change.
    """
    cutoff = get_current_time() - LOOKBACK_PERIOD
    accounts = select(Account.id).where(Account.org_id == org_id)
    sold = (
        select(Depletion.account_id, Product.supplier_id)
        .join(Product, Product.id == Depletion.product_id)
        .where(Depletion.org_id == org_id, Depletion.date >= cutoff.date())
    )
    shelved = (
        select(ShelfPhoto.account_id, Product.supplier_id)
        .join(Detection, Detection.photo_id == ShelfPhoto.id)
        .join(Product, Product.id == Detection.product_id)
        .where(ShelfPhoto.org_id == org_id, ShelfPhoto.taken_at >= cutoff, Detection.facings > 0)
    )
    if account_ids is not None:
        accounts = accounts.where(Account.id.in_(account_ids))
        sold = sold.where(Depletion.account_id.in_(account_ids))
        shelved = shelved.where(ShelfPhoto.account_id.in_(account_ids))

    pairs = union(sold, shelved).subquery()
    supplier_id = pairs.c.supplier_id
    supplier_ids = func.array_agg(aggregate_order_by(supplier_id, supplier_id))
    computed = (
        accounts.outerjoin(pairs, pairs.c.account_id == Account.id)
        .add_columns(func.array_remove(supplier_ids, literal_column("NULL")).label("supplier_ids"))
        .group_by(Account.id)
        .subquery()
    )
    session.execute(
        update(Account)
        .where(Account.id == computed.c.id, Account.supplier_ids != computed.c.supplier_ids)
        .values(supplier_ids=computed.c.supplier_ids)
        .execution_options(synchronize_session=False)
    )
