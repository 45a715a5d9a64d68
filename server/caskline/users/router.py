from typing import Annotated

from fastapi import APIRouter, Query

from caskline.auth.dependencies import CurrentScope, Idempotency
from caskline.core.database import DatabaseSession
from caskline.core.pagination import Page, PageQuery
from caskline.users import service
from caskline.users.schemas import ProfileRead, ProfileUpdate, UserRead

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
