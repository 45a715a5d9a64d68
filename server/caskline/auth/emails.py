"""The text of invitation and password-reset e-mails, by language."""

from dataclasses import dataclass

from caskline.auth.models import LinkPurpose
from caskline.users.models import Language


@dataclass(frozen=True)
class EmailTemplate:
    """`text` is a format string with the fields `user_name`, `org_name` and `link`."""

    subject: str
    text: str


EMAIL_TEMPLATES = {
    (LinkPurpose.INVITATION, Language.ENGLISH): EmailTemplate(
        "Your invitation to Caskline",
        "Hi {user_name},\n\n"
        "{org_name} has invited you to Caskline. Choose a password to get started:\n\n"
        "{link}\n\n"
        "The link works once and expires in 7 days.\n",
    ),
    (LinkPurpose.INVITATION, Language.SPANISH): EmailTemplate(
        "Tu invitación a Caskline",
        "Hola, {user_name}:\n\n"
        "{org_name} te ha invitado a Caskline. Elige una contraseña para empezar:\n\n"
        "{link}\n\n"
        "El enlace funciona una sola vez y caduca en 7 días.\n",
    ),
    (LinkPurpose.PASSWORD_RESET, Language.ENGLISH): EmailTemplate(
        "Reset your Caskline password",
        "Hi {user_name},\n\n"
        "Choose a new password for your {org_name} account:\n\n"
        "{link}\n\n"
        "The link works once and expires in 1 hour. "
        "If you didn't ask for it, you can ignore this e-mail.\n",
    ),
    (LinkPurpose.PASSWORD_RESET, Language.SPANISH): EmailTemplate(
        "Restablece tu contraseña de Caskline",
        "Hola, {user_name}:\n\n"
        "Elige una nueva contraseña para tu cuenta de {org_name}:\n\n"
        "{link}\n\n"
        "El enlace funciona una sola vez y caduca en 1 hora. "
        "Si no lo solicitaste, puedes ignorar este correo.\n",
    ),
}
