"""The mailer against local SMTP servers that require encryption and a login."""

import ssl
import subprocess
from contextlib import ExitStack

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from dev.ports import LOOPBACK_HOST, find_free_port
from roostdesk.core.errors import MailUnavailableError
from roostdesk.integrations.mailer import Mailer

USERNAME = "roostdesk"
PASSWORD = "smtp-password"
RECIPIENT = "asha@example.com"
START_TIMEOUT_SECONDS = 60


class LoginRequiredHandler:
    def __init__(self):
        self.recipients = []
        self.login_count = 0

    def authenticate_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.login_count += 1
        is_valid = credentials == (USERNAME.encode(), PASSWORD.encode())
        return AuthResult(success=is_valid, handled=False)

    async def handle_DATA(self, _server, session, envelope):  # noqa: N802 - named by aiosmtpd.
        if not session.authenticated:
            return "530 Authentication required"
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    """Holds a self-signed certificate.pem for LOOPBACK_HOST, and its key.pem."""
    directory = tmp_path_factory.mktemp("certificate")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
        f" -subj /CN=smtp -addext subjectAltName=IP:{LOOPBACK_HOST}"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture
def handler():
    return LoginRequiredHandler()


@pytest.fixture
def start_smtp_server(certificate_directory, handler, monkeypatch):
    """Return a function that starts a server with a trusted certificate and returns its port."""
    certificate_path = certificate_directory / "certificate.pem"
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_directory / "key.pem")

    def start_server(security):
        controller = Controller(
            handler,
            hostname=LOOPBACK_HOST,
            port=find_free_port(),
            ready_timeout=START_TIMEOUT_SECONDS,
            ssl_context=context if security == "tls" else None,
            tls_context=context if security == "starttls" else None,
            authenticator=handler.authenticate_login,
            # aiosmtpd counts only STARTTLS as encryption.
            auth_require_tls=security == "starttls",
        )
        controller.start()
        stack.callback(controller.stop)
        return controller.port

    with ExitStack() as stack:
        yield start_server


def send_mail(settings, *, port, security, password=PASSWORD):
    overrides = {
        "smtp_port": port,
        "smtp_security": security,
        "smtp_username": USERNAME,
        "smtp_password": SecretStr(password),
    }
    mailer = Mailer(settings.model_copy(update=overrides))
    mailer.send_mail(recipient=RECIPIENT, subject="Test", body="Test")


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_is_delivered_after_an_encrypted_login(settings, start_smtp_server, handler, security):
    send_mail(settings, port=start_smtp_server(security), security=security)

    assert handler.recipients == [RECIPIENT]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_wrong_password_makes_mail_unavailable(settings, start_smtp_server, security):
    port = start_smtp_server(security)

    with pytest.raises(MailUnavailableError):
        send_mail(settings, port=port, security=security, password="wrong-password")


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_server_with_an_untrusted_certificate_receives_no_login(
    settings, start_smtp_server, handler, monkeypatch, security
):
    port = start_smtp_server(security)
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailUnavailableError):
        send_mail(settings, port=port, security=security)

    assert handler.login_count == 0


def test_server_without_starttls_receives_no_login(settings, start_smtp_server, handler):
    port = start_smtp_server("none")

    with pytest.raises(MailUnavailableError):
        send_mail(settings, port=port, security="starttls")

    assert handler.login_count == 0
