"""One application and database per test process, reset before each test."""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.config import DevSecrets, DevSettings
from dev.databases import create_temporary_database, migrate_database
from dev.fake_mail import FakeMailServer
from dev.fake_marketplace.server import FakeMarketplaceServer
from roostdesk.core.settings import Settings
from roostdesk.main import create_app
from roostdesk.models import Base

SECRETS = DevSecrets()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url, purpose="test") as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def mail_server():
    with FakeMailServer() as server:
        yield server


@pytest.fixture(scope="session")
def marketplace_server():
    with FakeMarketplaceServer(secret=SECRETS.marketplace_secret) as server:
        yield server


@pytest.fixture(scope="session")
def settings(database_url, mail_server, marketplace_server, tmp_path_factory):
    return Settings(
        database_url=database_url,
        database_pool_size=3,
        jwt_secret=SECRETS.jwt_secret,
        smtp_host="127.0.0.1",
        smtp_port=mail_server.smtp_port,
        smtp_security="none",
        smtp_username=None,
        mail_from="Roostdesk <no-reply@example.com>",
        marketplace_url=marketplace_server.url,
        marketplace_secret=SECRETS.marketplace_secret,
        photo_directory=tmp_path_factory.mktemp("photos"),
    )


@pytest.fixture(scope="session")
def shared_http_client(settings):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def marketplace(marketplace_server):
    """The state of the fake marketplace: its mode and what it has received."""
    marketplace_server.state.reset()
    return marketplace_server.state


@pytest.fixture
def resources(shared_http_client, marketplace, clock):
    """The application's Resources, with every table empty."""
    resources = shared_http_client.app.state.resources
    # A single statement defers the foreign key checks until all tables are empty.
    deletions = [table.delete().cte() for table in Base.metadata.tables.values()]
    with resources.engine.begin() as connection:
        connection.execute(select(1).add_cte(*deletions))
    return resources


@pytest.fixture
def http_client(shared_http_client, resources):
    """A client without a token. A request returns after its after-commit jobs have run."""
    return shared_http_client
