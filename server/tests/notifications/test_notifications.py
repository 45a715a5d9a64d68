from datetime import timedelta
from typing import Any

from fastapi.testclient import TestClient

from caskline.core.clock import get_current_time
from caskline.notifications.models import NotificationType
from caskline.notifications.service import delete_old_notifications
from tests.support.factory import Factory


def list_titles(client: TestClient, **params: Any) -> list[str]:
    return [item["title"] for item in client.get("/notifications", params=params).json()["items"]]


def test_type_and_unread_filters_combine(factory: Factory, rep_client: TestClient) -> None:
    factory.create_notification(factory.rep, type=NotificationType.OBJECTIVE, title="Match")
    factory.create_notification(factory.rep, type=NotificationType.OBJECTIVE, read=True)
    factory.create_notification(factory.rep, type=NotificationType.VISIT)

    assert list_titles(rep_client, type="objective", unreadOnly=True) == ["Match"]


def test_date_filter(factory: Factory, rep_client: TestClient) -> None:
    now = get_current_time()
    factory.create_notification(factory.rep, title="Today")
    factory.create_notification(factory.rep, created_at=now - timedelta(days=3))

    assert list_titles(rep_client, since=(now - timedelta(days=1)).isoformat()) == ["Today"]


def test_only_the_listed_notifications_are_marked_read(
    factory: Factory, rep_client: TestClient
) -> None:
    notification = factory.create_notification(factory.rep)
    factory.create_notification(factory.rep, title="Unread")

    rep_client.post("/notifications/read", json={"ids": [str(notification.id)]})

    assert list_titles(rep_client, unreadOnly=True) == ["Unread"]


def test_notifications_are_deleted_after_90_days(factory: Factory, rep_client: TestClient) -> None:
    for days in (89, 91):
        created_at = get_current_time() - timedelta(days=days)
        factory.create_notification(factory.rep, title=str(days), created_at=created_at)

    delete_old_notifications(factory.session, factory.org.id)
    factory.session.commit()

    assert list_titles(rep_client) == ["89"]
