"""A sales line counts once, whichever of its identifiers each file has."""

from itertools import permutations

import pytest
from sqlalchemy.orm import Session

from tests.imports.support import HEADER, OTHER_SALE, SALE, Importer, get_totals
from tests.support.factory import Factory

LAYOUTS = {"line id": "Line ID", "invoice number": "Invoice Number", "neither": None}


def build_file(layout: str, *lines: str, first_number: int = 1) -> str:
    if (header := LAYOUTS[layout]) is None:
        return HEADER + "".join(lines)
    rows = (f"N{number},{line}" for number, line in enumerate(lines, first_number))
    return f"{header},{HEADER}" + "".join(rows)


@pytest.mark.parametrize(("first", "second"), list(permutations(LAYOUTS, 2)))
def test_a_line_imported_in_two_layouts_counts_once(
    importer: Importer, session: Session, first: str, second: str
) -> None:
    importer.run("sales", build_file(first, SALE))

    importer.run("sales", build_file(second, SALE, OTHER_SALE))

    assert get_totals(session) == (2, 18, 34_049)


def test_the_preview_counts_such_a_line_as_already_imported(importer: Importer) -> None:
    importer.run("sales", build_file("line id", SALE))

    sales = importer.preview("sales", build_file("neither", SALE))["summary"]["sales"]

    assert (sales["newLineCount"], sales["existingLineCount"]) == (0, 1)


def test_each_stored_line_matches_one_identical_line(importer: Importer, session: Session) -> None:
    importer.run("sales", build_file("neither", SALE))

    for layout in ("line id", "line id", "neither"):
        importer.run("sales", build_file(layout, SALE, SALE))

    assert get_totals(session)[0] == 2


def test_a_line_with_an_id_and_one_without_in_one_file_are_two(
    importer: Importer, session: Session
) -> None:
    importer.run("sales", build_file("line id", SALE))

    importer.run("sales", build_file("line id", SALE) + f",{SALE}")

    assert get_totals(session)[0] == 2


@pytest.mark.parametrize("layout", ["line id", "invoice number"])
def test_identical_lines_with_different_identifiers_are_two(
    importer: Importer, session: Session, layout: str
) -> None:
    importer.run("sales", build_file(layout, SALE))

    importer.run("sales", build_file(layout, SALE, first_number=2))

    assert get_totals(session)[0] == 2


def test_another_distributors_identical_line_is_its_own(
    importer: Importer, factory: Factory, session: Session
) -> None:
    importer.run("sales", build_file("line id", SALE))
    defaults = {"distributorId": str(factory.create_distributor().id)}

    importer.run("sales", build_file("neither", SALE), defaults=defaults)

    assert get_totals(session)[0] == 2


def test_undo_keeps_a_line_that_a_file_of_another_layout_supplied(
    importer: Importer, session: Session
) -> None:
    first_job = importer.run("sales", build_file("line id", SALE, OTHER_SALE))
    importer.run("sales", build_file("neither", SALE))

    importer.undo(first_job)

    assert get_totals(session) == (1, 12, 24_050)
