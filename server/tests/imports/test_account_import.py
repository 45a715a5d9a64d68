import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.accounts import service as account_service
from caskline.accounts.models import Account, Channel, Contact, LocationPrecision, Tier
from caskline.orgs.models import Market
from tests.imports.support import Importer, list_issues
from tests.support.factory import Factory


def list_accounts(session: Session) -> list[Account]:
    session.expire_all()
    return list(session.scalars(select(Account).order_by(Account.name)))


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_accented_text_is_unchanged(importer: Importer, session: Session, encoding: str) -> None:
    importer.run("accounts", "Name,Address\nCafé Münster,1 Main St".encode(encoding))

    assert list_accounts(session)[0].name == "Café Münster"


def test_an_update_changes_only_mapped_non_blank_cells(
    importer: Importer, factory: Factory, session: Session
) -> None:
    for name, external_id in (("Anchor", "1"), ("Beacon", "2")):
        factory.create_account(
            name=name, external_id=external_id, license_number="L-1", channel=Channel.ON_PREMISE
        )

    importer.run("accounts", "ID,Name,Tier,License Number\n1,Anchor,A,L-9\n2,Beacon,,")

    assert [(a.tier, a.license_number, a.channel, a.address) for a in list_accounts(session)] == [
        (Tier.A, "L-9", Channel.ON_PREMISE, "410 Locust St, Des Moines, IA"),
        (Tier.B, "L-1", Channel.ON_PREMISE, "410 Locust St, Des Moines, IA"),
    ]


def test_a_blank_city_does_not_shorten_the_address(
    importer: Importer, factory: Factory, session: Session
) -> None:
    factory.create_account(name="Anchor", external_id="1")

    importer.run(
        "accounts", "ID,Name,Address,City\n1,Anchor,410 Locust St,\n2,Beacon,1 Elm St,Ames"
    )

    assert list_accounts(session)[0].address == "410 Locust St, Des Moines, IA"


def test_the_same_file_again_changes_nothing(importer: Importer, session: Session) -> None:
    content = "Name,Address,Contact,Phone\nAnchor,1 Elm St,Ana,515 555 0100\nBeacon,2 Oak St,,"
    importer.run("accounts", content)
    versions = select(Account.change_xid).union_all(select(Contact.change_xid))
    expected_versions = session.scalars(versions).all()

    importer.run("accounts", content)

    assert session.scalars(versions).all() == expected_versions


def test_rows_of_one_outlet_are_merged_with_all_contacts(
    importer: Importer, session: Session
) -> None:
    job = importer.run("accounts", "Name,Address,Contact\nAnchor,1 Elm St,Ana\nANCHOR,1 Elm St,Bo")

    assert (len(list_accounts(session)), job["summary"]["mergedRowCount"]) == (1, 1)
    assert set(session.scalars(select(Contact.name))) == {"Ana", "Bo"}


def test_another_spelling_of_the_address_matches(importer: Importer, factory: Factory) -> None:
    factory.create_account(name="Anchor", address="5 Main Street, Ames, IA 50010")

    job = importer.preview("accounts", "Name,Address,Zip\nAnchor,5 MAIN ST,50010")

    assert job["summary"]["accounts"]["createdCount"] == 0


def test_an_unrelated_outlet_with_the_same_id_is_not_overwritten(
    importer: Importer, factory: Factory, session: Session
) -> None:
    factory.create_account(name="Anchor", external_id="33")

    importer.run("accounts", "ID,Name,Address\n33,Zenith Liquor,9 Harbor Rd")

    assert [account.name for account in list_accounts(session)] == ["Anchor", "Zenith Liquor"]


def test_an_update_onto_another_accounts_name_is_rejected(
    importer: Importer, factory: Factory
) -> None:
    factory.create_account(name="Anchor", external_id="1")
    factory.create_account(name="Beacon")

    assert list_issues(importer.run("accounts", "ID,Name\n1,Beacon")) == [(2, "duplicate_account")]


def test_values_are_recognized_mapped_or_defaulted(importer: Importer, session: Session) -> None:
    importer.run(
        "accounts",
        "Name,Channel\nAnchor,Retail - Off Premises\nBeacon,Class C\nCellar,Other",
        defaults={"channel": "on_premise"},
        valueMappings=[{"field": "channel", "value": "Class C", "target": "off_premise"}],
    )

    channels = [account.channel for account in list_accounts(session)]
    assert channels == [Channel.OFF_PREMISE, Channel.OFF_PREMISE, Channel.ON_PREMISE]


def test_the_owner_is_matched_by_e_mail(
    importer: Importer, factory: Factory, session: Session
) -> None:
    importer.run("accounts", f"Name,Sales rep\nAnchor,{factory.rep.email.upper()}")

    assert list_accounts(session)[0].owner_user_id == factory.rep.id


def test_an_account_without_coordinates_is_geocoded(importer: Importer, session: Session) -> None:
    importer.run("accounts", "Name,City,State,Lat,Lng\nAnchor,Ames,IA,0,0\nBeacon,Ames,IA,42,-93")

    precisions = [account.location_precision for account in list_accounts(session)]
    assert precisions == [LocationPrecision.CITY, LocationPrecision.EXACT]


def test_a_file_past_the_account_limit_is_refused(
    importer: Importer, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(account_service, "MAX_ACCOUNTS_PER_ORG", 1)

    job = importer.preview("accounts", "Name\nAnchor\nBeacon")

    assert (job["status"], job["problem"]["code"]) == ("failed", "account_limit_reached")


@pytest.mark.parametrize(
    ("row", "expected_market_name"),
    [
        ("Anchor,41.25,-95.99,", "Omaha"),
        ("Anchor,,,", "Des Moines"),
        ("Anchor,41.25,-95.99,Des Moines", "Des Moines"),
        ("Anchor,40.81,-96.70,", "Omaha"),
    ],
    ids=["nearest", "no position", "named in the file", "nearest is inactive"],
)
def test_a_new_account_can_take_the_nearest_market(
    importer: Importer, factory: Factory, session: Session, row: str, expected_market_name: str
) -> None:
    factory.market.name = "Des Moines"
    factory.create_market(name="Omaha", center_lat=41.26, center_lng=-95.93)
    factory.create_market(name="Lincoln", center_lat=40.81, center_lng=-96.70, active=False)
    defaults = {"marketId": str(factory.market.id), "usesNearestMarket": True}

    importer.run("accounts", f"Name,Latitude,Longitude,Market\n{row}", defaults=defaults)

    assert session.scalar(select(Market.name).join(Account)) == expected_market_name
