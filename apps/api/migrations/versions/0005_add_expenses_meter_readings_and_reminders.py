"""Add expenses, meter readings and reminders"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def build_shared_columns() -> list[sa.Column]:
    return [
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("property_id", sa.Uuid(), sa.ForeignKey("properties.id"), nullable=False),
        sa.Column("recorded_by", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("amount", sa.Numeric(12, 2), nullable=False),
    ]


def upgrade() -> None:
    op.add_column("bookings", sa.Column("reminder_opened_at", sa.DateTime(timezone=True)))
    op.create_table(
        "expenses",
        *build_shared_columns(),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("spent_on", sa.Date(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "category IN ('food', 'salaries', 'building_rent', 'electricity', 'water', 'internet',"
            " 'repairs', 'supplies', 'other')",
            name="category",
        ),
        sa.CheckConstraint("amount > 0", name="amount"),
    )
    op.create_index(
        "ix_expenses_property_id_spent_on",
        "expenses",
        ["property_id", "spent_on"],
        postgresql_include=["category", "amount"],
    )
    op.create_table(
        "meter_readings",
        *build_shared_columns(),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("room_id", sa.Uuid(), sa.ForeignKey("rooms.id"), nullable=False),
        sa.Column("previous_reading", sa.Numeric(12, 2), nullable=False),
        sa.Column("reading", sa.Numeric(12, 2), nullable=False),
        sa.Column("rate", sa.Numeric(12, 2), nullable=False),
        sa.CheckConstraint("previous_reading >= 0 AND reading > previous_reading", name="readings"),
        sa.CheckConstraint("rate > 0 AND amount > 0", name="amounts"),
    )
    op.create_index(
        "ix_meter_readings_room_id_sequence_number",
        "meter_readings",
        ["room_id", "sequence_number"],
    )


def downgrade() -> None:
    op.drop_table("meter_readings")
    op.drop_table("expenses")
    op.drop_column("bookings", "reminder_opened_at")
