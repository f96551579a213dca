"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def build_record_columns() -> list[sa.Column]:
    return [
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    ]


def build_property_record_columns() -> list[sa.Column]:
    column = sa.Column("property_id", sa.Uuid(), sa.ForeignKey("properties.id"), nullable=False)
    return [*build_record_columns(), column]


def upgrade() -> None:
    op.create_table(
        "revoked_tokens",
        sa.Column("token_id", sa.Uuid(), primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("client_ip", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(
        "ix_sign_in_codes_client_ip_created_at", "sign_in_codes", ["client_ip", "created_at"]
    )
    op.create_index("ix_sign_in_codes_email_id", "sign_in_codes", ["email", "id"])
    op.create_table(
        "users",
        *build_record_columns(),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("response_status_code", sa.Integer(), nullable=True),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "key"),
    )
    op.create_index("ix_idempotency_keys_created_at", "idempotency_keys", ["created_at"])
    op.create_table(
        "properties",
        *build_record_columns(),
        sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("gender_policy", sa.String(32), nullable=False),
        sa.Column("notice_days", sa.Integer(), nullable=False),
        sa.Column("rent_due_day", sa.Integer(), nullable=False),
        sa.Column(
            "manager_can_complete_exit",
            sa.Boolean(),
            server_default=sa.text("false"),
            nullable=False,
        ),
        sa.Column("upi_id", sa.Text(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("gender_policy IN ('male', 'female', 'any')", name="gender_policy"),
        sa.CheckConstraint("type IN ('pg', 'hostel', 'coliving')", name="type"),
        sa.CheckConstraint("notice_days >= 0", name="notice_days"),
        sa.CheckConstraint("rent_due_day BETWEEN 1 AND 28", name="rent_due_day"),
    )
    op.create_table(
        "memberships",
        *build_property_record_columns(),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=True),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("invite_email", sa.Text(), nullable=False),
        sa.CheckConstraint("role IN ('owner', 'head', 'manager', 'staff')", name="role"),
        sa.CheckConstraint("status <> 'active' OR user_id IS NOT NULL", name="active_has_user"),
        sa.CheckConstraint("status IN ('invited', 'active', 'removed')", name="status"),
    )
    op.create_index("ix_memberships_invite_email", "memberships", ["invite_email"])
    op.create_index("ix_memberships_user_id", "memberships", ["user_id"])
    op.create_index(
        "uq_memberships_current_email",
        "memberships",
        ["property_id", "invite_email"],
        unique=True,
        postgresql_where="status <> 'removed'",
    )
    op.create_index(
        "uq_memberships_owner",
        "memberships",
        ["property_id"],
        unique=True,
        postgresql_where="role = 'owner' AND status <> 'removed'",
    )
    op.create_table(
        "rooms",
        *build_property_record_columns(),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("floor", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.create_index(
        "uq_rooms_current_number",
        "rooms",
        ["property_id", sa.literal_column("lower(number)")],
        unique=True,
        postgresql_where="archived_at IS NULL",
    )
    op.create_table(
        "beds",
        *build_property_record_columns(),
        sa.Column("room_id", sa.Uuid(), sa.ForeignKey("rooms.id"), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("block_reason", sa.Text(), nullable=True),
        sa.Column("monthly_rent", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_state", sa.String(32), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("archived_at IS NULL OR status = 'blocked'", name="archived_is_blocked"),
        sa.CheckConstraint(
            "status IN ('vacant', 'reserved', 'occupied', 'blocked')", name="status"
        ),
        sa.CheckConstraint("sync_state IN ('pending', 'synced', 'failed')", name="sync_state"),
        sa.CheckConstraint("monthly_rent > 0", name="monthly_rent"),
    )
    op.create_index(
        "ix_beds_next_attempt_at",
        "beds",
        ["next_attempt_at"],
        postgresql_where="next_attempt_at IS NOT NULL",
    )
    op.create_index("ix_beds_property_id", "beds", ["property_id"])
    op.create_index(
        "uq_beds_current_label",
        "beds",
        ["room_id", sa.literal_column("lower(label)")],
        unique=True,
        postgresql_where="archived_at IS NULL",
    )
    op.create_table(
        "bookings",
        *build_property_record_columns(),
        sa.Column("bed_id", sa.Uuid(), sa.ForeignKey("beds.id"), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column(
            "is_current",
            sa.Boolean(),
            sa.Computed("status IN ('reserved', 'active', 'on_notice')", persisted=True),
            nullable=False,
        ),
        sa.Column("tenant_name", sa.Text(), nullable=False),
        sa.Column("tenant_phone", sa.Text(), nullable=False),
        sa.Column("check_in_date", sa.Date(), nullable=False),
        sa.Column("rent", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("advance", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("first_billing_period", sa.Text(), nullable=False),
        sa.Column(
            "is_existing_tenant", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("expected_exit_date", sa.Date(), nullable=True),
        sa.Column("exited_on", sa.Date(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("cancellation_refund", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.CheckConstraint("source IN ('online', 'offline')", name="source"),
        sa.CheckConstraint(
            "status IN ('reserved', 'active', 'on_notice', 'exited', 'cancelled')", name="status"
        ),
        sa.CheckConstraint("advance > 0 OR (advance = 0 AND is_existing_tenant)", name="advance"),
        sa.CheckConstraint("cancellation_refund >= 0", name="cancellation_refund"),
        sa.CheckConstraint("rent > 0", name="rent"),
        sa.UniqueConstraint("external_id"),
    )
    op.create_index("ix_bookings_created_at_id", "bookings", ["created_at", "id"])
    op.create_index(
        "ix_bookings_current",
        "bookings",
        ["property_id", "created_at", "id"],
        postgresql_where="is_current",
    )
    op.create_index(
        "ix_bookings_property_id_created_at_id", "bookings", ["property_id", "created_at", "id"]
    )
    op.create_index(
        "uq_bookings_current_bed",
        "bookings",
        ["bed_id"],
        unique=True,
        postgresql_where="is_current",
    )
    op.create_table(
        "audit_events",
        *build_property_record_columns(),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("booking_id", sa.Uuid(), sa.ForeignKey("bookings.id"), nullable=True),
        sa.Column("actor_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
    )
    op.create_index(
        "ix_audit_events_booking_id_sequence_number",
        "audit_events",
        ["booking_id", "sequence_number"],
    )
    op.create_table(
        "dues",
        *build_property_record_columns(),
        sa.Column("booking_id", sa.Uuid(), sa.ForeignKey("bookings.id"), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("period", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "paid_amount", sa.Numeric(precision=12, scale=2), server_default="0", nullable=False
        ),
        sa.Column(
            "waived_amount", sa.Numeric(precision=12, scale=2), server_default="0", nullable=False
        ),
        sa.Column(
            "status",
            sa.String(32),
            sa.Computed(
                "CASE WHEN paid_amount >= amount THEN 'paid'"
                " WHEN paid_amount + waived_amount >= amount THEN 'waived'"
                " WHEN paid_amount > 0 THEN 'partial' ELSE 'open' END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_unpaid",
            sa.Boolean(),
            sa.Computed("paid_amount + waived_amount < amount", persisted=True),
            nullable=False,
        ),
        sa.CheckConstraint("kind <> 'rent' OR period IS NOT NULL", name="rent_has_period"),
        sa.CheckConstraint("kind IN ('advance', 'rent', 'other')", name="kind"),
        sa.CheckConstraint(
            "paid_amount >= 0 AND waived_amount >= 0 AND paid_amount + waived_amount <= amount",
            name="amounts",
        ),
    )
    op.create_index("ix_dues_booking_id_due_date", "dues", ["booking_id", "due_date"])
    op.create_index("ix_dues_due_date", "dues", ["due_date"])
    op.create_index(
        "ix_dues_property_id_due_date_id",
        "dues",
        ["property_id", "due_date", "id"],
        postgresql_include=["kind", "amount", "paid_amount", "waived_amount"],
    )
    op.create_index(
        "ix_dues_unpaid", "dues", ["property_id", "due_date", "id"], postgresql_where="is_unpaid"
    )
    op.create_index(
        "uq_dues_advance", "dues", ["booking_id"], unique=True, postgresql_where="kind = 'advance'"
    )
    op.create_index(
        "uq_dues_rent",
        "dues",
        ["booking_id", "period"],
        unique=True,
        postgresql_where="kind = 'rent'",
    )
    op.create_table(
        "payments",
        *build_property_record_columns(),
        sa.Column("due_id", sa.Uuid(), sa.ForeignKey("dues.id"), nullable=False),
        sa.Column("booking_id", sa.Uuid(), sa.ForeignKey("bookings.id"), nullable=False),
        sa.Column("due_kind", sa.String(32), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("mode", sa.String(32), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("receipt_number", sa.Integer(), nullable=True),
        sa.Column("recorded_by", sa.Uuid(), sa.ForeignKey("users.id"), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by", sa.Uuid(), sa.ForeignKey("users.id"), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(receipt_number IS NULL) = (mode IN ('opening_balance', 'advance_adjustment'))",
            name="receipt_number",
        ),
        sa.CheckConstraint("due_kind IN ('advance', 'rent', 'other')", name="due_kind"),
        sa.CheckConstraint(
            "mode IN ('cash', 'bank', 'upi', 'card', 'opening_balance', 'advance_adjustment')",
            name="mode",
        ),
        sa.CheckConstraint("amount > 0", name="amount"),
        sa.UniqueConstraint("property_id", "receipt_number"),
    )
    op.create_index("ix_payments_booking_id", "payments", ["booking_id"])
    op.create_index("ix_payments_due_id", "payments", ["due_id"])
    op.create_index("ix_payments_paid_on", "payments", ["paid_on"])
    op.create_index(
        "ix_payments_property_id_paid_on",
        "payments",
        ["property_id", "paid_on"],
        postgresql_include=["due_kind", "mode", "amount", "voided_at"],
    )


def downgrade() -> None:
    op.execute(
        "DROP TABLE payments, dues, audit_events, bookings, beds, rooms, memberships, properties,"
        " idempotency_keys, users, sign_in_codes, revoked_tokens"
    )
