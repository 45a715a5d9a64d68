"""Mail over TLS with a login, against a local SMTP server and a throwaway certificate authority."""

import ssl
from collections.abc import Iterator
from pathlib import Path

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult, LoginPassword
from fastapi_mail.errors import ConnectionErrors
from pydantic import SecretStr

from caskline.core.mail import send_mail
from caskline.core.settings import get_settings
from caskline_dev.mail_server import MailRecorder
from tests.support.network import find_free_port

CREDENTIALS = LoginPassword(b"caskline", b"smtp password")

# aiosmtpd counts only STARTTLS as encryption, and warns about a login over implicit TLS.
pytestmark = pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS")


def authenticate_client(*arguments: object) -> AuthResult:
    return AuthResult(success=arguments[-1] == CREDENTIALS, handled=False)


@pytest.fixture(params=["starttls", "tls"])
def mail_directory(
    request: pytest.FixtureRequest, tmp_path: Path, monkeypatch: pytest.MonkeyPatch
) -> Iterator[Path]:
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    is_starttls = request.param == "starttls"
    controller = Controller(
        MailRecorder(tmp_path / "mail"),
        hostname="127.0.0.1",
        port=find_free_port(),
        tls_context=context if is_starttls else None,
        ssl_context=None if is_starttls else context,
        authenticator=authenticate_client,
        auth_required=True,
        auth_require_tls=is_starttls,
    )
    settings = get_settings()
    monkeypatch.setattr(settings, "smtp_port", controller.port)
    monkeypatch.setattr(settings, "smtp_security", request.param)
    monkeypatch.setattr(settings, "smtp_username", CREDENTIALS.login.decode())
    monkeypatch.setattr(settings, "smtp_password", SecretStr(CREDENTIALS.password.decode()))
    controller.start()
    yield tmp_path / "mail"
    controller.stop()


def test_mail_is_delivered_after_a_login(mail_directory: Path) -> None:
    send_mail("dana@example.com", "Subject", "Text")

    assert len(list(mail_directory.iterdir())) == 1


@pytest.mark.usefixtures("mail_directory")
def test_wrong_password_is_an_error(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(get_settings(), "smtp_password", SecretStr("wrong"))

    with pytest.raises(ConnectionErrors, match="535"):
        send_mail("dana@example.com", "Subject", "Text")


@pytest.mark.usefixtures("mail_directory")
def test_untrusted_certificate_is_an_error(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ConnectionErrors, match="CERTIFICATE_VERIFY_FAILED"):
        send_mail("dana@example.com", "Subject", "Text")
