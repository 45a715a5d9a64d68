"""Signed access, refresh and report tokens. Each names a session, which every request checks."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from typing import Literal
from uuid import UUID

from jose import JWTError, jwt

from caskline.core.clock import get_current_time
from caskline.core.errors import UnauthorizedError
from caskline.core.settings import get_settings

TokenKind = Literal["access", "refresh", "report"]

ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 1024
LIFETIMES: dict[TokenKind, timedelta] = {
    "access": timedelta(minutes=15),
    "refresh": timedelta(days=7),
    "report": timedelta(hours=8),
}


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def sign_token(kind: TokenKind, claims: TokenClaims) -> str:
    payload = {
        "aud": kind,
        "sub": str(claims.user_id),
        "sid": str(claims.session_id),
        "jti": secrets.token_urlsafe(16),
        "exp": get_current_time() + LIFETIMES[kind],
    }
    return jwt.encode(payload, get_settings().secret_key.get_secret_value(), ALGORITHM)


@lru_cache(DECODED_TOKEN_CACHE_SIZE)
def decode_token(kind: TokenKind, token: str, secret_key: str) -> tuple[TokenClaims, int]:
    """Check the signature and return the claims and expiry timestamp. A failure is not cached."""
    try:
        options = {"require_aud": True, "verify_exp": False}
        payload = jwt.decode(token, secret_key, [ALGORITHM], audience=kind, options=options)
    except JWTError:
        raise UnauthorizedError(f"The {kind} token is invalid") from None
    claims = TokenClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))
    return claims, payload["exp"]


def verify_token(kind: TokenKind, token: str, *, allow_expired: bool = False) -> TokenClaims:
    claims, expiry = decode_token(kind, token, get_settings().secret_key.get_secret_value())
    if expiry < get_current_time().timestamp() and not allow_expired:
        code = "token_expired" if kind == "access" else "session_expired"
        raise UnauthorizedError(f"The {kind} token has expired", code=code)
    return claims


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
