from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.config import DevSecrets, DevSettings
from dev.databases import create_temporary_database, migrate_database
from dev.fake_mail import FakeMailServer
from dev.fake_marketplace import FakeMarketplaceServer
from dev.stack import build_server_environment


@dataclass(frozen=True)
class IsolatedEnvironment:
    database_url: str
    data_directory: Path
    mail_server: FakeMailServer
    marketplace: FakeMarketplaceServer
    variables: dict[str, str]
    """The environment variables that point a server process at the fields above."""


@contextmanager
def create_isolated_environment(*, purpose: str) -> Iterator[IsolatedEnvironment]:
    """Yield a migrated database, a directory and fake servers, which are all removed at exit."""
    with create_temporary_database(DevSettings().database_url, purpose=purpose) as database_url:
        migrate_database(database_url)
        with create_environment(database_url) as environment:
            yield environment


@contextmanager
def create_environment(database_url: str) -> Iterator[IsolatedEnvironment]:
    """Yield a temporary directory and fake servers for the existing database `database_url`."""
    secrets = DevSecrets()
    with (
        TemporaryDirectory(prefix="roostdesk-") as directory_name,
        FakeMailServer() as mail_server,
        FakeMarketplaceServer(secret=secrets.marketplace_secret) as marketplace,
    ):
        data_directory = Path(directory_name)
        variables = build_server_environment(
            database_url=database_url,
            jwt_secret=secrets.jwt_secret,
            data_directory=data_directory,
            mail_server=mail_server,
            marketplace=marketplace,
        )
        yield IsolatedEnvironment(database_url, data_directory, mail_server, marketplace, variables)
