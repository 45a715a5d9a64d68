"""Share of shelf and market share, from each account's latest photo in a period."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

import numpy as np
from sqlalchemy import Text, cast

from caskline.accounts.models import Account
from caskline.dashboards.context import ReportContext
from caskline.dashboards.models import ShelfRollup
from caskline.dashboards.periods import Period
from caskline.dashboards.records import (
    DAY_COUNT,
    DETECTION_RECORD,
    PHOTO_RECORD,
    Indexes,
    Values,
    convert_to_day,
    list_row_indexes,
    stream_columns,
    sum_by_index,
    sum_runs,
    unpack_records,
)
from caskline.dashboards.rollups import SECTION_NUMBERS
from caskline.dashboards.schemas import (
    RANKING_LENGTH,
    AccountShelfRank,
    BrandShelfShare,
    Dimension,
    SharePoint,
    SupplierShelfShare,
    divide,
)
from caskline.dashboards.sums import ColumnBatches, GroupedSums

BATCH_SIZE = 2000
# One for each of the chart colours; the last colour is for the remainder.
SUPPLIER_COUNT = 4
NO_BUCKET = -1


def index_buckets(buckets: list[Period]) -> Indexes:
    """Return the index of the bucket that holds each day, or NO_BUCKET."""
    bucket_indexes = np.full(DAY_COUNT, NO_BUCKET, np.intp)
    for index, bucket in enumerate(buckets):
        bucket_indexes[convert_to_day(bucket.start) : convert_to_day(bucket.end) + 1] = index
    return bucket_indexes


def find_latest_photos(account_indexes: Indexes, bucket_indexes: Indexes) -> Indexes:
    """Return the last photo of each account and bucket. Photos are ordered by account and time."""
    candidates = np.flatnonzero(bucket_indexes != NO_BUCKET)
    is_last = np.ones(len(candidates), np.bool_)
    is_last[:-1] = (np.diff(account_indexes[candidates]) != 0) | (
        np.diff(bucket_indexes[candidates]) != 0
    )
    return candidates[is_last]


class ShelfScan:
    """One pass over the shelf rollups of the report's accounts."""

    def __init__(self, context: ReportContext) -> None:
        self.context = context
        self.products = context.products
        query = context.query
        names_products = query.supplier_id is not None or query.brand is not None
        self.is_counted_product = self.products.expand_mask(
            [
                line.matches(query) and (names_products or not line.is_competitor)
                for line in self.products.lines
            ]
        )
        self.buckets = context.period.split(context.interval)
        self.trend_indexes = index_buckets(self.buckets)
        self.current_indexes = index_buckets([context.period])
        self.previous_indexes = index_buckets([context.period.get_previous()])

        self.account_ids: list[str] = []
        self.by_account = ColumnBatches()
        self.facings_by_product = np.zeros(len(self.is_counted_product))
        self.facings_by_bucket = np.zeros(len(self.buckets))
        self.total_facings_by_bucket = np.zeros(len(self.buckets))

        statement = (
            context.select_group_key()
            .add_columns(cast(Account.id, Text), ShelfRollup.photos, ShelfRollup.detections)
            .join(ShelfRollup, ShelfRollup.account_id == Account.id)
            .where(ShelfRollup.org_id == context.scope.org_id)
        )
        for group_keys, ids, photos, detections in stream_columns(
            context.session, statement, BATCH_SIZE
        ):
            self.account_ids.extend(ids)
            self._add_batch(group_keys, photos, detections)

    def _add_batch(
        self,
        group_keys: Sequence[str],
        packed_photos: Sequence[bytes],
        packed_detections: Sequence[bytes],
    ) -> None:
        photos = unpack_records(packed_photos, PHOTO_RECORD)
        account_indexes = list_row_indexes(packed_photos, PHOTO_RECORD)
        days = photos["day"].astype(np.intp)
        if section := self.context.query.section:
            # Day 0 is in no bucket, which leaves out the photos of other sections.
            days[photos["section_number"] != SECTION_NUMBERS[section]] = 0

        detections = unpack_records(packed_detections, DETECTION_RECORD)
        detection_counts = photos["detection_count"].astype(np.intp)
        photo_ends = detection_counts.cumsum()
        positions = self.products.find_positions(detections)
        facings = detections["facings"].astype(np.int64)
        total_by_photo = sum_runs(facings, photo_ends)
        counted_by_photo = sum_runs(facings * self.is_counted_product.take(positions), photo_ends)

        def sum_by_account(values: Values, latest: Indexes) -> Values:
            return sum_by_index(account_indexes[latest], values[latest], len(group_keys))

        current = find_latest_photos(account_indexes, self.current_indexes[days])
        previous = find_latest_photos(account_indexes, self.previous_indexes[days])
        self.by_account.append(
            group_keys,
            {
                "facings": sum_by_account(counted_by_photo, current),
                "total_facings": sum_by_account(total_by_photo, current),
                "previous_facings": sum_by_account(counted_by_photo, previous),
                "previous_total_facings": sum_by_account(total_by_photo, previous),
                "photographed_account_count": sum_by_account(np.ones(len(photos)), current),
            },
        )

        is_current_photo = np.zeros(len(photos), np.bool_)
        is_current_photo[current] = True
        is_current = np.repeat(is_current_photo, detection_counts)
        self.facings_by_product += sum_by_index(
            positions[is_current], facings[is_current], len(self.facings_by_product)
        )

        latest = find_latest_photos(account_indexes, self.trend_indexes[days])
        buckets, bucket_count = self.trend_indexes[days[latest]], len(self.buckets)
        self.facings_by_bucket += sum_by_index(buckets, counted_by_photo[latest], bucket_count)
        self.total_facings_by_bucket += sum_by_index(buckets, total_by_photo[latest], bucket_count)

    def add_to(self, sums: GroupedSums) -> None:
        sums.add(self.by_account.keys, self.by_account.concatenate())

    def build_trend(self) -> list[SharePoint]:
        return [
            SharePoint(
                start_date=bucket.start, end_date=bucket.end, share=divide(facings, total_facings)
            )
            for bucket, facings, total_facings in zip(
                self.buckets, self.facings_by_bucket, self.total_facings_by_bucket, strict=True
            )
        ]

    def rank_suppliers(self) -> list[SupplierShelfShare]:
        """Return the largest suppliers, ours first. A supplier or brand filter keeps the others."""
        facings_by_supplier: Counter[tuple[UUID, str, bool]] = Counter()
        for line, facings in self.products.sum_by_line(self.facings_by_product):
            if facings and self.context.query.category in (None, line.category):
                supplier = (line.supplier_id, line.supplier_name, line.is_competitor)
                facings_by_supplier[supplier] += int(facings)
        total_facings = self.facings_by_product.sum()
        suppliers = [
            SupplierShelfShare(
                id=supplier_id, name=name, is_competitor=is_competitor, share=count / total_facings
            )
            for (supplier_id, name, is_competitor), count in facings_by_supplier.most_common(
                SUPPLIER_COUNT
            )
        ]
        return sorted(suppliers, key=lambda supplier: supplier.is_competitor)

    def rank_brands(self) -> list[BrandShelfShare]:
        facings_by_brand: Counter[tuple[str, bool]] = Counter()
        for line, facings in self.products.sum_by_line(self.facings_by_product):
            if facings and line.matches(self.context.query):
                facings_by_brand[line.brand, line.is_competitor] += int(facings)
        total_facings = self.facings_by_product.sum()
        return [
            BrandShelfShare(name=name, is_competitor=is_competitor, share=count / total_facings)
            for (name, is_competitor), count in facings_by_brand.most_common(RANKING_LENGTH)
        ]

    def rank_weakest_accounts(self) -> list[AccountShelfRank]:
        """Return the accounts with the lowest share; among equals, those with the larger shelf."""
        columns = self.by_account.concatenate()
        facings, totals = columns["facings"], columns["total_facings"]
        counted = np.flatnonzero(totals)
        order = np.lexsort((-totals[counted], facings[counted] / totals[counted]))
        ids = {index: self.account_ids[index] for index in counted[order][:RANKING_LENGTH]}
        names = self.context.load_names(Dimension.ACCOUNT, ids.values())
        return [
            AccountShelfRank(
                id=UUID(account_id),
                name=names[account_id],
                facings=int(facings[index]),
                total_facings=int(totals[index]),
            )
            for index, account_id in ids.items()
            if account_id in names
        ]
