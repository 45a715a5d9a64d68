"""Location of the header row below any title rows."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from statistics import median_high

from caskline.spreadsheets.text import is_blank

HEADER_SEARCH_ROW_COUNT = 30

_NUMBER_OR_DATE = re.compile(r"[\s$€£(+-]*\d[\d\s.,:/)T-]*")


@dataclass(frozen=True)
class Layout:
    header_index: int | None
    first_data_index: int


def detect_layout(
    records: Sequence[Sequence[str]], is_known_header: Callable[[str], bool]
) -> Layout:
    """Find the header among the first non-blank `records` of a file."""
    filled_records = [[cell for cell in record if not is_blank(cell)] for record in records]
    typical_width = median_high(map(len, filled_records))
    first_wide_index = next(
        index for index, cells in enumerate(filled_records) if len(cells) * 2 >= typical_width
    )
    known_counts = [
        sum(map(is_known_header, cells)) if _count_values(cells) * 4 <= len(cells) else 0
        for cells in filled_records[:HEADER_SEARCH_ROW_COUNT]
    ]
    best_index = known_counts.index(max(known_counts))
    best_cells = filled_records[best_index]
    if known_counts[best_index] >= 2 or (
        known_counts[best_index] == 1
        and best_index == first_wide_index
        and _count_values(best_cells) == 0
    ):
        return Layout(best_index, best_index + 1)
    if _differs_from_data(records[first_wide_index], records[first_wide_index + 1 :]):
        return Layout(first_wide_index, first_wide_index + 1)
    title_count = next(
        index
        for index, cells in enumerate(filled_records)
        if len(cells) > 1 or index == first_wide_index
    )
    return Layout(None, title_count)


def _count_values(cells: Sequence[str]) -> int:
    return sum(1 for cell in cells if _NUMBER_OR_DATE.fullmatch(cell))


def _differs_from_data(record: Sequence[str], later_records: Sequence[Sequence[str]]) -> bool:
    """Return whether `record` has only labels, one of them above a column of numbers."""
    if _count_values(record) > 0:
        return False
    for index, cell in enumerate(record):
        cells_below = [later[index] for later in later_records if index < len(later)]
        if not is_blank(cell) and _count_values(cells_below) * 2 > len(cells_below):
            return True
    return False
