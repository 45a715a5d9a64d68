"""The lifecycle of a session: start, check, refresh, idle timeout and revocation."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, delete, select, update
from sqlalchemy.orm import Session

from caskline.auth.models import AuthSession, ClientType, RefreshToken
from caskline.auth.tokens import LIFETIMES, TokenClaims, hash_token, sign_token, verify_token
from caskline.core.clock import get_current_time
from caskline.core.errors import UnauthorizedError
from caskline.core.events import EventType, publish_event
from caskline.core.scope import Scope
from caskline.orgs.models import Org
from caskline.users.models import User, UserStatus

# The app reports input at most once a minute, so the server's record can be that much older.
HEARTBEAT_INTERVAL = timedelta(minutes=1)

# Built once, because every request runs it.
SELECT_SESSION_STATE = (
    select(
        User.status,
        User.org_id,
        User.role,
        User.is_admin,
        User.market_ids,
        Org.session_timeout_min,
        AuthSession.last_input_at,
    )
    .join(Org, Org.id == User.org_id)
    .outerjoin(
        AuthSession, and_(AuthSession.user_id == User.id, AuthSession.id == bindparam("session_id"))
    )
    .where(User.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class IssuedTokens:
    access_token: str
    refresh_token: str
    client: ClientType


def start_session(session: Session, user: User, client: ClientType) -> IssuedTokens:
    user.last_active_at = get_current_time()
    auth_session = AuthSession(
        org_id=user.org_id, user_id=user.id, client=client, last_input_at=user.last_active_at
    )
    session.add(auth_session)
    session.flush()
    return issue_tokens(session, auth_session, generation=0)


def issue_tokens(session: Session, auth_session: AuthSession, generation: int) -> IssuedTokens:
    claims = TokenClaims(user_id=auth_session.user_id, session_id=auth_session.id)
    refresh_token = sign_token("refresh", claims)
    session.add(
        RefreshToken(
            token_hash=hash_token(refresh_token),
            org_id=auth_session.org_id,
            session_id=auth_session.id,
            generation=generation,
        )
    )
    return IssuedTokens(sign_token("access", claims), refresh_token, auth_session.client)


def load_session_scope(session: Session, claims: TokenClaims) -> Scope:
    """Return the user's current scope, or raise UnauthorizedError if the session has ended."""
    parameters = {"user_id": claims.user_id, "session_id": claims.session_id}
    row = session.connection().execute(SELECT_SESSION_STATE, parameters).one_or_none()
    if row is not None and row.status is UserStatus.SUSPENDED:
        raise UnauthorizedError("The user is suspended", code="suspended")
    if row is None or row.last_input_at is None:
        raise UnauthorizedError("The session was revoked", code="session_revoked")
    timeout_min = row.session_timeout_min
    if get_current_time() - row.last_input_at > timedelta(minutes=timeout_min) + HEARTBEAT_INTERVAL:
        raise UnauthorizedError(
            f"The session was idle for more than {timeout_min} minutes", code="session_expired"
        )
    return Scope(row.org_id, claims.user_id, row.role, row.is_admin, frozenset(row.market_ids))


def refresh_session(session: Session, refresh_token: str, expected_user_id: UUID) -> IssuedTokens:
    """Rotate the tokens. A refresh token stays valid until its successor is used."""
    claims = verify_token("refresh", refresh_token)
    if claims.user_id != expected_user_id:
        raise UnauthorizedError("The refresh token belongs to another user", code="user_mismatch")
    auth_session = session.get(AuthSession, claims.session_id, with_for_update=True)
    load_session_scope(session, claims)
    stored_token = session.get(RefreshToken, hash_token(refresh_token))
    if auth_session is None or stored_token is None:
        raise UnauthorizedError("The refresh token was superseded", code="session_revoked")
    session.execute(
        delete(RefreshToken).where(
            RefreshToken.session_id == auth_session.id,
            RefreshToken.generation < stored_token.generation,
        )
    )
    return issue_tokens(session, auth_session, stored_token.generation + 1)


def record_user_input(session: Session, claims: TokenClaims) -> None:
    """Restart the idle timeout and the inactivity count of a session that is still valid."""
    now = get_current_time()
    session.execute(update(User).where(User.id == claims.user_id).values(last_active_at=now))
    session.execute(
        update(AuthSession).where(AuthSession.id == claims.session_id).values(last_input_at=now)
    )


def revoke_sessions(session: Session, user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """End the user's sessions that match `conditions`, and close their WebSockets."""
    org_ids = session.scalars(
        delete(AuthSession)
        .where(AuthSession.user_id == user_id, *conditions)
        .returning(AuthSession.org_id)
    )
    for org_id in set(org_ids):
        publish_event(session, EventType.ACCESS_CHANGED, org_id, user_id=user_id)


def end_session(session: Session, claims: TokenClaims) -> None:
    revoke_sessions(session, claims.user_id, AuthSession.id == claims.session_id)


def delete_expired_sessions(session: Session, org_id: UUID) -> None:
    session.execute(
        delete(AuthSession).where(
            AuthSession.org_id == org_id,
            AuthSession.last_input_at < get_current_time() - LIFETIMES["refresh"],
        )
    )
