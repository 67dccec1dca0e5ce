"""Index the keys of popular titles, and the words of the places that have a popularity."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index(
        "ix_catalog_titles_popular_title_key",
        "catalog_titles",
        ["category", "title_key", sa.text("popularity DESC")],
        postgresql_where=sa.text("popularity >= 52"),
    )
    op.create_index(
        "ix_catalog_titles_terms_ranked_places",
        "catalog_titles",
        ["terms"],
        postgresql_using="gin",
        postgresql_where=sa.text("category = 'place' AND popularity >= 18"),
    )


def downgrade() -> None:
    op.drop_index("ix_catalog_titles_terms_ranked_places")
    op.drop_index("ix_catalog_titles_popular_title_key")
