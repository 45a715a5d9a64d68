"""The feed must miss no write, in whatever order transactions commit relative to its pages."""

import time
from concurrent.futures import ThreadPoolExecutor
from random import Random
from threading import Event
from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from sqlalchemy import delete, select, update

from caskline.accounts.models import Account, Contact
from caskline.core.database import begin_transaction
from tests.support.factory import Factory
from tests.support.replica import Replica

WRITER_COUNT = 4
PAGE_COUNT = 80


def test_transaction_that_commits_after_a_later_one_is_not_missed(
    factory: Factory, rep_client: TestClient
) -> None:
    account, replica = factory.create_account(), Replica(rep_client, page_size=2)
    with begin_transaction() as slow_session:
        slow_contact = Contact(org_id=account.org_id, account_id=account.id, name="Slow")
        slow_session.add(slow_contact)
        slow_session.flush()
        fast_contacts = [factory.create_contact(account) for _ in range(3)]
        # The commit falls between two pages, after the feed has passed the slow row's position.
        while not replica.get_ids("contacts"):
            replica.pull_page()
    replica.pull()

    replica.pull()

    assert replica.get_ids("contacts") == {each.id for each in [slow_contact, *fast_contacts]}


def write_randomly(account: Account, market_ids: list[UUID], seed: int, stop: Event) -> None:
    """Insert, update and delete contacts, and move the account, holding each transaction open."""
    random = Random(seed)
    contact_ids: list[UUID] = []
    while not stop.is_set():
        action = random.choices(["insert", "update", "delete", "move"], weights=[8, 6, 3, 1])[0]
        with begin_transaction() as session:
            if action == "insert" or not contact_ids:
                contact_ids.append(uuid4())
                session.add(
                    Contact(
                        id=contact_ids[-1], org_id=account.org_id, account_id=account.id, name="New"
                    )
                )
            elif action == "update":
                is_chosen = Contact.id == random.choice(contact_ids)
                session.execute(update(Contact).where(is_chosen).values(name=str(uuid4())))
            elif action == "delete":
                contact_id = contact_ids.pop(random.randrange(len(contact_ids)))
                session.execute(delete(Contact).where(Contact.id == contact_id))
            else:
                session.get_one(Account, account.id).market_id = random.choice(market_ids)
            session.flush()
            time.sleep(random.uniform(0, 0.1))


def test_replica_converges_under_concurrent_writers(
    factory: Factory, rep_client: TestClient
) -> None:
    own_market_id, other_market_id = factory.market.id, factory.create_market().id
    accounts = [factory.create_account() for _ in range(WRITER_COUNT)]
    # A move resends every contact, which would hide a missed write, so only one account moves.
    destinations = [[own_market_id, other_market_id]] + [[own_market_id]] * (WRITER_COUNT - 1)
    replica = Replica(rep_client, page_size=25)
    stop = Event()

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [
            executor.submit(write_randomly, account, destinations[seed], seed, stop)
            for seed, account in enumerate(accounts)
        ]
        try:
            for _ in range(PAGE_COUNT):
                replica.pull_page()
        finally:
            stop.set()
    for writer in writers:
        writer.result()
    replica.pull()  # Finishes the pull that was in progress.
    replica.pull()

    expected_names = factory.session.execute(
        select(Contact.id, Contact.name).join(Account).where(Account.market_id == own_market_id)
    )
    names = {key: contact["name"] for key, contact in replica.records["contacts"].items()}
    assert names == {row.id: row.name for row in expected_names}
