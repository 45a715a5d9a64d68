from sqlalchemy import func, select
from sqlalchemy.orm import Session

from caskline.accounts.models import Account, Contact, Tier
from caskline.catalog.models import Distributor, Product, Supplier
from caskline.core.models import Base
from caskline.imports.models import AccountCode
from caskline.sales.models import Depletion
from tests.imports.support import HEADER, OTHER_SALE, RETURN, SALE, Importer
from tests.support.factory import Factory

ACCOUNTS = "Name,Address,Contact\nAnchor,1 Elm St,Ana\nBeacon,2 Oak St,Bo"


def count_rows(session: Session, *models: type[Base]) -> list[int | None]:
    return [session.scalar(select(func.count()).select_from(model)) for model in models]


def get_account(session: Session, name: str) -> Account:
    return session.scalars(select(Account).where(Account.name == name)).one()


def test_undo_removes_everything_that_a_sales_file_created(
    importer: Importer, session: Session
) -> None:
    importer.undo(importer.run("sales", HEADER + SALE + OTHER_SALE))

    assert count_rows(session, Depletion, Account, Product, Supplier, AccountCode) == [0] * 5


def test_undo_keeps_lines_that_another_import_supplied(
    importer: Importer, session: Session
) -> None:
    first = importer.run("sales", HEADER + SALE + RETURN)
    importer.run("sales", HEADER + RETURN + OTHER_SALE)

    importer.undo(first)

    assert set(session.scalars(select(Depletion.units))) == {-2, 6}


def test_undoing_both_overlapping_imports_leaves_nothing(
    importer: Importer, session: Session
) -> None:
    first = importer.run("sales", HEADER + SALE + RETURN)
    second = importer.run("sales", HEADER + RETURN + OTHER_SALE)

    importer.undo(first)
    importer.undo(second)

    assert count_rows(session, Depletion, Account, Product, Supplier) == [0] * 4


def test_undo_keeps_a_visited_account_with_its_contact(
    importer: Importer, factory: Factory, session: Session
) -> None:
    job = importer.run("accounts", ACCOUNTS)
    factory.create_visit(get_account(session, "Anchor"))

    importer.undo(job)

    assert session.scalars(select(Account.name)).all() == ["Anchor"]
    assert session.scalars(select(Contact.name)).all() == ["Ana"]


def test_undo_keeps_an_edited_account_with_its_contact(
    importer: Importer, factory: Factory, session: Session
) -> None:
    job = importer.run("accounts", ACCOUNTS)
    factory.update(get_account(session, "Beacon"), tier=Tier.A)

    importer.undo(job)

    assert session.scalars(select(Account.name)).all() == ["Beacon"]
    assert session.scalars(select(Contact.name)).all() == ["Bo"]


def test_undo_keeps_an_account_that_got_another_contact(
    importer: Importer, factory: Factory, session: Session
) -> None:
    job = importer.run("accounts", ACCOUNTS)
    factory.create_contact(get_account(session, "Anchor"))

    importer.undo(job)

    assert session.scalars(select(Account.name)).all() == ["Anchor"]


def test_undo_reverts_only_fields_that_nobody_changed_since(
    importer: Importer, factory: Factory, session: Session
) -> None:
    account = factory.create_account(name="Anchor", external_id="1", license_number="L-1")
    job = importer.run("accounts", "ID,Name,Tier,License Number\n1,Anchor,A,L-2")
    factory.update(account, tier=Tier.C)

    importer.undo(job)

    session.refresh(account)
    assert (account.tier, account.license_number) == (Tier.C, "L-1")


def test_undo_keeps_a_name_whose_old_value_is_taken(
    importer: Importer, factory: Factory, session: Session
) -> None:
    account = factory.create_account(name="Anchor", external_id="1")
    job = importer.run("accounts", "ID,Name\n1,Beacon")
    factory.create_account(name="Anchor")

    importer.undo(job)

    session.refresh(account)
    assert account.name == "Beacon"


def test_undo_keeps_a_distributor_that_still_has_sales(
    importer: Importer, factory: Factory, session: Session, distributor: Distributor
) -> None:
    account = factory.create_account(name="Anchor", external_id="17")
    first = importer.run("sales", HEADER + SALE)
    importer.run("sales", HEADER + RETURN)

    importer.undo(first)

    session.refresh(account)
    assert account.distributor_ids == [distributor.id]
