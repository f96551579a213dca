"""Add search indexes"""

from alembic import op

revision = "0009"
down_revision = "0008"

INDEXED_COLUMNS = [
    ("bookings", "tenant_name"),
    ("bookings", "tenant_phone"),
    ("visits", "visitor_name"),
    ("visits", "visitor_phone"),
    ("tickets", "title"),
]


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    for table_name, column_name in INDEXED_COLUMNS:
        op.create_index(
            f"ix_{table_name}_{column_name}",
            table_name,
            [column_name],
            postgresql_using="gin",
            postgresql_ops={column_name: "gin_trgm_ops"},
        )


def downgrade() -> None:
    for table_name, column_name in INDEXED_COLUMNS:
        op.drop_index(f"ix_{table_name}_{column_name}")
