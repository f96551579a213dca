"""Fails when the models differ from the schema that the migrations build."""

from alembic import command

from dev.config import DevSettings
from dev.databases import build_alembic_config, create_temporary_database, migrate_database
from dev.errors import exit_on_setup_error


def check_migrations() -> None:
    with create_temporary_database(DevSettings().database_url, purpose="check") as database_url:
        migrate_database(database_url)
        command.check(build_alembic_config(database_url))


if __name__ == "__main__":
    with exit_on_setup_error():
        check_migrations()
