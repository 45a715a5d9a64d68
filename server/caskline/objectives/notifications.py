"""Tells a market's reps when an objective starts there, and when it is about to end."""

from collections.abc import Iterator
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.core.clock import get_current_time, get_local_date
from caskline.core.scope import Role
from caskline.notifications.models import NotificationType, SubjectType
from caskline.notifications.service import NotificationContent, notify_users
from caskline.objectives.models import Objective
from caskline.orgs.models import Market
from caskline.users.models import User, UserStatus

ENDING_NOTICE = timedelta(days=3)
# Long enough to survive a missed night; shorter than a notification's retention period.
STARTED_NOTICE = timedelta(days=2)


def describe_started_objective(objective: Objective) -> NotificationContent:
    return NotificationContent(
        type=NotificationType.OBJECTIVE,
        code="objective_started",
        params={"title": objective.title, "endDate": objective.end_date.isoformat()},
        title="New objective",
        body=f"{objective.title}, until {objective.end_date}.",
        subject_type=SubjectType.OBJECTIVE,
        subject_id=objective.id,
        deduplication_key=f"objective_started/{objective.id}",
    )


def describe_ending_objective(objective: Objective) -> NotificationContent:
    return NotificationContent(
        type=NotificationType.OBJECTIVE,
        code="objective_ending",
        params={"title": objective.title, "endDate": objective.end_date.isoformat()},
        title="Objective ends soon",
        body=f"{objective.title} ends on {objective.end_date}.",
        subject_type=SubjectType.OBJECTIVE,
        subject_id=objective.id,
        deduplication_key=f"objective_ending/{objective.id}/{objective.end_date}",
    )


def notify_objective_started(session: Session, objective: Objective) -> None:
    """Notify the reps of each market where `objective` runs today, each rep at most once."""
    for market_id, _today in _list_running_markets(session, objective):
        _notify_reps(session, objective.org_id, market_id, describe_started_objective(objective))


def notify_objective_dates(session: Session, org_id: UUID) -> None:
    # A market's date is at most one day behind the UTC date.
    min_end_date = get_current_time().date() - timedelta(days=1)
    objectives = select(Objective).where(
        Objective.org_id == org_id, Objective.end_date >= min_end_date
    )
    for objective in session.scalars(objectives).all():
        for market_id, today in _list_running_markets(session, objective):
            if today - objective.start_date <= STARTED_NOTICE:
                _notify_reps(session, org_id, market_id, describe_started_objective(objective))
            if objective.end_date - today <= ENDING_NOTICE:
                _notify_reps(session, org_id, market_id, describe_ending_objective(objective))


def _list_running_markets(session: Session, objective: Objective) -> Iterator[tuple[UUID, date]]:
    """Yield the id and the current date of each market where `objective` runs today."""
    for market in session.scalars(select(Market).where(Market.org_id == objective.org_id)).all():
        today = get_local_date(get_current_time(), market.time_zone)
        is_within_dates = objective.start_date <= today <= objective.end_date
        if is_within_dates and objective.applies_to_market(market.id):
            yield market.id, today


def _notify_reps(
    session: Session, org_id: UUID, market_id: UUID, content: NotificationContent
) -> None:
    rep_ids = select(User.id).where(
        User.org_id == org_id,
        User.status == UserStatus.ACTIVE,
        User.role != Role.EXECUTIVE,
        User.market_ids.contains([market_id]),
    )
    notify_users(session, org_id, session.scalars(rep_ids).all(), content)
