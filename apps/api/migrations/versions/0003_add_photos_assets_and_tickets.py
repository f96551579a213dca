"""Add photos, assets and tickets"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("attached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_photos_property_id")
        ),
        sa.ForeignKeyConstraint(["uploaded_by"], ["users.id"], name=op.f("fk_photos_uploaded_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(
        op.f("ix_photos_created_at"),
        "photos",
        ["created_at"],
        unique=False,
        postgresql_where="attached_at IS NULL",
    )
    op.create_table(
        "assets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "lift",
                "generator",
                "furniture",
                "appliance",
                "other",
                name="assetcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("purchase_date", sa.Date(), nullable=True),
        sa.Column(
            "condition",
            sa.Enum(
                "good",
                "fair",
                "poor",
                "out_of_service",
                name="assetcondition",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "category IN ('lift', 'generator', 'furniture', 'appliance', 'other')",
            name=op.f("ck_assets_category"),
        ),
        sa.CheckConstraint(
            "condition IN ('good', 'fair', 'poor', 'out_of_service')",
            name=op.f("ck_assets_condition"),
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_assets_photo_id")),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_assets_property_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assets")),
    )
    op.create_index(
        op.f("ix_assets_photo_id"),
        "assets",
        ["photo_id"],
        unique=False,
        postgresql_where="photo_id IS NOT NULL",
    )
    op.create_index(op.f("ix_assets_property_id"), "assets", ["property_id"], unique=False)
    op.create_table(
        "asset_condition_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("asset_id", sa.Uuid(), nullable=False),
        sa.Column(
            "condition",
            sa.Enum(
                "good",
                "fair",
                "poor",
                "out_of_service",
                name="assetcondition",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("changed_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "condition IN ('good', 'fair', 'poor', 'out_of_service')",
            name=op.f("ck_asset_condition_changes_condition"),
        ),
        sa.ForeignKeyConstraint(
            ["asset_id"], ["assets.id"], name=op.f("fk_asset_condition_changes_asset_id")
        ),
        sa.ForeignKeyConstraint(
            ["changed_by"], ["users.id"], name=op.f("fk_asset_condition_changes_changed_by")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_asset_condition_changes_property_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_asset_condition_changes")),
    )
    op.create_index(
        op.f("ix_asset_condition_changes_asset_id_created_at"),
        "asset_condition_changes",
        ["asset_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "tenant",
                "to_marketplace",
                "reactive",
                name="ticketkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum("low", "medium", "high", name="ticketpriority", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "resolved",
                "closed",
                name="ticketstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_current",
            sa.Boolean(),
            sa.Computed("status IN ('open', 'in_progress')", persisted=True),
            nullable=False,
        ),
        sa.Column("room_id", sa.Uuid(), nullable=True),
        sa.Column("asset_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "sync_state",
            sa.Enum("pending", "synced", "failed", name="syncstate", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'to_marketplace') = (sync_state IS NOT NULL)", name=op.f("ck_tickets_delivery")
        ),
        sa.CheckConstraint(
            "kind IN ('tenant', 'to_marketplace', 'reactive')", name=op.f("ck_tickets_kind")
        ),
        sa.CheckConstraint(
            "priority IN ('low', 'medium', 'high')", name=op.f("ck_tickets_priority")
        ),
        sa.CheckConstraint(
            "status IN ('open', 'in_progress', 'resolved', 'closed')",
            name=op.f("ck_tickets_status"),
        ),
        sa.CheckConstraint(
            "sync_state IN ('pending', 'synced', 'failed')", name=op.f("ck_tickets_sync_state")
        ),
        sa.ForeignKeyConstraint(["asset_id"], ["assets.id"], name=op.f("fk_tickets_asset_id")),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_tickets_assignee_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_tickets_created_by")),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_tickets_photo_id")),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_tickets_property_id")
        ),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_tickets_room_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
    )
    op.create_index(
        op.f("ix_tickets_asset_id_created_at"),
        "tickets",
        ["asset_id", "created_at"],
        unique=False,
        postgresql_where="asset_id IS NOT NULL",
    )
    op.create_index(op.f("ix_tickets_created_at_id"), "tickets", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_tickets_current",
        "tickets",
        ["property_id", "created_at", "id"],
        unique=False,
        postgresql_where="is_current",
    )
    op.create_index(
        op.f("ix_tickets_next_attempt_at"),
        "tickets",
        ["next_attempt_at"],
        unique=False,
        postgresql_where="next_attempt_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_tickets_photo_id"),
        "tickets",
        ["photo_id"],
        unique=False,
        postgresql_where="photo_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_tickets_property_id_created_at_id"),
        "tickets",
        ["property_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_property_id_status_created_at_id"),
        "tickets",
        ["property_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "message",
                "status_change",
                "marketplace_reply",
                name="commentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "resolved",
                "closed",
                name="ticketstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'marketplace_reply') = (author_id IS NULL)", name=op.f("ck_comments_author")
        ),
        sa.CheckConstraint(
            "kind IN ('message', 'status_change', 'marketplace_reply')",
            name=op.f("ck_comments_kind"),
        ),
        sa.CheckConstraint(
            "status IN ('open', 'in_progress', 'resolved', 'closed')",
            name=op.f("ck_comments_status"),
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_comments_property_id")
        ),
        sa.ForeignKeyConstraint(["ticket_id"], ["tickets.id"], name=op.f("fk_comments_ticket_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint("external_id", name=op.f("uq_comments_external_id")),
    )
    op.create_index(
        op.f("ix_comments_ticket_id_sequence_number"),
        "comments",
        ["ticket_id", "sequence_number"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_comments_ticket_id_sequence_number"), table_name="comments")
    op.drop_table("comments")
    op.drop_index(op.f("ix_tickets_property_id_created_at_id"), table_name="tickets")
    op.drop_index(
        op.f("ix_tickets_photo_id"), table_name="tickets", postgresql_where="photo_id IS NOT NULL"
    )
    op.drop_index(
        op.f("ix_tickets_next_attempt_at"),
        table_name="tickets",
        postgresql_where="next_attempt_at IS NOT NULL",
    )
    op.drop_index("ix_tickets_current", table_name="tickets", postgresql_where="is_current")
    op.drop_index(op.f("ix_tickets_created_at_id"), table_name="tickets")
    op.drop_index(
        op.f("ix_tickets_asset_id_created_at"),
        table_name="tickets",
        postgresql_where="asset_id IS NOT NULL",
    )
    op.drop_table("tickets")
    op.drop_index(
        op.f("ix_asset_condition_changes_asset_id_created_at"), table_name="asset_condition_changes"
    )
    op.drop_table("asset_condition_changes")
    op.drop_index(op.f("ix_assets_property_id"), table_name="assets")
    op.drop_index(
        op.f("ix_assets_photo_id"), table_name="assets", postgresql_where="photo_id IS NOT NULL"
    )
    op.drop_table("assets")
    op.drop_index(
        op.f("ix_photos_created_at"), table_name="photos", postgresql_where="attached_at IS NULL"
    )
    op.drop_table("photos")
