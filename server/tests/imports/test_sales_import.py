from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.catalog.models import Distributor, Product
from caskline.core.clock import get_current_time
from caskline.insights.scheduling import REGENERATE_ORG_TASK
from caskline.sales.models import Depletion
from tests.imports.support import (
    HEADER,
    OTHER_SALE,
    RETURN,
    SALE,
    Importer,
    get_totals,
    list_issues,
)
from tests.support.factory import Factory
from tests.support.jobs import JobQueue


def test_totals_are_net_of_returns_to_the_cent(importer: Importer, session: Session) -> None:
    importer.run("sales", HEADER + SALE + RETURN + OTHER_SALE)

    assert get_totals(session) == (3, 16, 30_041)


def test_the_file_creates_the_records_that_it_names(importer: Importer) -> None:
    summary = importer.run("sales", HEADER + SALE + RETURN + OTHER_SALE)["summary"]

    counts = [summary[name]["createdCount"] for name in ("accounts", "products", "suppliers")]
    assert counts == [2, 2, 2]


def test_overlapping_files_do_not_double_count(importer: Importer, session: Session) -> None:
    importer.run("sales", HEADER + SALE + RETURN)

    sales = importer.run("sales", HEADER + RETURN + OTHER_SALE)["summary"]["sales"]

    assert (sales["newLineCount"], sales["existingLineCount"]) == (1, 1)
    assert get_totals(session) == (3, 16, 30_041)


def test_identical_lines_without_ids_each_count_once(importer: Importer, session: Session) -> None:
    importer.run("sales", HEADER + SALE + SALE)
    importer.run("sales", HEADER + SALE + SALE)

    assert get_totals(session) == (2, 24, 48_100)


def test_a_line_id_counts_once_within_a_file(importer: Importer, session: Session) -> None:
    job = importer.run("sales", f"Line ID,{HEADER}L1,{SALE}L1,{SALE}")

    assert (get_totals(session)[0], list_issues(job)) == (1, [(3, "repeated_line")])


def test_a_line_id_is_unique_across_the_spellings_of_a_distributor(importer: Importer) -> None:
    lines = f"Prairie Beverage,L1,{SALE}PRAIRIE BEVERAGE,L1,{SALE}"

    job = importer.run("sales", f"Distributor,Line ID,{HEADER}{lines}")

    assert list_issues(job) == [(3, "conflicting_id")]


def test_a_known_line_id_with_other_values_is_rejected(
    importer: Importer, session: Session
) -> None:
    importer.run("sales", f"Line ID,{HEADER}L1,{SALE}")

    job = importer.run("sales", f"Line ID,{HEADER}L1,{RETURN}L2,{RETURN}")

    assert list_issues(job) == [(2, "conflicting_line")]
    assert get_totals(session) == (2, 10, 20_042)


def test_codes_match_existing_records_without_leading_zeros(
    importer: Importer, factory: Factory, session: Session
) -> None:
    account = factory.create_account(external_id="0017")
    product = factory.create_product(item_code="400")

    importer.run("sales", "Date,Store Number,Item Number,Bottles\n2026-03-25,17,0400,12")

    line = session.scalars(select(Depletion)).one()
    assert (line.account_id, line.product_id) == (account.id, product.id)


def test_unmatched_lines_are_listed(importer: Importer, factory: Factory) -> None:
    factory.create_account(name="Anchor", external_id="17")

    job = importer.run("sales", HEADER + SALE + OTHER_SALE, createsMissingRecords=False)

    assert list_issues(job) == [(2, "unmatched_product"), (3, "unmatched_account")]


def test_stores_with_one_name_and_no_street_stay_apart(
    importer: Importer, session: Session
) -> None:
    content = "Date,Store No,Store Name,SKU,Qty\n2026-03-26,1,Kwik,A,1\n2026-03-25,2,Kwik,A,1"

    importer.run("sales", content)

    assert set(session.scalars(select(Account.name))) == {"Kwik", "Kwik #2"}


def test_a_line_with_only_a_name_matches_the_one_account_of_that_name(
    importer: Importer, factory: Factory, session: Session
) -> None:
    account = factory.create_account(name="Anchor Bar")

    importer.run("sales", "Date,Customer,SKU,Qty\n2026-03-25,ANCHOR BAR,A1,1")

    assert session.scalars(select(Depletion.account_id)).one() == account.id


def test_a_renamed_store_keeps_its_account(importer: Importer, session: Session) -> None:
    importer.run("sales", HEADER + SALE)

    importer.run("sales", HEADER + RETURN.replace("Anchor,1 Elm St", "Zenith,9 Harbor Rd"))

    assert session.scalars(select(Account.name)).all() == ["Anchor"]


def test_a_new_account_takes_its_most_recent_name(importer: Importer, session: Session) -> None:
    importer.run("sales", HEADER + RETURN.replace("Anchor", "New Anchor") + SALE)

    assert session.scalars(select(Account.name)).all() == ["New Anchor"]


def test_another_distributors_codes_are_its_own(
    importer: Importer, factory: Factory, session: Session
) -> None:
    importer.run("sales", HEADER + SALE)
    defaults = {"distributorId": str(factory.create_distributor().id)}
    line = "2026-03-25,17,Zenith,9 Harbor Rd,400,Blue Heron Gin,Heron,1,9.00\n"

    importer.run("sales", HEADER + line, defaults=defaults)

    assert set(session.scalars(select(Account.name))) == {"Anchor", "Zenith"}
    assert set(session.scalars(select(Product.name))) == {"Old Anvil Rye", "Blue Heron Gin"}


def test_two_distributors_share_an_account_and_a_product_by_name(
    importer: Importer, factory: Factory, session: Session, distributor: Distributor
) -> None:
    importer.run("sales", HEADER + SALE)
    other = factory.create_distributor()
    line = SALE.replace(",17,", ",A-9,").replace(",400,", ",77,")

    importer.run("sales", HEADER + line, defaults={"distributorId": str(other.id)})

    assert session.scalars(select(Account.distributor_ids)).one() == [distributor.id, other.id]
    assert session.scalar(select(func.count(Product.id))) == 1


def test_recent_sales_set_the_accounts_suppliers(importer: Importer, session: Session) -> None:
    importer.run("sales", HEADER + SALE.replace("2026-03-25", str(get_current_time().date())))

    supplier_id = session.scalars(select(Product.supplier_id)).one()
    assert session.scalars(select(Account.supplier_ids)).one() == [supplier_id]


def test_planner_statistics_include_the_new_lines(importer: Importer, session: Session) -> None:
    importer.run("sales", HEADER + SALE + RETURN)

    assert session.scalar(text("SELECT reltuples FROM pg_class WHERE relname = 'depletions'")) == 2


def test_insights_are_regenerated(importer: Importer, jobs: JobQueue) -> None:
    importer.run("sales", HEADER + SALE)

    assert REGENERATE_ORG_TASK in [name for name, _ in jobs.pending]


def test_ambiguous_dates_become_a_question(importer: Importer) -> None:
    job = importer.preview("sales", HEADER + SALE.replace("2026-03-25", "03/04/2026"))

    problem = job["problem"]
    assert (job["status"], problem["question"], problem["example"]) == (
        "draft",
        "dateOrder",
        "03/04/2026",
    )
