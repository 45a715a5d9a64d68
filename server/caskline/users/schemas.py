from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from caskline.core.schemas import PatchSchema, ResponseSchema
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
