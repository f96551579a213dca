"""Add invite mails"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "invite_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_invite_mails_sender_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite_mails")),
    )
    op.create_index(op.f("ix_invite_mails_sender_id"), "invite_mails", ["sender_id"])


def downgrade() -> None:
    op.drop_table("invite_mails")
