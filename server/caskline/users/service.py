from collections.abc import Collection
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from caskline.core.clock import get_current_time
from caskline.core.errors import ConflictError
from caskline.core.pagination import Page, PageQuery, fetch_page
from caskline.core.scope import Role, Scope, get_scoped_record
from caskline.orgs.schemas import OrgRead
from caskline.orgs.service import get_org
from caskline.users.models import User, UserStatus
from caskline.users.schemas import ProfileRead, UserRead


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email.lower()))


def get_user(session: Session, scope: Scope, user_id: UUID, *, for_update: bool = False) -> User:
    return get_scoped_record(session, scope, User, user_id, for_update=for_update)


def get_profile(session: Session, user: User) -> ProfileRead:
    return ProfileRead(
        user=UserRead.model_validate(user),
        org=OrgRead.model_validate(get_org(session, user.org_id)),
    )


def create_user(
    session: Session,
    org_id: UUID,
    *,
    email: str,
    name: str,
    role: Role,
    is_admin: bool = False,
    market_ids: Collection[UUID] = (),
    password_hash: str | None = None,
) -> User:
    """Create an active user, or an invited one if there is no `password_hash`."""
    if find_user_by_email(session, email):
        raise ConflictError(
            f"A user with the e-mail address {email} exists",
            code="duplicate_email",
            fields={"email": "duplicate_email"},
        )
    user = User(
        org_id=org_id,
        email=email.lower(),
        name=name,
        role=role,
        is_admin=is_admin,
        market_ids=list(market_ids),
        password_hash=password_hash,
        status=UserStatus.ACTIVE if password_hash else UserStatus.INVITED,
        last_active_at=get_current_time() if password_hash else None,
    )
    session.add(user)
    session.flush()
    return user


def list_users(session: Session, scope: Scope, page_query: PageQuery) -> Page[UserRead]:
    query = select(User).where(User.org_id == scope.org_id)
    return fetch_page(session, query, page_query, UserRead, order_by=[User.name, User.id])


def list_market_user_ids(
    session: Session, org_id: UUID, market_ids: Collection[UUID]
) -> list[UUID]:
    """Return the active users who see any of `market_ids`. Empty means every market."""
    query = select(User.id).where(User.org_id == org_id, User.status == UserStatus.ACTIVE)
    if market_ids:
        query = query.where(
            or_(
                User.is_admin,
                User.role == Role.EXECUTIVE,
                User.market_ids.overlap(list(market_ids)),
            )
        )
    return list(session.scalars(query))


def lock_active_admins(session: Session, org_id: UUID) -> list[User]:
    """Lock the org's active admins, so that concurrent changes cannot remove all of them."""
    return list(
        session.scalars(
            select(User)
            .where(User.org_id == org_id, User.is_admin, User.status == UserStatus.ACTIVE)
            .order_by(User.id)
            .with_for_update(key_share=True)
        )
    )


def require_other_active_admin(session: Session, user: User) -> None:
    """Call before suspending or demoting `user`."""
    if lock_active_admins(session, user.org_id) == [user]:
        raise ConflictError(
            "The last active admin cannot be suspended or demoted", code="last_admin"
        )
