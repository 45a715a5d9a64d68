"""Cases, amount, points of distribution, accounts buying and placements, from sales rollups."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import Text, cast, select

from caskline.accounts.models import Account
from caskline.catalog.models import Distributor
from caskline.dashboards.context import ReportContext
from caskline.dashboards.models import SalesRollup
from caskline.dashboards.periods import list_last_year_buckets
from caskline.dashboards.records import (
    DAY_COUNT,
    FIRST_DATE,
    LINE_RECORD,
    SERIES_RECORD,
    Indexes,
    Values,
    list_row_indexes,
    stream_columns,
    sum_by_index,
    sum_runs,
    unpack_records,
)
from caskline.dashboards.schemas import CaseUnit, Dimension, SalesPoint
from caskline.dashboards.sums import ColumnBatches, Columns, GroupedSums
from caskline.sales.measures import ML_PER_CASE

BATCH_SIZE = 750
CASE_SIZES_ML = {CaseUnit.NINE_LITRE: ML_PER_CASE, CaseUnit.BEER_EQUIVALENT: 8517.2}


@dataclass(frozen=True)
class Series:
    """Net sums for each account, product and distributor of a batch, ordered that way."""

    account_indexes: Indexes
    product_positions: Indexes
    distributor_keys: Indexes
    units: Values
    previous_units: Values
    last_year_units: Values
    cases: Values
    last_year_cases: Values
    amount: Values
    last_year_amount: Values


def calculate_figures(series: Series, cell_indexes: Indexes, cell_count: int) -> Columns:
    """Return the `SalesFigures` columns of cells, each a subset of one account's series."""

    def sum_by_cell(values: Values) -> Values:
        return sum_by_index(cell_indexes, values, cell_count)

    # A product's series are adjacent. Within a cell they form one account and product pair.
    starts_pair = np.ones(len(cell_indexes), np.bool_)
    starts_pair[1:] = (np.diff(cell_indexes) != 0) | (np.diff(series.product_positions) != 0)
    pair_indexes = starts_pair.cumsum() - 1
    pair_cells = cell_indexes[starts_pair]
    is_placed = sum_by_index(pair_indexes, series.units, 0) > 0
    was_placed = sum_by_index(pair_indexes, series.previous_units, 0) > 0
    return {
        "cases": sum_by_cell(series.cases),
        "last_year_cases": sum_by_cell(series.last_year_cases),
        "amount": sum_by_cell(series.amount),
        "last_year_amount": sum_by_cell(series.last_year_amount),
        "accounts_buying": (sum_by_cell(series.units) > 0).astype(np.float64),
        "last_year_accounts_buying": (sum_by_cell(series.last_year_units) > 0).astype(np.float64),
        "points_of_distribution": sum_by_index(pair_cells, is_placed, cell_count),
        "new_placements": sum_by_index(pair_cells, is_placed & ~was_placed, cell_count),
        "lost_placements": sum_by_index(pair_cells, was_placed & ~is_placed, cell_count),
    }


