from datetime import timedelta
from typing import Any

import pytest
from fastapi.testclient import TestClient

from caskline.auth.suspension import reactivate_user, suspend_inactive_users, suspend_user
from caskline.core.clock import get_current_time
from caskline.core.errors import ConflictError
from caskline.users.models import User, UserStatus
from tests.support.factory import Factory


def create_inactive_user(factory: Factory, days: int, **values: Any) -> User:
    return factory.create_user(last_active_at=get_current_time() - timedelta(days=days), **values)


def run_suspension(factory: Factory, suspend_after_days: int) -> None:
    factory.update(factory.org, suspend_after_days=suspend_after_days)
    suspend_inactive_users(factory.session, factory.org.id)
    factory.session.commit()


@pytest.mark.parametrize(
    ("suspend_after_days", "expected_status"),
    [(1, UserStatus.SUSPENDED), (3, UserStatus.ACTIVE), (0, UserStatus.ACTIVE)],
)
def test_user_inactive_for_two_days(
    factory: Factory, suspend_after_days: int, expected_status: UserStatus
) -> None:
    user = create_inactive_user(factory, days=2)

    run_suspension(factory, suspend_after_days)

    assert user.status is expected_status


def test_most_recently_active_admin_is_kept(factory: Factory) -> None:
    admins = [create_inactive_user(factory, days, is_admin=True) for days in (5, 9)]

    run_suspension(factory, suspend_after_days=1)

    assert [admin.status for admin in admins] == [UserStatus.ACTIVE, UserStatus.SUSPENDED]


def test_admins_are_notified(factory: Factory, admin_client: TestClient) -> None:
    create_inactive_user(factory, days=2, name="Dana")

    run_suspension(factory, suspend_after_days=1)

    [notification] = admin_client.get("/notifications").json()["items"]
    assert notification["params"] == {"userName": "Dana", "days": 1}


def test_last_admin_cannot_be_suspended(factory: Factory, admin: User) -> None:
    with pytest.raises(ConflictError, match="last active admin"):
        suspend_user(factory.session, admin)


def test_suspended_user_gets_401(factory: Factory, rep_client: TestClient) -> None:
    suspend_user(factory.session, factory.rep)
    factory.session.commit()

    response = rep_client.get("/accounts")

    assert (response.status_code, response.json()["code"]) == (401, "suspended")


def test_reactivation_does_not_restore_sessions(factory: Factory, rep_client: TestClient) -> None:
    suspend_user(factory.session, factory.rep)
    reactivate_user(factory.rep)
    factory.session.commit()

    assert rep_client.get("/me").json()["code"] == "session_revoked"


def test_reactivation_restarts_the_inactivity_count(factory: Factory) -> None:
    user = create_inactive_user(factory, days=200, status=UserStatus.SUSPENDED)
    reactivate_user(user)

    run_suspension(factory, suspend_after_days=1)

    assert user.status is UserStatus.ACTIVE
