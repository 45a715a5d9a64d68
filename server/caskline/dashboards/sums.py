"""Adds up a report's measures for its totals and for each row of its breakdown."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from itertools import count
from typing import Protocol

import numpy as np

from caskline.dashboards.records import Values, sum_by_index

Columns = Mapping[str, Values]


class ColumnBatches:
    """Collects columns batch by batch. Every item of a column has a key."""

    def __init__(self) -> None:
        self.keys: list[str] = []
        self._batches: defaultdict[str, list[Values]] = defaultdict(list)

    def append(self, keys: Sequence[str], columns: Columns) -> None:
        self.keys.extend(keys)
        for name, values in columns.items():
            self._batches[name].append(values)

    def concatenate(self) -> Columns:
        """Return the whole columns. Without any batch, each name gives an empty column."""
        columns = {name: np.concatenate(batches) for name, batches in self._batches.items()}
        return defaultdict(lambda: np.zeros(0), columns)


class GroupedSums:
    """Sums by measure name, in total and by group.

    A group key holds the comma-separated ids of the groups that an item belongs to; only an
    account with several distributors has more than one. The empty key is the unassigned group.
    """

    def __init__(self) -> None:
        self.totals: dict[str, float] = {}
        self._key_indexes: defaultdict[str, int] = defaultdict(count().__next__)
        self._columns: dict[str, Values] = {}

    def add(self, group_keys: Sequence[str], columns: Columns) -> None:
        self.add_totals(columns)
        self.add_groups(group_keys, columns)

    def add_totals(self, columns: Columns) -> None:
        self.totals.update({name: float(values.sum()) for name, values in columns.items()})

    def add_groups(self, group_keys: Sequence[str], columns: Columns) -> None:
        item_indexes = np.fromiter(map(self._key_indexes.__getitem__, group_keys), np.intp)
        for name, values in columns.items():
            self._columns[name] = sum_by_index(item_indexes, values, 0)

    def list_groups(
        self, sort_name: str, limit: int | None
    ) -> tuple[dict[str, dict[str, float]], int]:
        """Return the sums of the `limit` groups with the most `sort_name`, and the group count.

        A group whose sums are all zero is left out.
        """
        names = [sort_name, *self._columns]
        table = self._build_table(names)
        group_ids = list(self._key_indexes)
        indexes = np.flatnonzero(table.any(axis=1))
        largest = indexes[np.argsort(-table[indexes, 0], kind="stable")][:limit]
        groups = {
            group_ids[index]: dict(zip(names, table[index].tolist(), strict=True))
            for index in largest
        }
        return groups, len(indexes)

    def _build_table(self, names: list[str]) -> Values:
        """Return a row for each key. The sums of a key with several ids move to each id's row."""
        memberships = [
            (self._key_indexes[key], self._key_indexes[group_id])
            for key in list(self._key_indexes)
            if "," in key
            for group_id in key.split(",")
        ]
        table = np.zeros((len(self._key_indexes), len(names)), order="F")
        for column_index, name in enumerate(names):
            values = self._columns.get(name, np.zeros(0))
            table[: len(values), column_index] = values
        shared_indexes, group_indexes = np.array(memberships, np.intp).reshape(-1, 2).T
        np.add.at(table, group_indexes, table[shared_indexes])
        table[shared_indexes] = 0
        return table


class MeasureSource(Protocol):
    def add_to(self, sums: GroupedSums) -> None: ...
