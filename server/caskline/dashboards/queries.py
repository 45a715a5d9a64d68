"""Runs a report's independent queries at the same time, each on its own connection."""

from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from typing import Any, TypeVar
from uuid import UUID

import numpy as np
from sqlalchemy import Select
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
        self._rows = start_query(lambda session: session.execute(statement).all())

    def add_to(self, sums: GroupedSums) -> None:
        rows = [row for row in self._rows.result() if row[1] is None]
        columns = {
            name: np.array([row[index] for row in rows], np.float64)
            for index, name in enumerate(self._measure_names, start=2)
        }
        sums.add([row[0] for row in rows], columns)

    def get_subject_counts(self) -> dict[UUID, int]:
        """Return the first measure of each subject."""
        return {row[1]: int(row[2]) for row in self._rows.result() if row[1] is not None}
