"""Single-use, expiring links for invitations and password resets."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from caskline.auth.models import LinkPurpose, LinkToken
from caskline.auth.tokens import hash_token
from caskline.core.clock import get_current_time
from caskline.core.errors import InvalidInputError
from caskline.core.settings import get_settings
from caskline.users.models import User

LINK_LIFETIMES = {
    LinkPurpose.INVITATION: timedelta(days=7),
    LinkPurpose.PASSWORD_RESET: timedelta(hours=1),
}
LINK_PATHS = {
    LinkPurpose.INVITATION: "invitation",
    LinkPurpose.PASSWORD_RESET: "reset-password",
}


def create_link(session: Session, user: User, purpose: LinkPurpose) -> str:
    """Return a URL with the token in its fragment, which browsers do not send to servers."""
    token = secrets.token_urlsafe(32)
    session.add(
        LinkToken(
            token_hash=hash_token(token),
            org_id=user.org_id,
            user_id=user.id,
            purpose=purpose,
            expires_at=get_current_time() + LINK_LIFETIMES[purpose],
        )
    )
    return f"{get_settings().web_url.rstrip('/')}/{LINK_PATHS[purpose]}#token={token}"


def redeem_link(session: Session, token: str, purpose: LinkPurpose) -> User:
    """Return the link's user and invalidate all of that user's links."""
    user_id = session.scalar(
        delete(LinkToken)
        .where(
            LinkToken.token_hash == hash_token(token),
            LinkToken.purpose == purpose,
            LinkToken.expires_at > get_current_time(),
        )
        .returning(LinkToken.user_id)
    )
    if user_id is None:
        raise InvalidInputError("The link is invalid, used or expired", code="invalid_link")
    revoke_links(session, user_id)
    return session.get_one(User, user_id)


def revoke_links(session: Session, user_id: UUID) -> None:
    session.execute(delete(LinkToken).where(LinkToken.user_id == user_id))


def delete_expired_links(session: Session, org_id: UUID) -> None:
    session.execute(
        delete(LinkToken).where(
            LinkToken.org_id == org_id, LinkToken.expires_at < get_current_time()
        )
    )
