"""Runs a report's SQL counts on their own connections, while the request's thread scans rollups."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import Any
from uuid import UUID

import numpy as np
from sqlalchemy import Row, Select, text

from caskline.core.database import begin_transaction
from caskline.dashboards.sums import GroupedSums

CountStatement = Select[*tuple[Any, ...]]

# Fewer than the pool's overflow, so these connections never keep a request from getting one.
MAX_CONCURRENT_QUERIES = 4
# PostgreSQL's defaults assume spinning disks, spill a hash of 50,000 accounts to a temporary file,
# and start parallel workers that cost more than one market's query. These last one transaction.
PLANNER_SETTINGS = text("""
    SELECT set_config('random_page_cost', '1.1', true), set_config('work_mem', '32MB', true),
        set_config('max_parallel_workers_per_gather', '0', true)
""")

executor = ThreadPoolExecutor(MAX_CONCURRENT_QUERIES, thread_name_prefix="report-count")


def fetch_rows(statement: CountStatement) -> Sequence[Row[*tuple[Any, ...]]]:
    with begin_transaction() as session:
        session.execute(PLANNER_SETTINGS)
        return session.execute(statement).all()


class CountQuery:
    """Starts a statement whose columns are a group key, a subject id and named measures.

    A row with a null subject id holds a group's sums. Any other row holds the sums of that
    subject, such as one survey, over all groups.
    """

    def __init__(self, statement: CountStatement) -> None:
        self._measure_names = statement.selected_columns.keys()[2:]
        self._rows = executor.submit(fetch_rows, statement)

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
