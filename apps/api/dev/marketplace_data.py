"""Reads from the database what the in-memory fake marketplace cannot know."""

from uuid import UUID

from psycopg.rows import class_row

from dev.databases import open_connection
from dev.fake_marketplace import FakeMarketplaceServer
from dev.fake_marketplace.schemas import ListedBed

LABELS_QUERY = """
    SELECT id, name FROM properties
    UNION ALL
    SELECT beds.id, 'Room ' || number || ' · ' || label FROM beds JOIN rooms ON rooms.id = room_id
"""
SYNCED_BEDS_QUERY = """
    SELECT id AS bed_id, property_id, status, monthly_rent::text AS rent, updated_at
    FROM beds WHERE sync_state = 'synced'
"""


def load_labels(database_url: str) -> dict[UUID, str]:
    with open_connection(database_url) as connection:
        return dict(connection.execute(LABELS_QUERY).fetchall())


def restore_listing(database_url: str, marketplace: FakeMarketplaceServer) -> None:
    """Give `marketplace` the beds that were synced before it started."""
    with open_connection(database_url) as connection:
        for bed in connection.cursor(row_factory=class_row(ListedBed)).execute(SYNCED_BEDS_QUERY):
            marketplace.state.save_bed(bed)
