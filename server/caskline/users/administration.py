"""What an admin changes about users."""

from uuid import UUID

from sqlalchemy.orm import Session

from caskline.accounts.service import assign_unowned_accounts, transfer_ownership
from caskline.auth.service import send_invitation
from caskline.auth.suspension import reactivate_user, suspend_user
from caskline.core.errors import ConflictError
from caskline.core.events import EventType, publish_event
from caskline.core.scope import Scope
from caskline.notifications.models import NotificationType, SubjectType
from caskline.notifications.service import NotificationContent, notify_users
from caskline.orgs.service import get_market, require_markets
from caskline.users.models import User, UserStatus
from caskline.users.schemas import UserInvitation, UserUpdate
from caskline.users.service import (
    create_user,
    get_user,
    lock_active_admins,
    require_other_active_admin,
)


def invite_user(session: Session, scope: Scope, invitation: UserInvitation) -> User:
    require_markets(session, scope, invitation.market_ids)
    user = create_user(session, scope.org_id, **invitation.model_dump(exclude={"language"}))
    user.language = invitation.language
    send_invitation(session, user)
    return user


def resend_invitation(session: Session, scope: Scope, user_id: UUID) -> None:
    user = get_user(session, scope, user_id)
    if user.status is not UserStatus.INVITED:
        raise ConflictError(f"User {user_id} is {user.status}, not invited", code="not_invited")
    send_invitation(session, user)


def update_user(session: Session, scope: Scope, user_id: UUID, body: UserUpdate) -> None:
    # Locked before the user, so that two admins who demote each other lock in the same order.
    lock_active_admins(session, scope.org_id)
    user = get_user(session, scope, user_id, for_update=True)
    require_markets(session, scope, body.market_ids or [])
    if body.is_admin is False:
        require_other_active_admin(session, user)

    changes = body.get_changes()
    status = changes.pop("status", None)
    for name, value in changes.items():
        setattr(user, name, value)
    if status == UserStatus.SUSPENDED:
        suspend_user(session, user)
    elif status == UserStatus.ACTIVE and user.status is UserStatus.SUSPENDED:
        reactivate_user(user)
        if user.password_hash is None:
            send_invitation(session, user)
    publish_event(session, EventType.ACCESS_CHANGED, scope.org_id, user_id=user.id)


def transfer_accounts(session: Session, scope: Scope, from_user_id: UUID, to_user_id: UUID) -> None:
    """Move every account of one user to another. A rep also gets the markets of those accounts."""
    previous_owner = get_user(session, scope, from_user_id)
    new_owner = lock_new_owner(session, scope, to_user_id)
    if market_ids := transfer_ownership(session, from_user_id, to_user_id):
        grant_markets(session, new_owner, market_ids)
        notify_users(session, scope.org_id, [to_user_id], describe_transfer(previous_owner))


def assign_accounts(session: Session, scope: Scope, market_id: UUID, to_user_id: UUID) -> None:
    """Give a user the market's accounts that have no owner. A rep also gets the market."""
    market = get_market(session, scope, market_id)
    new_owner = lock_new_owner(session, scope, to_user_id)
    if assign_unowned_accounts(session, market_id, to_user_id):
        grant_markets(session, new_owner, {market_id})
        notify_users(session, scope.org_id, [to_user_id], describe_assignment(market.name))


def lock_new_owner(session: Session, scope: Scope, user_id: UUID) -> User:
    user = get_user(session, scope, user_id, for_update=True)
    if user.status is UserStatus.SUSPENDED:
        raise ConflictError(
            f"User {user_id} is suspended",
            code="owner_suspended",
            fields={"toUserId": "owner_suspended"},
        )
    return user


def grant_markets(session: Session, user: User, market_ids: set[UUID]) -> None:
    user_scope = user.build_scope()
    hidden_ids = [market_id for market_id in market_ids if not user_scope.can_see_market(market_id)]
    if hidden_ids:
        user.market_ids = [*user.market_ids, *sorted(hidden_ids)]
        publish_event(session, EventType.ACCESS_CHANGED, user.org_id, user_id=user.id)


def describe_transfer(previous_owner: User) -> NotificationContent:
    return NotificationContent(
        type=NotificationType.SYSTEM,
        code="accounts_reassigned",
        params={"userName": previous_owner.name},
        title="You have new accounts",
        body=f"The accounts of {previous_owner.name} are now yours.",
        subject_type=SubjectType.ACCOUNT,
    )


def describe_assignment(market_name: str) -> NotificationContent:
    return NotificationContent(
        type=NotificationType.SYSTEM,
        code="accounts_assigned",
        params={"marketName": market_name},
        title="You have new accounts",
        body=f"The accounts in {market_name} that had no rep are now yours.",
        subject_type=SubjectType.ACCOUNT,
    )
