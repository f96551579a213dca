import pytest

from dev.config import DevSecrets
from roostdesk.core.settings import Settings, load_settings

SECRETS = DevSecrets()
ENVIRONMENT = {
    "DATABASE_URL": "postgresql://postgres@127.0.0.1/roostdesk",
    "JWT_SECRET": SECRETS.jwt_secret,
    "SMTP_HOST": "127.0.0.1",
    "SMTP_USERNAME": "roostdesk",
    "SMTP_PASSWORD": "smtp-password",
    "MAIL_FROM": "Roostdesk <no-reply@example.com>",
    "MARKETPLACE_URL": "http://127.0.0.1:8100/partners",
    "MARKETPLACE_SECRET": SECRETS.marketplace_secret,
    "PHOTO_DIRECTORY": "photos",
}


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_smtp_defaults_to_starttls_on_port_587():
    settings = load_settings(Settings)

    assert (settings.smtp_security, settings.smtp_port) == ("starttls", 587)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "postgresql+psycopg://postgres@127.0.0.1/roostdesk"),
        ("JWT_SECRET", "a" * 31),
        ("SMTP_PORT", "65536"),
        ("SMTP_USERNAME", ""),
        ("SMTP_PASSWORD", ""),
        ("MAIL_FROM", "Roostdesk"),
        ("MAIL_FROM", "Roostdesk, Pune <no-reply@example.com>"),
        ("MARKETPLACE_URL", "https://"),
        ("MARKETPLACE_SECRET", "whsec_"),
        ("MARKETPLACE_SECRET", "whsec_c2hvcnQ="),
        ("MARKETPLACE_SECRET", "whsec_" + "a" * 41),
        ("MARKETPLACE_SECRET", "not-base64-" * 6),
    ],
)
def test_invalid_value_exits_and_names_its_variable(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)


@pytest.mark.parametrize("name", ["DATABASE_URL", "JWT_SECRET", "MARKETPLACE_SECRET"])
def test_exit_message_omits_the_invalid_secret(monkeypatch, name):
    monkeypatch.setenv(name, "short-secret")

    with pytest.raises(SystemExit) as exit_info:
        load_settings(Settings)

    assert "short-secret" not in str(exit_info.value)
