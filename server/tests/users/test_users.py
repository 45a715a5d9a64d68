from fastapi.testclient import TestClient

from caskline.users.models import User, UserStatus
from caskline.users.service import list_market_user_ids
from tests.support.factory import Factory


def test_user_can_change_their_language(rep_client: TestClient) -> None:
    rep_client.patch("/me", json={"language": "es"})

    assert rep_client.get("/me").json()["user"]["language"] == "es"


def test_user_cannot_grant_themselves_the_admin_flag(rep_client: TestClient) -> None:
    assert rep_client.patch("/me", json={"isAdmin": True}).json()["isAdmin"] is False


def test_market_users_are_its_active_reps_and_all_managers(
    factory: Factory, rep: User, executive: User
) -> None:
    factory.create_user(status=UserStatus.SUSPENDED)
    factory.create_user(market_ids=[factory.create_market().id])

    user_ids = list_market_user_ids(factory.session, factory.org.id, [factory.market.id])

    assert set(user_ids) == {rep.id, executive.id}
