from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from caskline.auth.models import ClientType
from caskline.core.schemas import RequestSchema, ResponseSchema
from caskline.users.schemas import PersonName, ProfileRead

MIN_PASSWORD_LENGTH = 8

Password = Annotated[str, StringConstraints(strip_whitespace=False, min_length=1, max_length=200)]
NewPassword = Annotated[
    str, StringConstraints(strip_whitespace=False, min_length=MIN_PASSWORD_LENGTH, max_length=200)
]
EnteredEmail = Annotated[str, StringConstraints(to_lower=True, min_length=1, max_length=320)]
Token = Annotated[str, Field(min_length=1, max_length=2000)]


class LoginRequest(RequestSchema):
    email: EnteredEmail
    password: Password
    client: ClientType = ClientType.PHONE


class RefreshRequest(RequestSchema):
    user_id: UUID
    refresh_token: Token | None = Field(default=None, description="The web client sends a cookie.")


class PasswordChange(RequestSchema):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(RequestSchema):
    email: EnteredEmail


class PasswordResetConfirmation(RequestSchema):
    token: Token
    password: NewPassword
    client: ClientType = ClientType.PHONE


class InvitationAcceptance(PasswordResetConfirmation):
    name: PersonName | None = None


class TokensRead(ResponseSchema):
    access_token: str
    refresh_token: str | None = Field(description="Null for the web client, which gets a cookie.")


class SignInRead(TokensRead, ProfileRead):
    pass
