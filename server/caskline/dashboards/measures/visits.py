"""Visits, visits to plan, time in account and flagged check-ins, from visit rollups."""

from collections.abc import Sequence

import numpy as np

from caskline.accounts.models import Account
from caskline.dashboards.context import ReportContext
from caskline.dashboards.models import VisitRollup
from caskline.dashboards.records import (
    DAY_COUNT,
    FIRST_DATE,
    VISIT_DAY_RECORD,
    list_row_indexes,
    stream_columns,
    sum_by_index,
    unpack_records,
)
from caskline.dashboards.schemas import VisitPoint
from caskline.dashboards.sums import ColumnBatches, GroupedSums

BATCH_SIZE = 4000


class VisitScan:
    """One pass over the visit rollups of the report's accounts."""

    def __init__(self, context: ReportContext) -> None:
        self.context = context
        self.by_account_and_user = ColumnBatches()
        self.visits_by_day = np.zeros(DAY_COUNT)
        self.planned_by_day = np.zeros(DAY_COUNT)

        times = context.market_times
        statement = (
            context.select_group_key(VisitRollup.user_id)
            .add_columns(times.c.today - FIRST_DATE, VisitRollup.days)
            .join(VisitRollup, VisitRollup.account_id == Account.id)
            .join(times, times.c.id == Account.market_id)
            .where(VisitRollup.org_id == context.scope.org_id)
        )
        for group_keys, current_days, packed_days in stream_columns(
            context.session, statement, BATCH_SIZE
        ):
            self._add_batch(group_keys, current_days, packed_days)

    def _add_batch(
        self, group_keys: Sequence[str], current_days: Sequence[int], packed_days: Sequence[bytes]
    ) -> None:
        records = unpack_records(packed_days, VISIT_DAY_RECORD)
        row_indexes = list_row_indexes(packed_days, VISIT_DAY_RECORD)
        days = records["day"].astype(np.int16)
        is_in_period = self.context.period.match_days(days)
        completed = records["completed_count"] * is_in_period
        is_due = is_in_period & (days <= np.array(current_days)[row_indexes])
        planned = records["planned_count"] * is_due
        values_by_name = {
            "visit_count": completed,
            "visit_seconds": records["seconds"] * is_in_period,
            "flagged_visit_count": records["flagged_count"] * is_in_period,
            "planned_visit_count": planned,
            "visited_as_planned_count": planned * (completed > 0),
        }
        self.by_account_and_user.append(
            group_keys,
            {
                name: sum_by_index(row_indexes, values, len(group_keys))
                for name, values in values_by_name.items()
            },
        )
        self.visits_by_day += sum_by_index(days, completed, DAY_COUNT)
        self.planned_by_day += sum_by_index(days, planned, DAY_COUNT)

    def add_to(self, sums: GroupedSums) -> None:
        sums.add(self.by_account_and_user.keys, self.by_account_and_user.concatenate())

    def build_trend(self) -> list[VisitPoint]:
        return [
            VisitPoint(
                start_date=bucket.start,
                end_date=bucket.end,
                visit_count=int(bucket.sum_days(self.visits_by_day)),
                planned_visit_count=int(bucket.sum_days(self.planned_by_day)),
            )
            for bucket in self.context.period.split(self.context.interval)
        ]
