"""Outgoing e-mail over SMTP. Only the worker sends it."""

import asyncio

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.connection import Connection
from pydantic import NameEmail

from caskline.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20


def build_connection_config() -> ConnectionConfig:
    settings = get_settings()
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Caskline",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )


async def check_mail_server() -> None:
    """Connect and log in without sending a message."""
    async with Connection(build_connection_config()):
        pass


def send_mail(recipient: str, subject: str, text: str) -> None:
    message = MessageSchema(
        recipients=[NameEmail("", recipient)], subject=subject, body=text, subtype=MessageType.plain
    )
    asyncio.run(FastMail(build_connection_config()).send_message(message))
