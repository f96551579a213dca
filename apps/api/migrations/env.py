"""Migrates the database at DATABASE_URL, or at config.attributes["database_url"] if set."""

from alembic import context

from roostdesk.core.database import create_database_engine
from roostdesk.core.settings import DatabaseSettings, load_settings
from roostdesk.models import Base

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_database_engine(database_url)
try:
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
