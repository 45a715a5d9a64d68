from typing import Annotated

from fastapi import APIRouter, Cookie, Depends, Request, Response
from sqlalchemy.orm import Session

from caskline.auth import service, sessions
from caskline.auth.dependencies import AccessClaims, BearerCredentials, provide_scope
from caskline.auth.models import ClientType
from caskline.auth.schemas import (
    InvitationAcceptance,
    LoginRequest,
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshRequest,
    SignInRead,
    TokensRead,
)
from caskline.auth.tokens import LIFETIMES, verify_token
from caskline.core.database import DatabaseSession
from caskline.core.errors import UnauthorizedError
from caskline.core.settings import get_settings
from caskline.users.models import User
from caskline.users.service import get_profile

REFRESH_COOKIE_NAME = "caskline_refresh"

RefreshCookie = Annotated[str | None, Cookie(alias=REFRESH_COOKIE_NAME, include_in_schema=False)]

router = APIRouter(prefix="/auth", tags=["auth"])


def get_ip_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


def deliver_tokens(tokens: sessions.IssuedTokens, response: Response) -> TokensRead:
    """Put the web client's refresh token in a cookie that scripts cannot read."""
    response.headers["Cache-Control"] = "no-store"
    if tokens.client is ClientType.PHONE:
        return TokensRead.model_validate(tokens)
    response.set_cookie(
        REFRESH_COOKIE_NAME,
        tokens.refresh_token,
        max_age=int(LIFETIMES["refresh"].total_seconds()),
        httponly=True,
        samesite="strict",
        secure=get_settings().web_url.startswith("https://"),
    )
    return TokensRead(access_token=tokens.access_token, refresh_token=None)


def sign_in(session: Session, user: User, client: ClientType, response: Response) -> SignInRead:
    tokens = deliver_tokens(sessions.start_session(session, user, client), response)
    return SignInRead(**dict(tokens), **dict(get_profile(session, user)))


@router.post("/login")
def login(
    body: LoginRequest, request: Request, response: Response, session: DatabaseSession
) -> SignInRead:
    user = service.authenticate_user(session, body, get_ip_address(request))
    return sign_in(session, user, body.client, response)


@router.post("/refresh")
def refresh_tokens(
    body: RefreshRequest, response: Response, session: DatabaseSession, cookie: RefreshCookie = None
) -> TokensRead:
    refresh_token = body.refresh_token or cookie
    if refresh_token is None:
        raise UnauthorizedError("The refresh token is missing", code="session_expired")
    return deliver_tokens(sessions.refresh_session(session, refresh_token, body.user_id), response)


@router.post("/logout", status_code=204)
def logout(
    credentials: BearerCredentials,
    response: Response,
    session: DatabaseSession,
    cookie: RefreshCookie = None,
) -> None:
    """End the session of the access token, even an expired one, or else that of the cookie."""
    if credentials is not None:
        claims = verify_token("access", credentials.credentials, allow_expired=True)
        sessions.end_session(session, claims)
    elif cookie is not None:
        sessions.end_session(session, verify_token("refresh", cookie, allow_expired=True))
    response.delete_cookie(REFRESH_COOKIE_NAME)


@router.post("/heartbeat", status_code=204, dependencies=[Depends(provide_scope)])
def send_heartbeat(claims: AccessClaims, session: DatabaseSession) -> None:
    """Report user input. No other request restarts the idle timeout."""
    sessions.record_user_input(session, claims)


@router.post("/password", status_code=204, dependencies=[Depends(provide_scope)])
def change_password(body: PasswordChange, claims: AccessClaims, session: DatabaseSession) -> None:
    service.change_password(session, claims, body)


@router.post("/password-resets", status_code=204)
def request_password_reset(
    body: PasswordResetRequest, request: Request, session: DatabaseSession
) -> None:
    service.request_password_reset(session, body.email, get_ip_address(request))


@router.post("/password-resets/confirm")
def confirm_password_reset(
    body: PasswordResetConfirmation, response: Response, session: DatabaseSession
) -> SignInRead:
    return sign_in(session, service.reset_password(session, body), body.client, response)


@router.post("/invitations/accept")
def accept_invitation(
    body: InvitationAcceptance, response: Response, session: DatabaseSession
) -> SignInRead:
    return sign_in(session, service.accept_invitation(session, body), body.client, response)
