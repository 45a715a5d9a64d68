from typing import Annotated

import typer
from pydantic import ValidationError

from caskline.auth.passwords import hash_password
from caskline.auth.schemas import NewPassword
from caskline.core.database import begin_transaction
from caskline.core.errors import ConflictError
from caskline.core.schemas import RequestSchema
from caskline.core.scope import Role
from caskline.orgs import service
from caskline.users.schemas import EmailAddress, PersonName
from caskline.users.service import create_user

commands = typer.Typer()


class OrgOptions(RequestSchema):
    name: PersonName
    admin_name: PersonName
    admin_email: EmailAddress
    admin_password: NewPassword


@commands.command()
def create_org(
    name: Annotated[str, typer.Option(prompt="Org name")],
    admin_name: Annotated[str, typer.Option(prompt=True)],
    admin_email: Annotated[str, typer.Option(prompt=True)],
    admin_password: Annotated[
        str,
        typer.Option(
            prompt=True, hide_input=True, confirmation_prompt=True, envvar="CASKLINE_ADMIN_PASSWORD"
        ),
    ],
) -> None:
    """Create an org and its first admin."""
    try:
        options = OrgOptions(
            name=name, admin_name=admin_name, admin_email=admin_email, admin_password=admin_password
        )
        with begin_transaction() as session:
            org = service.create_org(session, options.name)
            create_user(
                session,
                org.id,
                email=options.admin_email,
                name=options.admin_name,
                role=Role.EXECUTIVE,
                is_admin=True,
                password_hash=hash_password(options.admin_password),
            )
    except ValidationError as error:
        problem = error.errors()[0]
        raise typer.BadParameter(f"{problem['loc'][0]}: {problem['msg']}") from None
    except ConflictError as error:
        raise typer.BadParameter(error.message) from None
    typer.echo(f"Created org {org.id}. Sign in as {options.admin_email}.")
