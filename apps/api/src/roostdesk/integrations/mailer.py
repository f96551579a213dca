import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid

from roostdesk.core.clock import get_now
from roostdesk.core.errors import MailUnavailableError
from roostdesk.core.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10


class Mailer:
    """Sends plain-text mail over SMTP, on one connection per message."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        """Block until the SMTP server accepts the message, or raise MailUnavailableError."""
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.mail_from
        message["To"] = recipient
        # A subject may quote user text, and a header cannot contain a line break.
        message["Subject"] = " ".join(subject.split())
        message["Date"] = format_datetime(get_now())
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)

        try:
            with self._open_connection() as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if settings.smtp_username and settings.smtp_password:
                    password = settings.smtp_password.get_secret_value()
                    connection.login(settings.smtp_username, password)
                connection.send_message(message)
        except OSError as error:
            logger.error("SMTP delivery via smtp_host=%s failed: %r", settings.smtp_host, error)
            raise MailUnavailableError from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
