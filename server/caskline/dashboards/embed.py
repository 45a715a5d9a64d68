"""The dashboard page's credentials: a single-use code that buys a token for reports only."""

import secrets
from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from sqlalchemy import delete
from sqlalchemy.orm import Session

from caskline.auth.dependencies import BearerCredentials
from caskline.auth.models import AuthSession
from caskline.auth.sessions import load_session_scope
from caskline.auth.tokens import TokenClaims, hash_token, sign_token, verify_token
from caskline.core.clock import get_current_time
from caskline.core.database import DatabaseSession
from caskline.core.errors import UnauthorizedError
from caskline.core.scope import Scope
from caskline.core.settings import get_settings
from caskline.dashboards.models import EmbedCode
from caskline.dashboards.page import PAGE_PATH
from caskline.dashboards.schemas import DashboardEmbed, ReportToken
from caskline.orgs.service import get_org

CODE_LIFETIME = timedelta(seconds=60)


def create_embed(session: Session, scope: Scope, claims: TokenClaims) -> DashboardEmbed:
    """Return the page's URL. The code is in its fragment, which no server or proxy logs."""
    now = get_current_time()
    session.execute(
        delete(EmbedCode).where(
            EmbedCode.session_id == claims.session_id, EmbedCode.expires_at < now
        )
    )
    code = secrets.token_urlsafe(32)
    session.add(
        EmbedCode(
            code_hash=hash_token(code),
            org_id=scope.org_id,
            session_id=claims.session_id,
            expires_at=now + CODE_LIFETIME,
        )
    )
    path = f"{PAGE_PATH}#code={code}"
    return DashboardEmbed(
        url=get_settings().api_url.rstrip("/") + path,
        path=path,
        expires_in_seconds=int(CODE_LIFETIME.total_seconds()),
    )


def redeem_code(session: Session, code: str) -> ReportToken:
    session_id = session.scalar(
        delete(EmbedCode)
        .where(EmbedCode.code_hash == hash_token(code), EmbedCode.expires_at > get_current_time())
        .returning(EmbedCode.session_id)
    )
    if session_id is None:
        raise UnauthorizedError("The embed code is unknown, used or expired", code="invalid_code")
    claims = TokenClaims(session.get_one(AuthSession, session_id).user_id, session_id)
    org = get_org(session, load_session_scope(session, claims).org_id)
    return ReportToken(report_token=sign_token("report", claims), currency=org.currency)


def provide_report_scope(credentials: BearerCredentials, session: DatabaseSession) -> Scope:
    """Accept the page's report token or the app's access token."""
    if credentials is None:
        raise UnauthorizedError("The Authorization header is missing")
    try:
        claims = verify_token("report", credentials.credentials)
    except UnauthorizedError:
        claims = verify_token("access", credentials.credentials)
    return load_session_scope(session, claims)


ReportScope = Annotated[Scope, Depends(provide_report_scope)]
