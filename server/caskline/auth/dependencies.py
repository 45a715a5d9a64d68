"""The FastAPI dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from caskline.auth.sessions import load_session_scope
from caskline.auth.tokens import TokenClaims, verify_token
from caskline.core.database import DatabaseSession
from caskline.core.errors import UnauthorizedError
from caskline.core.idempotency import IdempotentRequest
from caskline.core.scope import Scope

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def provide_claims(credentials: BearerCredentials) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError("The Authorization header is missing")
    return verify_token("access", credentials.credentials)


# Verifies only the token's signature. Use it together with CurrentScope, which checks the session.
AccessClaims = Annotated[TokenClaims, Depends(provide_claims)]


def provide_scope(claims: AccessClaims, session: DatabaseSession) -> Scope:
    return load_session_scope(session, claims)


CurrentScope = Annotated[Scope, Depends(provide_scope)]


def provide_optional_scope(
    credentials: BearerCredentials, session: DatabaseSession
) -> Scope | None:
    if credentials is None:
        return None
    return load_session_scope(session, verify_token("access", credentials.credentials))


async def provide_manager_scope(scope: CurrentScope) -> Scope:
    scope.require_manager()
    return scope


async def provide_admin_scope(scope: CurrentScope) -> Scope:
    scope.require_admin()
    return scope


async def provide_idempotent_request(
    request: Request,
    session: DatabaseSession,
    scope: CurrentScope,
    key: Annotated[
        str | None, Header(alias="Idempotency-Key", min_length=1, max_length=200)
    ] = None,
) -> IdempotentRequest:
    return IdempotentRequest(session, scope, key, f"{request.method} {request.url.path}")


OptionalScope = Annotated[Scope | None, Depends(provide_optional_scope)]
ManagerScope = Annotated[Scope, Depends(provide_manager_scope)]
AdminScope = Annotated[Scope, Depends(provide_admin_scope)]
Idempotency = Annotated[IdempotentRequest, Depends(provide_idempotent_request)]
