"""Create the library tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    _create_record_table(
        "folders",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("category", sa.Text()),
        sa.Column("sort_index", sa.Integer(), nullable=False),
    )
    _create_record_table(
        "goals",
        sa.Column("category", sa.Text()),
        sa.Column("target", sa.Integer(), nullable=False),
        sa.Column("deadline", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    _create_record_table(
        "items",
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("normalized_title", sa.Text(), nullable=False),
        sa.Column("external_source", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text()),
        sa.Column("artwork_url", sa.Text()),
        sa.Column("description", sa.Text()),
        sa.Column("year", sa.Integer()),
        sa.Column("creator", sa.Text()),
        sa.Column("rating", sa.Double()),
        sa.Column("rating_source", sa.Text()),
        sa.Column("trailer_url", sa.Text()),
        sa.Column("address", sa.Text()),
        sa.Column("lat", sa.Double()),
        sa.Column("lng", sa.Double()),
        sa.Column("recommender_id", sa.Uuid()),
        sa.Column("reason", sa.Text()),
        sa.Column("note", sa.Text()),
        sa.Column("folder_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True)),
        sa.Column("needs_enrichment", sa.Boolean(), nullable=False),
        sa.Column("link", sa.Text()),
        sa.Column("photo_id", sa.Uuid()),
        sa.Column("verdict", sa.Text()),
        sa.Column("verdict_asked", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    owner_text = sa.text("(owner_id::text)")
    op.create_index("ix_items_external_id", "items", ["external_id", owner_text])
    op.create_index("ix_items_normalized_title", "items", ["normalized_title", owner_text])
    _create_record_table(
        "people",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("connection_user_id", sa.Uuid()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_people_connection_user_id", "people", ["connection_user_id"])
    _create_record_table(
        "ranked_lists",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("item_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    _create_record_table(
        "recommender_notes",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid()),
        sa.Column("reason", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_recommender_notes_item_id", "recommender_notes", ["item_id"])
    _create_record_table(
        "seasons",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("added_after_finish", sa.Boolean(), nullable=False),
    )
    op.create_index("ix_seasons_item_id", "seasons", ["item_id"])


def downgrade() -> None:
    for name in (
        "folders",
        "goals",
        "items",
        "people",
        "ranked_lists",
        "recommender_notes",
        "seasons",
    ):
        op.drop_table(name)


def _create_record_table(name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        name,
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.Column("is_erased", sa.Boolean(), nullable=False),
        sa.Column("merged_into_id", sa.Uuid()),
        sa.Column("field_times", postgresql.JSONB(), nullable=False),
        sa.Column("clamped_times", postgresql.JSONB(), nullable=False),
        sa.Column("cascade_sources", postgresql.JSONB(), nullable=False),
        *columns,
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f(f"fk_{name}_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f(f"pk_{name}")),
    )
    op.create_index(f"ix_{name}_id", name, ["id"])
    op.create_index(
        f"ix_{name}_version", name, ["owner_id", "version"], postgresql_where=sa.text("version > 0")
    )
