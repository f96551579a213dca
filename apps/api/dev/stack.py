"""Starts the parts of a local server. The dev entry point and the benchmark share them."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

from kombu import Connection

from dev.fake_mail import FakeMailServer
from dev.fake_marketplace import FakeMarketplaceServer
from dev.polling import wait_until
from dev.ports import LOOPBACK_HOST, is_port_listening
from dev.processes import Process, require_running, start_module
from roostdesk.core.settings import Settings


def build_server_environment(
    *,
    database_url: str,
    jwt_secret: str,
    data_directory: Path,
    mail_server: FakeMailServer,
    marketplace: FakeMarketplaceServer,
) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": jwt_secret,
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(mail_server.smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "roostdesk@example.com",
        "MARKETPLACE_URL": marketplace.url,
        "MARKETPLACE_SECRET": marketplace.secret,
        "PHOTO_DIRECTORY": str(data_directory / "photos"),
    }


def parse_server_environment(environment: Mapping[str, str]) -> Settings:
    return Settings.model_validate({name.lower(): value for name, value in environment.items()})


@contextmanager
def start_api(
    app_factory: str, environment: Mapping[str, str], *, port: int, options: Sequence[str] = ()
) -> Iterator[Process]:
    """Run `app_factory` under uvicorn, and yield once `port` accepts connections."""
    arguments = ["uvicorn", "--factory", app_factory, f"--port={port}", "--log-level=warning"]
    with start_module([*arguments, *options], environment) as process:
        wait_until(
            lambda: process.poll() is not None or is_port_listening(port),
            description=f"the API on port {port}",
        )
        require_running(process, name="The API")
        yield process


@contextmanager
def start_worker(
    environment: Mapping[str, str], *, broker_database_url: str, schedule_path: Path
) -> Iterator[Process]:
    """Run a Celery worker with beat, on Kombu's SQLAlchemy transport instead of Redis."""
    broker_url = "sqla+postgresql+psycopg://" + broker_database_url.partition("://")[2]
    # The first use creates the broker's tables. The worker and beat would race to do it.
    with Connection(broker_url) as broker:
        broker.SimpleQueue("celery").clear()

    arguments = ["celery", "--app=roostdesk.worker", "--quiet", "worker", "--pool=solo"]
    # Beat notices a shutdown only between sleeps, which max_loop_interval limits.
    beat_options = ["--beat", f"--schedule={schedule_path}", "--", "beat.max_loop_interval=1"]
    with start_module(
        [*arguments, *beat_options],
        {**environment, "CELERY_BROKER_URL": broker_url},
    ) as process:
        yield process
