from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from caskline.core.clock import get_current_time
from caskline.sync import cursor
from caskline.visits.models import VisitStatus
from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.replica import Replica


@pytest.fixture
def replica(rep_client: TestClient) -> Replica:
    return Replica(rep_client, page_size=2)


def test_feed_record_equals_the_rest_record(factory: Factory, replica: Replica) -> None:
    account = factory.create_account()

    replica.pull()

    expected = replica.client.get(f"/accounts/{account.id}").json()
    assert replica.records["accounts"] == {account.id: expected}


def test_first_page_counts_the_remaining_records(factory: Factory, replica: Replica) -> None:
    for _ in range(4):
        factory.create_account()

    first_page = replica.pull_page()
    replica.pull()

    record_count = sum(len(records) for records in replica.records.values())
    assert (first_page["reset"], first_page["remainingCount"]) == (True, record_count - 2)


def test_pull_omits_rows_older_than_the_cursor(factory: Factory, rep_client: TestClient) -> None:
    account = factory.create_account()
    # Backdated, because an open transaction anywhere in the cluster makes recent rows repeat.
    factory.session.execute(text("ALTER TABLE accounts DISABLE TRIGGER track_change"))
    factory.session.execute(text("UPDATE accounts SET change_xid = '3'"))
    factory.session.execute(text("ALTER TABLE accounts ENABLE TRIGGER track_change"))
    factory.session.commit()
    replica = Replica(rep_client)
    replica.pull()

    assert replica.get_ids("accounts") == {account.id}
    assert replica.pull_page()["records"]["accounts"] == []


def test_bulk_sql_update_is_replicated(factory: Factory, replica: Replica) -> None:
    account = factory.create_account()
    replica.pull()
    factory.session.execute(text("UPDATE accounts SET tier = 'A'"))
    factory.session.commit()

    replica.pull()

    assert replica.records["accounts"][account.id]["tier"] == "A"


def test_deletion_is_replicated(factory: Factory, replica: Replica) -> None:
    contact = factory.create_contact(factory.create_account())
    replica.pull()
    replica.client.delete(f"/contacts/{contact.id}")

    replica.pull()

    assert replica.get_ids("contacts") == set()


def test_deletion_in_another_market_is_not_sent(factory: Factory, rep_client: TestClient) -> None:
    replica = Replica(rep_client)
    contact = factory.create_contact(factory.create_account(market_id=factory.create_market().id))
    replica.pull()
    factory.session.delete(contact)
    factory.session.commit()

    assert replica.pull_page()["deletions"] == []


def test_moved_account_takes_its_children_to_the_new_market(
    factory: Factory, replica: Replica
) -> None:
    account, new_market = factory.create_account(), factory.create_market()
    expected = {
        "accounts": {account.id},
        "contacts": {factory.create_contact(account).id},
        "visits": {factory.create_visit(account).id},
        "notes": {factory.create_note(account).id},
    }
    new_replica = Replica(create_client(factory.create_user(market_ids=[new_market.id])))
    replica.pull()
    new_replica.pull()

    factory.update(account, market_id=new_market.id)
    replica.pull()
    new_replica.pull()

    assert {name: new_replica.get_ids(name) for name in expected} == expected
    assert not any(replica.get_ids(name) for name in expected)


def test_account_moved_between_the_users_markets_is_not_deleted(factory: Factory) -> None:
    account, new_market = factory.create_account(), factory.create_market()
    user = factory.create_user(market_ids=[factory.market.id, new_market.id])
    replica = Replica(create_client(user))
    replica.pull()

    factory.update(account, market_id=new_market.id)

    assert replica.pull_page()["deletions"] == []


def test_changed_markets_reset_the_replica(factory: Factory, replica: Replica) -> None:
    factory.create_account()
    new_account = factory.create_account(market_id=factory.create_market().id)
    replica.pull()

    factory.update(factory.rep, market_ids=[new_account.market_id])
    replica.pull()

    assert replica.get_ids("accounts") == {new_account.id}


def test_new_database_epoch_resets_the_replica(
    replica: Replica, monkeypatch: pytest.MonkeyPatch
) -> None:
    replica.pull()
    monkeypatch.setattr(
        "caskline.sync.service.take_snapshot", lambda _session: cursor.Snapshot(3, 3, "restored")
    )

    assert replica.pull_page()["reset"] is True


def test_expired_cursor_resets_the_replica(
    replica: Replica, monkeypatch: pytest.MonkeyPatch
) -> None:
    replica.pull()
    monkeypatch.setattr(cursor, "MAX_CURSOR_AGE", timedelta())

    assert replica.pull_page()["reset"] is True


def test_malformed_cursor_resets_the_replica(replica: Replica) -> None:
    replica.cursor = "not a cursor é"

    assert replica.pull_page()["reset"] is True


def test_activity_is_limited_to_90_days_and_the_open_visit(
    factory: Factory, replica: Replica
) -> None:
    account, long_ago = factory.create_account(), get_current_time() - timedelta(days=91)
    factory.create_visit(account, check_in_at=long_ago)
    open_visit = factory.create_visit(account, check_in_at=long_ago, status=VisitStatus.OPEN)
    recent_visit = factory.create_visit(account)

    replica.pull()

    assert replica.get_ids("visits") == {open_visit.id, recent_visit.id}


def test_manager_replicates_only_their_own_activity_outside_assigned_markets(
    factory: Factory,
) -> None:
    account, manager = factory.create_account(), factory.create_user(is_admin=True, market_ids=[])
    factory.create_note(account)
    own_note = factory.create_note(account, user_id=manager.id)
    replica = Replica(create_client(manager))

    replica.pull()

    assert (replica.get_ids("accounts"), replica.get_ids("notes")) == ({account.id}, {own_note.id})
