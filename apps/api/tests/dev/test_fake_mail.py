import smtplib
from email.message import EmailMessage

import httpx
import pytest

from dev.fake_mail import FakeMailServer


@pytest.fixture
def fake_mail():
    with FakeMailServer() as server:
        yield server


def send_mail(server, *, recipient, body):
    message = EmailMessage()
    message["From"] = "roostdesk@example.com"
    message["To"] = recipient
    message.set_content(body)
    with smtplib.SMTP("127.0.0.1", server.smtp_port, local_hostname="localhost") as client:
        client.send_message(message)


def test_messages_route_filters_by_recipient(fake_mail):
    send_mail(fake_mail, recipient="asha@example.com", body="नमस्ते")
    send_mail(fake_mail, recipient="meera@example.com", body="Hello")

    response = httpx.get(f"{fake_mail.url}/messages", params={"recipient": "Asha@example.com"})

    assert [message["body"].strip() for message in response.json()] == ["नमस्ते"]


def test_get_sign_in_code_returns_newest_code(fake_mail):
    send_mail(fake_mail, recipient="asha@example.com", body="Your code is 111111")
    send_mail(fake_mail, recipient="asha@example.com", body="Your code is 022222")

    assert fake_mail.get_sign_in_code("asha@example.com") == "022222"


def test_get_sign_in_code_ignores_other_six_digit_numbers(fake_mail):
    send_mail(fake_mail, recipient="asha@example.com", body="Rs 125000 is overdue")

    with pytest.raises(LookupError):
        fake_mail.get_sign_in_code("asha@example.com")
