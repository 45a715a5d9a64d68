"""The org's products as arrays, so that a scan can filter and group them by rollup key."""

from dataclasses import dataclass
from uuid import UUID

import numpy as np
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from caskline.catalog.models import Category, Product, Supplier
from caskline.dashboards.records import Indexes, Mask, Records, Values
from caskline.dashboards.schemas import ReportQuery


@dataclass(frozen=True)
class ProductLine:
    """The products that share a supplier, brand and category: no filter tells them apart."""

    supplier_id: UUID
    supplier_name: str
    is_competitor: bool
    brand: str
    category: Category

    def matches(self, query: ReportQuery) -> bool:
        return (
            query.supplier_id in (None, self.supplier_id)
            and query.category in (None, self.category)
            and query.brand in (None, self.brand)
        )


@dataclass(frozen=True)
class ProductIndex:
    """Arrays indexed by a product's position. The last position stands for any unknown product."""

    lines: list[ProductLine]
    positions_by_key: Indexes
    line_indexes: Indexes
    sizes_ml: Values

    def find_positions(self, records: Records) -> Indexes:
        return self.positions_by_key.take(records["product_key"].astype(np.intp), mode="clip")

    def expand_mask(self, line_mask: list[bool]) -> Mask:
        """Convert one flag for each of `lines` to one flag for each position."""
        return np.array([*line_mask, False])[self.line_indexes]

    def sum_by_line(self, values_by_position: Values) -> list[tuple[ProductLine, float]]:
        sums = np.bincount(self.line_indexes, values_by_position)
        return list(zip(self.lines, sums[:-1].tolist(), strict=True))


def load_product_index(session: Session, org_id: UUID) -> ProductIndex:
    rows = session.execute(
        select(
            Supplier.id,
            Supplier.name,
            Supplier.is_competitor,
            Product.brand,
            Product.category,
            func.array_agg(Product.rollup_key).label("rollup_keys"),
            func.array_agg(Product.size_ml).label("sizes_ml"),
        )
        .join(Supplier)
        .where(Product.org_id == org_id)
        .group_by(Supplier.id, Product.brand, Product.category)
    ).all()
    keys = [key for row in rows for key in row.rollup_keys]
    # The final element receives, by clipping, a product that was created after this query.
    positions_by_key = np.full(max(keys, default=0) + 2, len(keys), np.intp)
    positions_by_key[keys] = np.arange(len(keys))
    product_counts = [len(row.rollup_keys) for row in rows]
    return ProductIndex(
        lines=[ProductLine(*row[:5]) for row in rows],
        positions_by_key=positions_by_key,
        line_indexes=np.repeat(np.arange(len(rows) + 1), [*product_counts, 1]),
        sizes_ml=np.array([size for row in rows for size in row.sizes_ml] + [0], np.float64),
    )