class SalesScan:
    """One pass over the sales rollups of the report's accounts."""

    def __init__(self, context: ReportContext) -> None:
        self.context = context
        self.products = context.products
        self.period = context.period.cut_at(context.sales_through_date or FIRST_DATE)
        self.is_selected_product = self.products.expand_mask(
            [line.matches(context.query) for line in self.products.lines]
        )
        self.cases_per_unit = self.products.sizes_ml / CASE_SIZES_ML[context.query.case_unit]
        self.distributor_ids_by_key = self._load_distributors()

        self.account_ids: list[str] = []
        self.by_account = ColumnBatches()
        self.by_distributor = ColumnBatches()
        self.cases_by_day = np.zeros(DAY_COUNT)
        self.cases_by_product = np.zeros(len(self.cases_per_unit))
        self.last_year_cases_by_product = np.zeros(len(self.cases_per_unit))

        statement = (
            select(
                cast(Account.id, Text),
                context.format_group_key(context.get_group_column()),
                SalesRollup.series,
                SalesRollup.lines,
            )
            .join(SalesRollup, SalesRollup.account_id == Account.id)
            .where(SalesRollup.org_id == context.scope.org_id, *context.filter_accounts())
        )
        for ids, group_keys, series, lines in stream_columns(
            context.session, statement, BATCH_SIZE
        ):
            self._add_batch(ids, group_keys, self._sum_series(series, lines))

    def _load_distributors(self) -> dict[int, str]:
        """Return the distributors that pass the filter."""
        rows = self.context.session.execute(
            select(Distributor.rollup_key, Distributor.id).where(
                Distributor.org_id == self.context.scope.org_id
            )
        )
        selected_id = self.context.query.distributor_id
        return {key: str(row_id) for key, row_id in rows if selected_id in (None, row_id)}

    def _sum_series(self, packed_series: Sequence[bytes], packed_lines: Sequence[bytes]) -> Series:
        """Net each series over the three periods, and add its lines to `cases_by_day`."""
        headers = unpack_records(packed_series, SERIES_RECORD)
        positions = self.products.find_positions(headers)
        distributor_keys = headers["distributor_key"].astype(np.intp)
        is_selected = self.is_selected_product[positions]
        if self.context.query.distributor_id:
            is_selected &= np.isin(distributor_keys, list(self.distributor_ids_by_key))
        cases_per_unit = self.cases_per_unit[positions] * is_selected

        lines = unpack_records(packed_lines, LINE_RECORD)
        days = lines["day"].astype(np.int16)
        units = lines["units"].astype(np.int64)
        cents = lines["amount_cents"].astype(np.int64)
        line_counts = headers["line_count"].astype(np.intp)
        series_ends = line_counts.cumsum()

        def sum_lines(values: NDArray[np.int64]) -> Values:
            return sum_runs(values, series_ends) * is_selected

        is_current = self.period.match_days(days)
        is_last_year = self.period.get_last_year().match_days(days)
        current_units = sum_lines(units * is_current)
        last_year_units = sum_lines(units * is_last_year)
        self.cases_by_day += sum_by_index(
            days, units * np.repeat(cases_per_unit, line_counts), DAY_COUNT
        )
        return Series(
            account_indexes=list_row_indexes(packed_series, SERIES_RECORD),
            product_positions=positions,
            distributor_keys=distributor_keys,
            units=current_units,
            previous_units=sum_lines(units * self.period.get_previous().match_days(days)),
            last_year_units=last_year_units,
            cases=current_units * cases_per_unit,
            last_year_cases=last_year_units * cases_per_unit,
            amount=sum_lines(cents * is_current) / 100,
            last_year_amount=sum_lines(cents * is_last_year) / 100,
        )

    def _add_batch(self, ids: Sequence[str], group_keys: Sequence[str], series: Series) -> None:
        self.account_ids.extend(ids)
        self.by_account.append(
            group_keys, calculate_figures(series, series.account_indexes, len(ids))
        )
        positions, position_count = series.product_positions, len(self.cases_per_unit)
        self.cases_by_product += sum_by_index(positions, series.cases, position_count)
        self.last_year_cases_by_product += sum_by_index(
            positions, series.last_year_cases, position_count
        )
        if self.context.query.group_by is Dimension.DISTRIBUTOR:
            # A distributor's row nets only its own lines, so each account is split into cells.
            cells, cell_indexes = np.unique(
                series.distributor_keys * len(ids) + series.account_indexes, return_inverse=True
            )
            self.by_distributor.append(
                [self.distributor_ids_by_key.get(key, "") for key in (cells // len(ids)).tolist()],
                calculate_figures(series, cell_indexes, len(cells)),
            )

    def add_to(self, sums: GroupedSums) -> None:
        is_by_distributor = self.context.query.group_by is Dimension.DISTRIBUTOR
        groups = self.by_distributor if is_by_distributor else self.by_account
        sums.add_totals(self.by_account.concatenate())
        sums.add_groups(groups.keys, groups.concatenate())

    def build_trend(self) -> list[SalesPoint]:
        buckets = self.period.split(self.context.interval)
        return [
            SalesPoint(
                start_date=bucket.start,
                end_date=bucket.end,
                cases=bucket.sum_days(self.cases_by_day),
                last_year_cases=last_year.sum_days(self.cases_by_day),
            )
            for bucket, last_year in zip(buckets, list_last_year_buckets(buckets), strict=True)
        ]
