from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from caskline.auth.dependencies import AdminScope, CurrentScope, Idempotency
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page, PageQuery
from caskline.users import administration, service
from caskline.users.schemas import (
    AccountTransfer,
    ProfileRead,
    ProfileUpdate,
    UserInvitation,
    UserRead,
    UserUpdate,
)

router = APIRouter(tags=["users"])


@router.get("/me")
def get_me(session: DatabaseSession, scope: CurrentScope) -> ProfileRead:
    return service.get_profile(session, service.get_user(session, scope, scope.user_id))


@router.patch("/me")
def update_me(
    body: ProfileUpdate, session: DatabaseSession, scope: CurrentScope, idempotency: Idempotency
) -> UserRead:
    user = service.get_user(session, scope, scope.user_id)
    idempotency.apply_once(lambda: body.apply_to(user))
    return UserRead.model_validate(user)


@router.get("/users")
def list_users(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, scope: CurrentScope
) -> Page[UserRead]:
    return service.list_users(session, scope, query)


@router.post("/users", status_code=201)
def invite_user(
    body: UserInvitation, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> UserRead:
    user_id = idempotency.create_once(lambda: administration.invite_user(session, scope, body))
    return UserRead.model_validate(service.get_user(session, scope, user_id))


@router.patch("/users/{user_id}")
def update_user(
    user_id: UUID,
    body: UserUpdate,
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> UserRead:
    idempotency.apply_once(lambda: administration.update_user(session, scope, user_id, body))
    return UserRead.model_validate(service.get_user(session, scope, user_id))


@router.post("/users/{user_id}/invitations", status_code=204)
def resend_invitation(
    user_id: UUID, session: DatabaseSession, scope: AdminScope, idempotency: Idempotency
) -> None:
    idempotency.apply_once(lambda: administration.resend_invitation(session, scope, user_id))


@router.post("/users/{user_id}/account-transfers", status_code=204)
def transfer_accounts(
    user_id: UUID,
    body: AccountTransfer,
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> None:
    idempotency.apply_once(
        lambda: administration.transfer_accounts(session, scope, user_id, body.to_user_id)
    )


@router.post("/markets/{market_id}/account-assignments", status_code=204)
def assign_accounts(
    market_id: UUID,
    body: AccountTransfer,
    session: DatabaseSession,
    scope: AdminScope,
    idempotency: Idempotency,
) -> None:
    idempotency.apply_once(
        lambda: administration.assign_accounts(session, scope, market_id, body.to_user_id)
    )
