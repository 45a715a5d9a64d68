from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from caskline.auth.outbox import SEND_LINK_TASK
from caskline.core.clock import get_current_time
from caskline.users.models import User, UserStatus
from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.jobs import JobQueue

INVITATION = {"email": "Marta@Example.com", "name": "Marta Ortiz", "role": "field"}


def test_invite_creates_an_invited_user_and_mails_a_link(
    admin_client: TestClient, jobs: JobQueue
) -> None:
    response = admin_client.post("/users", json=INVITATION)

    assert (response.status_code, response.json()["status"]) == (201, "invited")
    assert jobs.pending == [(SEND_LINK_TASK, ["marta@example.com"])]


def test_invite_rejects_an_address_in_use(admin_client: TestClient, rep: User) -> None:
    response = admin_client.post("/users", json=INVITATION | {"email": rep.email.upper()})

    assert response.json()["fields"] == {"email": "duplicate_email"}


def test_invite_rejects_a_market_of_another_org(
    admin_client: TestClient, other_org_factory: Factory
) -> None:
    body = {**INVITATION, "marketIds": [str(other_org_factory.market.id)]}

    assert admin_client.post("/users", json=body).status_code == 404


def test_an_executive_without_the_admin_flag_cannot_promote_themselves(
    executive: User, executive_client: TestClient
) -> None:
    response = executive_client.patch(f"/users/{executive.id}", json={"isAdmin": True})

    assert response.status_code == 403


def test_resend_mails_an_invited_user_again(
    factory: Factory, admin_client: TestClient, jobs: JobQueue
) -> None:
    user = factory.create_user(status=UserStatus.INVITED, password_hash=None)

    admin_client.post(f"/users/{user.id}/invitations")

    assert jobs.pending == [(SEND_LINK_TASK, [user.email])]


def test_resend_refuses_an_active_user(admin_client: TestClient, rep: User) -> None:
    assert admin_client.post(f"/users/{rep.id}/invitations").json()["code"] == "not_invited"


def test_a_market_change_applies_to_an_open_session(
    factory: Factory, admin_client: TestClient, rep: User, rep_client: TestClient
) -> None:
    account = factory.create_account()

    admin_client.patch(f"/users/{rep.id}", json={"marketIds": [str(factory.create_market().id)]})

    assert rep_client.get(f"/accounts/{account.id}").status_code == 404


def test_suspension_ends_an_open_session(
    admin_client: TestClient, rep: User, rep_client: TestClient
) -> None:
    admin_client.patch(f"/users/{rep.id}", json={"status": "suspended"})

    response = rep_client.get("/me")
    assert (response.status_code, response.json()["code"]) == (401, "suspended")


def test_reactivation_restarts_the_inactivity_count(
    factory: Factory, session: Session, admin_client: TestClient
) -> None:
    started_at = get_current_time()
    user = factory.create_user(
        status=UserStatus.SUSPENDED, last_active_at=started_at - timedelta(days=100)
    )

    admin_client.patch(f"/users/{user.id}", json={"status": "active"})

    session.refresh(user)
    assert user.status is UserStatus.ACTIVE
    assert user.last_active_at is not None
    assert user.last_active_at >= started_at


def test_reactivation_invites_a_user_without_a_password(
    factory: Factory, admin_client: TestClient, jobs: JobQueue
) -> None:
    user = factory.create_user(status=UserStatus.SUSPENDED, password_hash=None)

    response = admin_client.patch(f"/users/{user.id}", json={"status": "active"})

    assert response.json()["status"] == "invited"
    assert jobs.pending == [(SEND_LINK_TASK, [user.email])]


@pytest.mark.parametrize("change", [{"isAdmin": False}, {"status": "suspended"}])
def test_the_last_active_admin_is_protected(
    admin: User, admin_client: TestClient, change: dict[str, object]
) -> None:
    assert admin_client.patch(f"/users/{admin.id}", json=change).json()["code"] == "last_admin"


def test_two_admins_who_demote_each_other_leave_one(factory: Factory, session: Session) -> None:
    admins = [factory.create_user(is_admin=True) for _ in range(2)]
    clients = [create_client(admin) for admin in admins]

    def demote(client: TestClient, target: User) -> None:
        client.patch(f"/users/{target.id}", json={"isAdmin": False})

    with ThreadPoolExecutor() as executor:
        list(executor.map(demote, clients, reversed(admins)))

    session.expire_all()
    assert sum(admin.is_admin for admin in admins) == 1


def test_transfer_moves_only_the_accounts_of_that_user(
    factory: Factory, session: Session, admin_client: TestClient, rep: User
) -> None:
    new_owner = factory.create_user()
    owned, unowned = factory.create_account(owner_user_id=rep.id), factory.create_account()

    admin_client.post(f"/users/{rep.id}/account-transfers", json={"toUserId": str(new_owner.id)})

    session.expire_all()
    assert (owned.owner_user_id, unowned.owner_user_id) == (new_owner.id, None)


def test_transfer_gives_a_rep_the_markets_of_the_accounts(
    factory: Factory, admin_client: TestClient, rep: User
) -> None:
    new_owner = factory.create_user(market_ids=[])
    account = factory.create_account(owner_user_id=rep.id)

    admin_client.post(f"/users/{rep.id}/account-transfers", json={"toUserId": str(new_owner.id)})

    assert create_client(new_owner).get(f"/accounts/{account.id}").status_code == 200


def test_transfer_refuses_a_suspended_owner(
    factory: Factory, admin_client: TestClient, rep: User
) -> None:
    body = {"toUserId": str(factory.create_user(status=UserStatus.SUSPENDED).id)}

    response = admin_client.post(f"/users/{rep.id}/account-transfers", json=body)

    assert response.json()["code"] == "owner_suspended"


def test_transfer_notifies_the_new_owner(
    factory: Factory, admin_client: TestClient, rep: User
) -> None:
    new_owner = factory.create_user()
    factory.create_account(owner_user_id=rep.id)

    admin_client.post(f"/users/{rep.id}/account-transfers", json={"toUserId": str(new_owner.id)})

    [notification] = create_client(new_owner).get("/notifications").json()["items"]
    assert notification["params"] == {"userName": rep.name}


def assign_accounts(client: TestClient, market_id: UUID, user: User) -> None:
    body = {"toUserId": str(user.id)}
    client.post(f"/markets/{market_id}/account-assignments", json=body).raise_for_status()


def test_assignment_takes_only_the_active_unowned_accounts_of_the_market(
    factory: Factory, session: Session, admin_client: TestClient, rep: User
) -> None:
    new_owner = factory.create_user()
    accounts = [
        factory.create_account(),
        factory.create_account(owner_user_id=rep.id),
        factory.create_account(archived=True),
        factory.create_account(market_id=factory.create_market().id),
    ]

    assign_accounts(admin_client, factory.market.id, new_owner)

    session.expire_all()
    assert [account.owner_user_id for account in accounts] == [new_owner.id, rep.id, None, None]


def test_assignment_gives_a_rep_the_market(factory: Factory, admin_client: TestClient) -> None:
    new_owner = factory.create_user(market_ids=[])
    account = factory.create_account()

    assign_accounts(admin_client, factory.market.id, new_owner)

    assert create_client(new_owner).get(f"/accounts/{account.id}").status_code == 200


def test_assignment_notifies_the_new_owner(
    factory: Factory, admin_client: TestClient, rep: User
) -> None:
    factory.create_account()

    assign_accounts(admin_client, factory.market.id, rep)

    [notification] = create_client(rep).get("/notifications").json()["items"]
    assert notification["params"] == {"marketName": factory.market.name}
