"""Tables of the imports feature."""

from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base
from sayso.imports.parsing.types import Source

# A job stays in "parsing" while the user looks at its preview.
JobState = Literal["parsing", "running", "done", "error"]


class ImportJob(Base):
    __tablename__ = "import_jobs"
    __table_args__ = (
        Index("ix_import_jobs_running", "updated_at", postgresql_where=text("state = 'running'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    file_name: Mapped[str]
    source: Mapped[Source] = mapped_column(Text)
    state: Mapped[JobState] = mapped_column(Text, default="parsing")
    # ImportCorrections and ImportPreview, serialized.
    corrections: Mapped[dict[str, Any]] = mapped_column(JSONB)
    preview: Mapped[dict[str, Any]] = mapped_column(JSONB)
    total: Mapped[int]
    added: Mapped[int] = mapped_column(default=0)
    skipped: Mapped[int] = mapped_column(default=0)
    failed: Mapped[int] = mapped_column(default=0)
    # The runs that have started since the last committed batch.
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_undone: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    @property
    def processed_count(self) -> int:
        return self.added + self.skipped + self.failed


class ImportBatch(Base):
    """The outcome of consecutive rows. It commits together with the records that they created."""

    __tablename__ = "import_batches"

    job_id: Mapped[UUID] = mapped_column(
        ForeignKey("import_jobs.id", ondelete="CASCADE"), primary_key=True
    )
    start_index: Mapped[int] = mapped_column(primary_key=True)
    # Entity name -> ids of the records that an undo deletes.
    created_ids: Mapped[dict[str, list[str]]] = mapped_column(JSONB)
    # Lists of FailedRow and AdjustedRow, serialized.
    failed_rows: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    adjusted_rows: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    unmatched_item_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    omitted_record_count: Mapped[int]


class ImportedRow(Base):
    """The item that a row became, so that the row is recognized after the item is edited."""

    __tablename__ = "imported_rows"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    row_key: Mapped[str] = mapped_column(primary_key=True)
    # The scheme of the row's source id, such as "imdb".
    scheme: Mapped[str | None]
    item_id: Mapped[UUID]
