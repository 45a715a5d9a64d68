"""Records of CSV and TSV files."""

import csv
import io
import math
from collections import Counter
from collections.abc import Iterable, Iterator
from itertools import chain, islice

import charset_normalizer

from caskline.spreadsheets.errors import FileError, FileErrorCode

SEPARATORS = ",;\t|"
SNIFFED_LINE_COUNT = 200
BLOCK_LENGTH = 256 * 1024


def decode_lines(data: bytes) -> Iterator[str]:
    # The last three arguments turn off the scoring of how plausible the text looks. That scoring
    # prefers Windows-1252 for some valid UTF-8, and would read "€" as three other characters.
    match = charset_normalizer.from_bytes(
        data, cp_isolation=["utf_8", "utf_16", "cp1252"], steps=1, chunk_size=1, threshold=math.inf
    ).best()
    if match is None:
        raise FileError(
            FileErrorCode.UNREADABLE,
            "The file is not UTF-8, UTF-16 or Windows-1252 text. Save it as CSV or XLSX.",
        )
    return chain.from_iterable(_split_blocks(str(match)))


def _split_blocks(text: str) -> Iterator[io.StringIO]:
    """Yield whole lines in blocks, because StringIO holds four bytes per character."""
    start = 0
    while start < len(text):
        end = text.find("\n", start + BLOCK_LENGTH) + 1 or len(text)
        yield io.StringIO(text[start:end], newline="")
        start = end


def read_delimited_records(lines: Iterator[str]) -> Iterator[list[str]]:
    """Yield one record per spreadsheet row, blank rows included."""
    first_lines = list(islice(lines, SNIFFED_LINE_COUNT))
    separator = max(SEPARATORS, key=lambda candidate: _score_separator(first_lines, candidate))
    record_lines: list[str] = []
    tracked_lines = _track_lines(chain(first_lines, lines), record_lines)
    reader = csv.reader(tracked_lines, delimiter=separator, skipinitialspace=True, strict=True)
    row_number = 0
    while True:
        row_number += 1
        record_lines.clear()
        try:
            yield next(reader)
        except StopIteration:
            return
        except csv.Error as error:
            # A stray quote inside one line is harmless. Across lines it would merge rows.
            if len(record_lines) > 1 or len(record_lines[0]) > csv.field_size_limit():
                raise FileError(
                    FileErrorCode.UNCLOSED_QUOTE,
                    f"Row {row_number} has a quotation mark that is not closed, "
                    f"or a cell longer than {csv.field_size_limit():,} characters.",
                    row_number,
                ) from error
            yield _split_line(record_lines[0], separator)


def _track_lines(lines: Iterable[str], consumed_lines: list[str]) -> Iterator[str]:
    for line in lines:
        consumed_lines.append(line)
        yield line


def _split_line(line: str, separator: str) -> list[str]:
    return next(csv.reader([line], delimiter=separator, skipinitialspace=True), [])


def _score_separator(lines: list[str], separator: str) -> tuple[int, int]:
    """Return the line count and width of the most common width above one."""
    widths = Counter(len(_split_line(line[:10_000], separator)) for line in lines)
    return max(((count, width) for width, count in widths.items() if width > 1), default=(0, 0))
