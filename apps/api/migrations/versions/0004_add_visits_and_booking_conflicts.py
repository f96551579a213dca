"""Add visits and booking conflicts"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("online", "walkin", name="visitsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "accepted",
                "closed",
                "cancelled",
                name="visitstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_open",
            sa.Boolean(),
            sa.Computed("status IN ('requested', 'accepted')", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum(
                "converted",
                "not_interested",
                "no_show",
                name="visitoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("visitor_name", sa.Text(), nullable=False),
        sa.Column("visitor_phone", sa.Text(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'closed') = (outcome IS NOT NULL)", name=op.f("ck_visits_closed_has_outcome")
        ),
        sa.CheckConstraint(
            "outcome IN ('converted', 'not_interested', 'no_show')", name=op.f("ck_visits_outcome")
        ),
        sa.CheckConstraint("source IN ('online', 'walkin')", name=op.f("ck_visits_source")),
        sa.CheckConstraint(
            "status IN ('requested', 'accepted', 'closed', 'cancelled')",
            name=op.f("ck_visits_status"),
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_visits_property_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
        sa.UniqueConstraint("external_id", name=op.f("uq_visits_external_id")),
    )
    op.create_index(
        "ix_visits_open",
        "visits",
        ["property_id", "scheduled_at", "id"],
        unique=False,
        postgresql_where="is_open",
    )
    op.create_index(
        op.f("ix_visits_property_id_scheduled_at_id"),
        "visits",
        ["property_id", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_scheduled_at_id"), "visits", ["scheduled_at", "id"], unique=False
    )
    op.create_table(
        "booking_conflicts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("bed_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["bed_id"], ["beds.id"], name=op.f("fk_booking_conflicts_bed_id")),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_booking_conflicts_property_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_conflicts")),
        sa.UniqueConstraint("external_id", name=op.f("uq_booking_conflicts_external_id")),
    )


def downgrade() -> None:
    op.drop_table("booking_conflicts")
    op.drop_index(op.f("ix_visits_scheduled_at_id"), table_name="visits")
    op.drop_index(op.f("ix_visits_property_id_scheduled_at_id"), table_name="visits")
    op.drop_index("ix_visits_open", table_name="visits", postgresql_where="is_open")
    op.drop_table("visits")
