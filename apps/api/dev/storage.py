"""The databases and the directory that a local server writes to."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.config import DATA_DIRECTORY
from dev.databases import (
    add_database_suffix,
    create_database_if_missing,
    create_temporary_database,
    get_database_name,
    require_schema_privilege,
)


@dataclass(frozen=True)
class Storage:
    database_url: str
    broker_database_url: str
    data_directory: Path


def create_persistent_storage(database_url: str) -> Storage:
    broker_database_url = add_database_suffix(database_url, "broker")
    for url in (database_url, broker_database_url):
        create_database_if_missing(url)
        require_schema_privilege(url)
    data_directory = DATA_DIRECTORY / get_database_name(database_url)
    return Storage(database_url, broker_database_url, data_directory)


@contextmanager
def create_temporary_storage(base_url: str) -> Iterator[Storage]:
    with (
        create_temporary_database(base_url, purpose="temporary") as database_url,
        create_temporary_database(base_url, purpose="temporary_broker") as broker_database_url,
        TemporaryDirectory(prefix="roostdesk-") as data_directory,
    ):
        yield Storage(database_url, broker_database_url, Path(data_directory))
