"""Creates, migrates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.rows import TupleRow

from dev.config import API_DIRECTORY
from dev.errors import SetupError

CONNECT_TIMEOUT_SECONDS = 10
MAINTENANCE_DATABASE_NAME = "postgres"


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.lstrip("/")


def replace_database_name(database_url: str, database_name: str) -> str:
    return urlsplit(database_url)._replace(path=f"/{database_name}").geturl()


def add_database_suffix(database_url: str, suffix: str) -> str:
    return replace_database_name(database_url, f"{get_database_name(database_url)}_{suffix}")


def describe_connection_error(error: psycopg.OperationalError, database_url: str) -> str:
    url = urlsplit(database_url)
    # libpq reports no SQLSTATE for a failed connection, only the text.
    reason = str(error).splitlines()[0].rpartition("failed: ")[2]
    if "password" in reason or "role" in reason:
        return (
            f'PostgreSQL rejected the user name or password of role "{url.username}": '
            "correct DATABASE_URL in .env (see .env.example)."
        )
    return (
        f"Cannot connect to PostgreSQL at {url.hostname}:{url.port or 5432} ({reason}): "
        "start it, or correct DATABASE_URL in .env (see .env.example)."
    )


def open_connection(database_url: str) -> psycopg.Connection[TupleRow]:
    try:
        return psycopg.connect(
            database_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.OperationalError as error:
        raise SetupError(describe_connection_error(error, database_url)) from error
    except psycopg.ProgrammingError as error:
        raise SetupError(
            "DATABASE_URL is malformed: write it as postgresql://user:password@host:port/database."
        ) from error


def open_maintenance_connection(database_url: str) -> psycopg.Connection[TupleRow]:
    return open_connection(replace_database_name(database_url, MAINTENANCE_DATABASE_NAME))


def create_database_if_missing(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with open_maintenance_connection(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege as error:
            role = connection.info.user
            raise SetupError(
                f'Role "{role}" may not create database "{database_name}": '
                f'as a superuser, run ALTER ROLE "{role}" CREATEDB;'
            ) from error


def drop_database(database_url: str) -> None:
    identifier = sql.Identifier(get_database_name(database_url))
    with open_maintenance_connection(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))


@contextmanager
def create_temporary_database(base_url: str, *, purpose: str) -> Iterator[str]:
    """Yield the URL of an empty, uniquely named database beside `base_url`, then drop it."""
    database_url = add_database_suffix(base_url, f"{purpose}_{secrets.token_hex(4)}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def require_schema_privilege(database_url: str) -> None:
    with open_connection(database_url) as connection:
        query = "SELECT has_schema_privilege('public', 'CREATE')"
        if connection.execute(query).fetchone() == (False,):
            role, database_name = connection.info.user, connection.info.dbname
            raise SetupError(
                f'Role "{role}" may not create tables in database "{database_name}": '
                f'as a superuser, run ALTER DATABASE "{database_name}" OWNER TO "{role}";'
            )


def build_alembic_config(database_url: str) -> Config:
    return Config(API_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
