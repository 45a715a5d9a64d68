"""Everything that checks or sets a password."""

from sqlalchemy.orm import Session

from caskline.auth import rate_limits
from caskline.auth.links import redeem_link, revoke_links
from caskline.auth.models import AuthSession, LinkPurpose
from caskline.auth.outbox import request_link
from caskline.auth.passwords import hash_password, verify_password
from caskline.auth.schemas import (
    InvitationAcceptance,
    LoginRequest,
    PasswordChange,
    PasswordResetConfirmation,
)
from caskline.auth.sessions import revoke_sessions
from caskline.auth.tokens import TokenClaims
from caskline.core.errors import ForbiddenError, InvalidInputError, UnauthorizedError
from caskline.users.models import User, UserStatus
from caskline.users.service import find_user_by_email


def reject_suspended_user(user: User) -> None:
    if user.status is UserStatus.SUSPENDED:
        raise ForbiddenError("Account suspended, contact your admin", code="suspended")


def authenticate_user(session: Session, credentials: LoginRequest, ip_address: str) -> User:
    rate_limits.PASSWORD_ATTEMPTS_PER_IP.consume(session, ip_address)
    rate_limits.PASSWORD_ATTEMPTS_PER_EMAIL.consume(session, credentials.email)
    user = find_user_by_email(session, credentials.email)
    is_valid = verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise UnauthorizedError("Wrong e-mail or password", code="invalid_credentials")
    reject_suspended_user(user)
    rate_limits.PASSWORD_ATTEMPTS_PER_IP.refund(session, ip_address)
    rate_limits.PASSWORD_ATTEMPTS_PER_EMAIL.reset(session, credentials.email)
    return user


def change_password(session: Session, claims: TokenClaims, change: PasswordChange) -> None:
    """Set the new password and end the user's other sessions."""
    user = session.get_one(User, claims.user_id)
    rate_limits.PASSWORD_ATTEMPTS_PER_EMAIL.consume(session, user.email)
    if not verify_password(change.current_password, user.password_hash):
        raise InvalidInputError(
            "currentPassword is wrong",
            code="wrong_password",
            fields={"currentPassword": "wrong_password"},
        )
    set_password(session, user, change.new_password)
    revoke_links(session, user.id)
    revoke_sessions(session, user.id, AuthSession.id != claims.session_id)


def set_password(session: Session, user: User, password: str) -> None:
    user.password_hash = hash_password(password)
    rate_limits.PASSWORD_ATTEMPTS_PER_EMAIL.reset(session, user.email)


def send_invitation(session: Session, user: User) -> None:
    """E-mail an invited user a new link after the transaction commits."""
    revoke_links(session, user.id)
    request_link(session, user.email)


def accept_invitation(session: Session, acceptance: InvitationAcceptance) -> User:
    user = redeem_link(session, acceptance.token, LinkPurpose.INVITATION)
    reject_suspended_user(user)
    set_password(session, user, acceptance.password)
    user.name = acceptance.name or user.name
    user.status = UserStatus.ACTIVE
    return user


def request_password_reset(session: Session, email: str, ip_address: str) -> None:
    """The worker looks the user up, so the response is the same for every address."""
    rate_limits.RESET_REQUESTS_PER_IP.consume(session, ip_address)
    rate_limits.RESET_REQUESTS_PER_EMAIL.consume(session, email)
    request_link(session, email)


def reset_password(session: Session, confirmation: PasswordResetConfirmation) -> User:
    user = redeem_link(session, confirmation.token, LinkPurpose.PASSWORD_RESET)
    reject_suspended_user(user)
    set_password(session, user, confirmation.password)
    revoke_sessions(session, user.id)
    return user
