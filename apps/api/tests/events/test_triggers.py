from sqlalchemy import text

from roostdesk.models import Base

# A row of these tables reaches a screen only together with a change to another table.
UNPUBLISHED_TABLES = {"audit_events", "invite_mails", "photos"}


def test_every_property_table_publishes_events(resources):
    """A migration that adds such a table must CALL create_event_triggers(table_name, topic)."""
    property_tables = {
        name for name, table in Base.metadata.tables.items() if "property_id" in table.columns
    }

    with resources.engine.connect() as connection:
        published_tables = connection.scalars(
            text("SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname LIKE 'publish%'")
        ).all()

    assert property_tables - set(published_tables) - UNPUBLISHED_TABLES == set()
