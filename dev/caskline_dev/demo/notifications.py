from dataclasses import asdict
from datetime import timedelta

from caskline.notifications.models import Notification
from caskline.visits.tasks import describe_open_visit
from caskline_dev.demo.context import Demo


def seed_notifications(demo: Demo) -> None:
    """Give each field rep one past reminder. Other areas' steps add their own types."""
    account_names = {account.id: account.name for account in demo.accounts}
    visits = sorted(demo.visits, key=lambda visit: visit.check_in_at)
    cutoff = demo.now - timedelta(days=2)
    latest_visits = {visit.user_id: visit for visit in visits if visit.check_in_at < cutoff}
    demo.save(
        Notification(
            org_id=demo.org.id,
            user_id=user_id,
            created_at=visit.check_in_at + timedelta(hours=18),
            read=True,
            **asdict(describe_open_visit(visit, account_names[visit.account_id])),
        )
        for user_id, visit in latest_visits.items()
    )
