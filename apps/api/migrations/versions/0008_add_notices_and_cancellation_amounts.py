"""Add notices and cancellation amounts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"

STATEMENT_AMOUNT_COLUMNS = [
    "advance_received",
    "deductions",
    "unpaid_due_amount",
    "outstanding_amount",
    "refund",
    "refund_correction",
]


def upgrade() -> None:
    alter_bookings()
    create_notices()


def alter_bookings() -> None:
    op.add_column("bookings", sa.Column("cancelled_on", sa.Date()))
    op.add_column("bookings", sa.Column("cancellation_advance_kept", sa.Numeric(12, 2)))
    op.add_column("bookings", sa.Column("cancellation_rent_returned", sa.Numeric(12, 2)))
    op.create_index(
        "ix_bookings_property_id_cancelled_on",
        "bookings",
        ["property_id", "cancelled_on"],
        postgresql_where="cancelled_on IS NOT NULL",
    )
    op.create_index(
        "ix_bookings_reserved",
        "bookings",
        ["check_in_date"],
        postgresql_where="status = 'reserved'",
    )
    op.drop_index("uq_bookings_current_bed")
    op.execute(
        "ALTER TABLE bookings ADD CONSTRAINT ex_bookings_current_bed"
        " EXCLUDE USING btree (bed_id WITH =) WHERE (is_current) DEFERRABLE"
    )


def create_notices() -> None:
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("property_id", sa.Uuid(), sa.ForeignKey("properties.id"), nullable=False),
        sa.Column("booking_id", sa.Uuid(), sa.ForeignKey("bookings.id"), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column(
            "is_open",
            sa.Boolean(),
            sa.Computed("status IN ('submitted', 'approved')", persisted=True),
            nullable=False,
        ),
        sa.Column("notice_date", sa.Date(), nullable=False),
        sa.Column("exit_date", sa.Date(), nullable=False),
        sa.Column("notice_days", sa.Integer(), nullable=False),
        sa.Column("approved_by", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("rejection_reason", sa.Text()),
        sa.Column("completed_by", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("checklist", postgresql.JSONB()),
        sa.Column("deduction_items", postgresql.JSONB(), server_default="[]", nullable=False),
        *(
            sa.Column(name, sa.Numeric(12, 2), server_default="0", nullable=False)
            for name in STATEMENT_AMOUNT_COLUMNS
        ),
        sa.Column("refund_mode", sa.String(32)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status IN ('submitted', 'approved', 'rejected', 'withdrawn', 'exited')", name="status"
        ),
        sa.CheckConstraint(
            "refund_mode IN"
            " ('cash', 'bank', 'upi', 'card', 'opening_balance', 'advance_adjustment')",
            name="refund_mode",
        ),
        sa.CheckConstraint("exit_date >= notice_date", name="exit_date"),
        sa.CheckConstraint("refund BETWEEN 0 AND advance_received", name="refund"),
    )
    op.create_index(
        "uq_notices_open_booking",
        "notices",
        ["booking_id"],
        unique=True,
        postgresql_where="is_open",
    )
    op.create_index(None, "notices", ["booking_id"])
    op.create_index(None, "notices", ["property_id", "status", "created_at", "id"])
    op.create_index(None, "notices", ["created_at", "id"])
