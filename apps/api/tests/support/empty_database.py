from contextlib import closing

import pytest

from dev.config import DevSecrets, DevSettings
from dev.databases import create_temporary_database, migrate_database
from roostdesk.core.settings import Settings
from roostdesk.resources import Resources


@pytest.fixture
def empty_resources(tmp_path):
    """Resources on a new, migrated database that no other test uses."""
    with create_temporary_database(DevSettings().database_url, purpose="test") as database_url:
        migrate_database(database_url)
        settings = Settings(
            database_url=database_url,
            smtp_host="mail.invalid",
            mail_from="roostdesk@example.com",
            marketplace_url="http://marketplace.invalid",
            photo_directory=tmp_path,
            **DevSecrets().model_dump(),
        )
        with closing(Resources(settings)) as resources:
            yield resources
