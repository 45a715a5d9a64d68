"""Runs a report's independent queries at the same time, each on its own connection."""

from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from typing import Any, TypeVar
from uuid import UUID

import numpy as np
from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from caskline.core.database import begin_transaction
from caskline.dashboards.sums import GroupedSums

ResultT = TypeVar("ResultT")
CountStatement = Select[*tuple[Any, ...]]

# Fewer than the pool's overflow, so these connections never keep a request from getting one.
MAX_CONCURRENT_QUERIES = 5

executor = ThreadPoolExecutor(MAX_CONCURRENT_QUERIES, thread_name_prefix="report-query")


def start_query(query: Callable[[Session], ResultT]) -> Future[ResultT]:
    def run_query() -> ResultT:
        with begin_transaction() as session:
            return query(session)

    return executor.submit(run_query)


class CountQuery:
    """Starts a statement whose columns are a group key, a subject id and named measures.

    A row with a null subject id holds a group's sums. Any other row holds the sums of that
    subject, such as one survey, over all groups.
    """

    def __init__(self, statement: CountStatement) -> None:
        self._measure_names = statement.selected_columns.keys()[2:]
        key, subject_id, *measures = statement.subquery().columns
        is_group = subject_id.is_(None)
        # Arrays load several times faster than the 50,000 rows of a breakdown by account.
        arrays = select(
            *(func.array_agg(column).filter(is_group) for column in (key, *measures)),
            *(func.array_agg(column).filter(~is_group) for column in (subject_id, measures[0])),
        )
        self._arrays = start_query(
            lambda session: [array or [] for array in session.execute(arrays).one()]
        )

    def add_to(self, sums: GroupedSums) -> None:
        keys, *measures, _, _ = self._arrays.result()
        columns = zip(self._measure_names, measures, strict=True)
        sums.add(keys, {name: np.array(values, np.float64) for name, values in columns})

    def get_subject_counts(self) -> dict[UUID, int]:
        """Return the first measure of each subject."""
        *_, subject_ids, counts = self._arrays.result()
        return dict(zip(subject_ids, map(int, counts), strict=True))
