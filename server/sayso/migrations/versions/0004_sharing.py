"""Create connections, invite codes, inbox entries and push deliveries."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_a_id", sa.Uuid(), nullable=False),
        sa.Column("user_b_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("user_a_id < user_b_id", name=op.f("ck_connections_ordered_users")),
        sa.ForeignKeyConstraint(
            ["user_a_id"], ["users.id"], name=op.f("fk_connections_user_a_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_b_id"], ["users.id"], name=op.f("fk_connections_user_b_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connections")),
        sa.UniqueConstraint(
            "user_a_id", "user_b_id", name=op.f("uq_connections_user_a_id_user_b_id")
        ),
    )
    op.create_index(op.f("ix_connections_user_b_id"), "connections", ["user_b_id"], unique=False)
    op.create_table(
        "inbox_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("send_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("sender_name", sa.Text(), nullable=True),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("verdict", sa.Text(), nullable=True),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("is_duplicate", sa.Boolean(), nullable=False),
        sa.Column("recommender_note_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_inbox_entries_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["users.id"],
            name=op.f("fk_inbox_entries_sender_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inbox_entries")),
        sa.UniqueConstraint(
            "sender_id",
            "send_id",
            "recipient_id",
            name=op.f("uq_inbox_entries_sender_id_send_id_recipient_id"),
        ),
    )
    op.create_index(
        "ix_inbox_entries_received",
        "inbox_entries",
        ["recipient_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_inbox_entries_sent", "inbox_entries", ["sender_id", "sent_at"], unique=False
    )
    op.create_index(
        "ix_inbox_entries_unread",
        "inbox_entries",
        ["recipient_id"],
        unique=False,
        postgresql_where=sa.text("state = 'unread'"),
    )
    op.create_table(
        "invite_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("used_by_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_invite_codes_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["used_by_id"],
            ["users.id"],
            name=op.f("fk_invite_codes_used_by_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_invite_codes")),
    )
    op.create_index(op.f("ix_invite_codes_owner_id"), "invite_codes", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_invite_codes_used_by_id"), "invite_codes", ["used_by_id"], unique=False
    )
    op.create_table(
        "push_deliveries",
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("device_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_session_id"],
            ["device_sessions.id"],
            name=op.f("fk_push_deliveries_device_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"],
            ["inbox_entries.id"],
            name=op.f("fk_push_deliveries_entry_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("entry_id", "device_session_id", name=op.f("pk_push_deliveries")),
    )
    op.create_index(
        op.f("ix_push_deliveries_device_session_id"),
        "push_deliveries",
        ["device_session_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_push_deliveries_device_session_id"), table_name="push_deliveries")
    op.drop_table("push_deliveries")
    op.drop_index(op.f("ix_invite_codes_used_by_id"), table_name="invite_codes")
    op.drop_index(op.f("ix_invite_codes_owner_id"), table_name="invite_codes")
    op.drop_table("invite_codes")
    op.drop_index(
        "ix_inbox_entries_unread",
        table_name="inbox_entries",
        postgresql_where=sa.text("state = 'unread'"),
    )
    op.drop_index("ix_inbox_entries_sent", table_name="inbox_entries")
    op.drop_index("ix_inbox_entries_received", table_name="inbox_entries")
    op.drop_table("inbox_entries")
    op.drop_index(op.f("ix_connections_user_b_id"), table_name="connections")
    op.drop_table("connections")
