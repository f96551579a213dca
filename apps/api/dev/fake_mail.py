"""An SMTP server that keeps mail in memory and lists it at `GET /messages?recipient=`."""

import asyncio
import re
import socket
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI

from dev.http_server import BackgroundHttpServer
from dev.json_model import JsonModel
from dev.ports import LOOPBACK_HOST

SIGN_IN_CODE_PATTERN = re.compile(r"\bcode\b\D*(\d{6})\b")


class MailMessage(JsonModel):
    recipient: str
    subject: str
    body: str
    sign_in_code: str | None
    received_at: datetime


class FakeMailServer(BackgroundHttpServer):
    def __init__(
        self,
        *,
        smtp_port: int = 0,
        http_port: int = 0,
        on_message: Callable[[MailMessage], None] | None = None,
    ) -> None:
        self._messages: list[MailMessage] = []
        self._on_message = on_message
        self._smtp_listener = socket.create_server((LOOPBACK_HOST, smtp_port))
        self.smtp_port: int = self._smtp_listener.getsockname()[1]

        app = FastAPI(title="Fake mail inbox", lifespan=self._serve_smtp)
        app.add_api_route("/messages", self.list_messages)
        super().__init__(app, port=http_port)

    def list_messages(self, recipient: str | None = None) -> list[MailMessage]:
        """Return the messages for `recipient`, or for everyone, newest first."""
        return [
            message
            for message in reversed(self._messages)
            if recipient is None or message.recipient == recipient.lower()
        ]

    def get_sign_in_code(self, recipient: str) -> str:
        for message in self.list_messages(recipient):
            if message.sign_in_code:
                return message.sign_in_code
        raise LookupError(f"No sign-in code was sent to recipient {recipient}")

    async def handle_DATA(  # noqa: N802 - aiosmtpd looks the hook up by this name.
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        for recipient in envelope.rcpt_tos:
            message = parse_message(envelope.original_content or b"", recipient=recipient)
            self._messages.append(message)
            if self._on_message:
                self._on_message(message)
        return "250 OK"

    @asynccontextmanager
    async def _serve_smtp(self, _app: FastAPI) -> AsyncIterator[None]:
        smtp_server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True),
            sock=self._smtp_listener,
        )
        async with smtp_server:
            yield


def parse_message(content: bytes, *, recipient: str) -> MailMessage:
    mime_message = message_from_bytes(content, policy=policy.default)
    text_part = mime_message.get_body(preferencelist=("plain",))
    body = text_part.get_content() if text_part else ""
    code_match = SIGN_IN_CODE_PATTERN.search(body)
    return MailMessage(
        recipient=recipient.lower(),
        subject=mime_message.get("Subject", ""),
        body=body,
        sign_in_code=code_match[1] if code_match else None,
        received_at=datetime.now(UTC),
    )
