"""Create the imports tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "owner_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("corrections", postgresql.JSONB(), nullable=False),
        sa.Column("preview", postgresql.JSONB(), nullable=False),
        sa.Column("total", sa.Integer(), nullable=False),
        sa.Column("added", sa.Integer(), nullable=False),
        sa.Column("skipped", sa.Integer(), nullable=False),
        sa.Column("failed", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_undone", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(
        "ix_import_jobs_running",
        "import_jobs",
        ["updated_at"],
        postgresql_where=sa.text("state = 'running'"),
    )
    op.create_table(
        "import_batches",
        sa.Column(
            "job_id",
            sa.Uuid(),
            sa.ForeignKey("import_jobs.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("start_index", sa.Integer(), primary_key=True),
        sa.Column("created_ids", postgresql.JSONB(), nullable=False),
        sa.Column("failed_rows", postgresql.JSONB(), nullable=False),
        sa.Column("adjusted_rows", postgresql.JSONB(), nullable=False),
        sa.Column("unmatched_item_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("omitted_record_count", sa.Integer(), nullable=False),
    )
    op.create_table(
        "imported_rows",
        sa.Column(
            "owner_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("row_key", sa.Text(), primary_key=True),
        sa.Column("scheme", sa.Text(), nullable=True),
        sa.Column("item_id", sa.Uuid(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("imported_rows")
    op.drop_table("import_batches")
    op.drop_table("import_jobs")
