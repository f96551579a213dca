import base64
import secrets
from pathlib import Path

from pydantic import BaseModel, Field
from pydantic_settings import BaseSettings, SettingsConfigDict

from dev.ports import DEFAULT_PORT_BASE

API_DIRECTORY = Path(__file__).resolve().parents[1]
REPOSITORY_DIRECTORY = API_DIRECTORY.parents[1]
DATA_DIRECTORY = REPOSITORY_DIRECTORY / ".data"


class DevSettings(BaseSettings):
    """Read from the environment, then from the repository's .env file."""

    model_config = SettingsConfigDict(
        env_file=REPOSITORY_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql://postgres:postgres@127.0.0.1:5432/roostdesk"
    port_base: int = DEFAULT_PORT_BASE


def generate_marketplace_secret() -> str:
    return "whsec_" + base64.b64encode(secrets.token_bytes(32)).decode()


class DevSecrets(BaseModel):
    jwt_secret: str = Field(default_factory=lambda: secrets.token_urlsafe(48))
    marketplace_secret: str = Field(default_factory=generate_marketplace_secret)


def load_or_create_secrets(data_directory: Path) -> DevSecrets:
    """Keep the secrets between runs, so that a restart signs nobody out."""
    secrets_path = data_directory / "secrets.json"
    if not secrets_path.exists():
        data_directory.mkdir(parents=True, exist_ok=True)
        secrets_path.touch(mode=0o600)
        secrets_path.write_text(DevSecrets().model_dump_json(indent=2))
    return DevSecrets.model_validate_json(secrets_path.read_text())
