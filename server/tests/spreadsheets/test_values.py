from datetime import date
from decimal import Decimal

import pytest

from caskline.spreadsheets.coordinates import build_point, parse_degrees, split_point
from caskline.spreadsheets.dates import AmbiguousDateError, DateOrder, infer_date_order, parse_date
from caskline.spreadsheets.errors import CellError
from caskline.spreadsheets.numbers import (
    AmbiguousNumberError,
    DecimalMark,
    convert_to_cents,
    infer_decimal_mark,
    parse_number,
)
from caskline.spreadsheets.text import clean_text, is_blank, parse_code


@pytest.mark.parametrize(
    "cell",
    ["1234.5", "$1,234.50", "1.234,50 €", "1\u00a0234,5", "1'234.50", "USD 1234.50", "1.2345E+03"],
)
def test_number_spellings(cell: str) -> None:
    assert parse_number(cell, None) == Decimal("1234.5")


@pytest.mark.parametrize("cell", ["-12.5", "($12.50)", "12.50-", "\u221212,5", "-$12.50", "12.5CR"])
def test_negative_spellings(cell: str) -> None:
    assert parse_number(cell, None) == Decimal("-12.5")


@pytest.mark.parametrize("cell", ["about 5", "1,23,4", "12%", "Infinity", ".", "$"])
def test_invalid_number(cell: str) -> None:
    with pytest.raises(CellError):
        parse_number(cell, DecimalMark.POINT)


def test_three_digits_after_a_mark_are_ambiguous() -> None:
    with pytest.raises(AmbiguousNumberError):
        parse_number("1.234", None)


def test_other_values_decide_the_decimal_mark() -> None:
    assert infer_decimal_mark(["1.234", "12", "7,5"]) is DecimalMark.COMMA


def test_half_a_cent_rounds_away_from_zero() -> None:
    assert [convert_to_cents(Decimal(text)) for text in ("1.005", "-1.005")] == [101, -101]


@pytest.mark.parametrize(
    "cell",
    [
        *("2026-03-25", "2026/3/25", "20260325", "2026-03-25T23:30:00-06:00", "46106"),
        *("03/25/2026", "3/25/26", "3/25/2026 12:00:00 AM", "25-Mar-26", "25MAR2026"),
        *("March 25, 2026", "Wed, 25th March 2026", "25 de marzo de 2026"),
    ],
)
def test_date_spellings(cell: str) -> None:
    assert parse_date(cell, DateOrder.MONTH_FIRST) == date(2026, 3, 25)


@pytest.mark.parametrize("cell", ["2026-03", "03/2026", "Mar 2026", "202603"])
def test_a_month_is_its_first_day(cell: str) -> None:
    assert parse_date(cell, None) == date(2026, 3, 1)


@pytest.mark.parametrize("cell", ["2026-02-30", "soon", "12", "1900-01-01", "Mar 26"])
def test_invalid_date(cell: str) -> None:
    with pytest.raises(CellError):
        parse_date(cell, DateOrder.DAY_FIRST)


def test_day_and_month_below_13_are_ambiguous() -> None:
    with pytest.raises(AmbiguousDateError):
        parse_date("01/02/2026", None)


@pytest.mark.parametrize(
    ("cells", "expected_order"),
    [
        (["01/02/2026", "13.02.2026"], DateOrder.DAY_FIRST),
        (["01/02/2026", "02/13/2026"], DateOrder.MONTH_FIRST),
        (["01/02/2026"], None),
        (["13/02/2026", "02/13/2026"], None),
    ],
)
def test_date_order_needs_consistent_proof(cells: list[str], expected_order: DateOrder) -> None:
    assert infer_date_order(cells) is expected_order


@pytest.mark.parametrize(
    "cell",
    [
        "POINT (-93.5 41.5)",
        "(41.5, -93.5)",
        "41.5,-93.5",
        "1 Main St\nAmes, IA\n(41.5, -93.5)",
        '{"type": "Point", "coordinates": [-93.5, 41.5]}',
        "{'longitude': '-93.5', 'latitude': '41.5'}",
    ],
)
def test_point_spellings(cell: str) -> None:
    assert split_point(cell)[1] == (41.5, -93.5)


@pytest.mark.parametrize("cell", ["-93.5", "-93,5", "93.5 W", "93°30'0\"W", "(93.5)", "\u221293.5"])
def test_degree_spellings(cell: str) -> None:
    assert parse_degrees(cell) == -93.5


@pytest.mark.parametrize(("lat", "lng"), [("0", "0.0"), ("806093", "393824"), ("120.5", "40.1")])
def test_zero_projected_and_impossible_points_are_unknown(lat: str, lng: str) -> None:
    assert build_point(parse_degrees(lat), parse_degrees(lng)) is None


@pytest.mark.parametrize("cell", ["NULL", "\\N", " n/a ", "#N/A", "\u00a0"])
def test_null_markers_are_blank(cell: str) -> None:
    assert is_blank(cell)


def test_clean_text_composes_accents_and_drops_control_characters() -> None:
    assert clean_text(" Cafe\u0301\u00a0 Bar\x00") == "Café Bar"


@pytest.mark.parametrize(
    ("cell", "expected_code"), [("00417", "00417"), ("417.0", "417"), ('="00417"', "00417")]
)
def test_code_spellings(cell: str, expected_code: str) -> None:
    assert parse_code(cell) == expected_code


def test_a_code_in_scientific_notation_is_invalid() -> None:
    with pytest.raises(CellError):
        parse_code("8.8004E+10")
