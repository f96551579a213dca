"""Index the audit events of bed transfers"""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index(
        "ix_audit_events_bed_transfers",
        "audit_events",
        ["booking_id", "sequence_number"],
        postgresql_where="action = 'bed_transferred'",
    )


def downgrade() -> None:
    op.drop_index("ix_audit_events_bed_transfers", "audit_events")
