"""Create the catalog tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

TERM_INDEX_CONDITIONS = {
    "0": "category <> 'place' AND popularity < 1000 AND popularity >= 66",
    "1": "category <> 'place' AND popularity < 66 AND popularity >= 52",
    "2": "category <> 'place' AND popularity < 52 AND popularity >= 38",
    "3": "category <> 'place' AND popularity < 38 AND popularity >= 0",
    "places": "category = 'place'",
}


def upgrade() -> None:
    op.create_table(
        "catalog_artwork_failures",
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("artwork_url", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("entry_id", name=op.f("pk_catalog_artwork_failures")),
    )
    op.create_table(
        "catalog_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("alternative_titles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("creator", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("rating", sa.Double(), nullable=True),
        sa.Column("rating_source", sa.Text(), nullable=True),
        sa.Column("rating_votes", sa.Integer(), nullable=True),
        sa.Column("popularity", sa.Double(), nullable=True),
        sa.Column("artwork_url", sa.Text(), nullable=True),
        sa.Column("artwork_name", sa.Text(), nullable=True),
        sa.Column("trailer_url", sa.Text(), nullable=True),
        sa.Column("season_count", sa.Integer(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("identifiers", postgresql.ARRAY(sa.Text(collation="C")), nullable=False),
        sa.Column("sources", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("field_sources", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_entries")),
    )
    op.create_index(
        "ix_catalog_entries_identifiers",
        "catalog_entries",
        ["identifiers"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "catalog_sources",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("popularity_histogram", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("name", "category", name=op.f("pk_catalog_sources")),
    )
    op.create_table(
        "catalog_stems",
        sa.Column("typo_key", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("stems", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("typo_key", name=op.f("pk_catalog_stems")),
    )
    op.create_table(
        "catalog_titles",
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.Column("category", sa.Text(collation="C"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("title_key", sa.Text(collation="C"), nullable=False),
        sa.Column("creator", sa.Text(), nullable=False),
        sa.Column("words", sa.Text(collation="C"), nullable=False),
        sa.Column("popularity", sa.REAL(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("terms", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("typo_keys", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.PrimaryKeyConstraint("entry_id", "position", name=op.f("pk_catalog_titles")),
    )
    op.create_index(
        "ix_catalog_titles_title_key",
        "catalog_titles",
        ["category", "title_key", sa.literal_column("popularity DESC")],
    )
    op.create_index(
        "ix_catalog_titles_typo_keys", "catalog_titles", ["typo_keys"], postgresql_using="gin"
    )
    for name, condition in TERM_INDEX_CONDITIONS.items():
        op.create_index(
            f"ix_catalog_titles_terms_{name}",
            "catalog_titles",
            ["terms"],
            postgresql_using="gin",
            postgresql_where=sa.text(condition),
        )


def downgrade() -> None:
    op.drop_table("catalog_titles")
    op.drop_table("catalog_stems")
    op.drop_table("catalog_sources")
    op.drop_table("catalog_entries")
    op.drop_table("catalog_artwork_failures")
