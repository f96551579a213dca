import pytest
from alembic import command
from sqlalchemy import MetaData, select

from dev.databases import build_alembic_config
from dev.demo_data import load_demo_data_once

REVISION_BY_RELEASE = {"1.0.0": "0010", "1.1.0": "0011"}


def fetch_rows_by_table(engine, metadata):
    with engine.connect() as connection:
        return {
            name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for name, table in metadata.tables.items()
            if name != "alembic_version"
        }


@pytest.mark.parametrize("release", REVISION_BY_RELEASE)
def test_upgrade_keeps_every_row_of_a_released_schema(empty_resources, release):
    engine = empty_resources.engine
    config = build_alembic_config(empty_resources.settings.database_url)
    load_demo_data_once(empty_resources)
    command.downgrade(config, REVISION_BY_RELEASE[release])
    released_metadata = MetaData()
    released_metadata.reflect(engine)
    expected_rows = fetch_rows_by_table(engine, released_metadata)

    command.upgrade(config, "head")

    assert expected_rows["payments"]
    assert fetch_rows_by_table(engine, released_metadata) == expected_rows
