"""The binary layout of rollups, and reading them into arrays.

`rollups.py` writes the same fields in the same order with PostgreSQL's big-endian `intNsend`.
"""

from collections.abc import Generator, Iterator, Sequence
from contextlib import closing
from datetime import date
from itertools import islice
from typing import Any, cast

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import Select
from sqlalchemy.orm import Session

from caskline.core.database import get_driver_connection

Records = NDArray[np.void]
Indexes = NDArray[np.intp]
Values = NDArray[np.float64]
Days = NDArray[np.int16]
Mask = NDArray[np.bool_]

# A `day` field counts from this date. A date outside its range is stored as the nearest limit,
# which no report period includes.
FIRST_DATE = date(1990, 1, 1)
DAY_COUNT = 2**15

SERIES_RECORD = np.dtype(
    [("product_key", ">i4"), ("distributor_key", ">i4"), ("line_count", ">i4")]
)
LINE_RECORD = np.dtype([("day", ">i2"), ("units", ">i4"), ("amount_cents", ">i8")])
PHOTO_RECORD = np.dtype([("day", ">i2"), ("section_number", ">i2"), ("detection_count", ">i4")])
# `product_key` is 0 for an unmatched brand.
DETECTION_RECORD = np.dtype([("product_key", ">i4"), ("facings", ">i2")])
VISIT_DAY_RECORD = np.dtype(
    [
        ("day", ">i2"),
        ("planned_count", ">i4"),
        ("completed_count", ">i4"),
        ("flagged_count", ">i4"),
        ("seconds", ">i4"),
    ]
)


def convert_to_day(value: date) -> int:
    return (value - FIRST_DATE).days


def stream_columns(
    session: Session, statement: Select[*tuple[Any, ...]], batch_size: int
) -> Iterator[tuple[Sequence[Any], ...]]:
    """Yield the result as one tuple of columns for each `batch_size` rows.

    It uses psycopg's cursor because SQLAlchemy offers only the text protocol, which doubles the
    size of `bytea`. Batches keep memory flat and the arrays within the CPU's cache.
    """
    compiled = statement.compile(session.connection(), compile_kwargs={"render_postcompile": True})
    with get_driver_connection(session).cursor(binary=True) as cursor:
        rows = cursor.stream(str(compiled).encode(), compiled.params, size=batch_size)
        # An unfinished stream holds the connection's lock until it is closed.
        with closing(cast(Generator[tuple[Any, ...]], rows)):
            while batch := list(islice(rows, batch_size)):
                yield tuple(zip(*batch, strict=True))


def unpack_records(values: Sequence[bytes], record: np.dtype[np.void]) -> Records:
    return np.frombuffer(b"".join(values), record)


def list_row_indexes(values: Sequence[bytes], record: np.dtype[np.void]) -> Indexes:
    """Return, for each record in `values`, the index of the value that holds it."""
    byte_counts = np.fromiter(map(len, values), np.intp, len(values))
    return np.repeat(np.arange(len(values)), byte_counts // record.itemsize)


def sum_by_index(indexes: Indexes | Days, values: NDArray[Any], length: int) -> Values:
    """Return `length` sums, where sum `i` covers the `values` whose index is `i`."""
    return np.bincount(indexes, values, length).astype(np.float64, copy=False)


def sum_runs(values: NDArray[np.int64], run_ends: Indexes) -> Values:
    """Sum consecutive runs of `values`; run `i` ends before `run_ends[i]` and may be empty."""
    running_totals = np.zeros(len(values) + 1, np.int64)
    np.cumsum(values, out=running_totals[1:])
    sums = running_totals[run_ends]
    sums[1:] -= sums[:-1].copy()
    return sums.astype(np.float64)
