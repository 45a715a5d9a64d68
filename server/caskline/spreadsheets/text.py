"""Text, code and blank cells."""

import re
import unicodedata
from collections.abc import Iterable

from caskline.spreadsheets.errors import CellError

NULL_MARKERS = frozenset(
    {"", "null", "(null)", "<null>", "\\n", "n/a", "na", "nan", "none", "-", "--", "\u2014"}
    | {"#n/a", "#ref!", "#value!", "#div/0!", "#name?", "#num!", "#null!"}
)

_INVISIBLE = re.compile(r"\x1b\[[\d;]*m|[\x00-\x08\x0e-\x1b\x7f\u200b\ufeff]")
# The two ways in which exports keep a spreadsheet program from interpreting a cell.
_TEXT_GUARD = re.compile(r"""="(.*)"|'([=+\-@].*)""")
_PLAIN_PUNCTUATION = str.maketrans("\u2018\u2019\u201c\u201d\u2013\u2212", "''\"\"--")
_WHOLE_NUMBER_WITH_POINT = re.compile(r"(\d+)\.0")
_SCIENTIFIC_NOTATION = re.compile(r"\d[.,]\d+[eE]\+\d+")


def clean_text(cell: str) -> str:
    """Compose accents, drop invisible characters and collapse whitespace."""
    if not (cell.isascii() and cell.isprintable()):
        cell = unicodedata.normalize("NFC", _INVISIBLE.sub("", cell))
    elif " " not in cell and "=" not in cell and "'" not in cell:
        return cell
    text = " ".join(cell.split())
    if text.startswith(("=", "'")) and (match := _TEXT_GUARD.fullmatch(text)):
        return match[1] or match[2] or ""
    return text


def clean_value(cell: str) -> str:
    """Like `clean_text`, with full-width characters and typographic punctuation made plain."""
    text = clean_text(cell)
    if text.isascii():
        return text
    return unicodedata.normalize("NFKC", text).translate(_PLAIN_PUNCTUATION)


def is_blank(cell: str) -> bool:
    return clean_text(cell).lower() in NULL_MARKERS


def fold_text(text: str) -> str:
    """Return lower-case words without accents or punctuation, for comparisons."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    letters = re.sub(r"[\u0300-\u036f'\u2019]", "", decomposed)
    return " ".join(re.findall(r"[^\W_]+", letters))


def parse_code(cell: str) -> str:
    """Return an identifier as spelled, leading zeros included, less a float's `.0`."""
    code = clean_value(cell)
    if "." not in code and "," not in code:
        return code
    if _SCIENTIFIC_NOTATION.fullmatch(code):
        raise CellError(f"code {code!r} lost digits to scientific notation")
    match = _WHOLE_NUMBER_WITH_POINT.fullmatch(code)
    return match[1] if match else code


def has_grouped_digits(cells: Iterable[str], separators: str) -> bool:
    """Return whether a number format put thousands separators into a column of codes."""
    pattern = re.compile(rf"[1-9]\d{{0,2}}([{separators}]\d{{3}})*|0")
    return all(is_blank(cell) or pattern.fullmatch(clean_value(cell)) for cell in cells)
