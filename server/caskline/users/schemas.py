from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from caskline.core.schemas import IdList, PatchSchema, RequestSchema, ResponseSchema
from caskline.core.scope import Role
from caskline.orgs.schemas import OrgRead
from caskline.users.models import Language, UserStatus

PersonName = Annotated[str, Field(min_length=1, max_length=120)]
EmailAddress = Annotated[EmailStr, AfterValidator(lambda address: address.lower())]


class UserRead(ResponseSchema):
    id: UUID
    org_id: UUID
    email: str
    name: str
    role: Role
    is_admin: bool
    market_ids: list[UUID]
    status: UserStatus
    language: Language
    last_active_at: datetime | None


class ProfileRead(ResponseSchema):
    user: UserRead
    org: OrgRead


class ProfileUpdate(PatchSchema):
    name: PersonName | None = None
    language: Language | None = None


class UserInvitation(RequestSchema):
    email: EmailAddress
    name: PersonName
    role: Role
    is_admin: bool = False
    market_ids: IdList = Field(default_factory=list)
    language: Language = Field(default=Language.ENGLISH, description="The invitation's language.")


class UserUpdate(PatchSchema):
    name: PersonName | None = None
    role: Role | None = None
    is_admin: bool | None = None
    market_ids: IdList | None = None
    status: Literal[UserStatus.ACTIVE, UserStatus.SUSPENDED] | None = Field(
        default=None, description="Reactivating a user who has no password invites them again."
    )


class AccountTransfer(RequestSchema):
    to_user_id: UUID
