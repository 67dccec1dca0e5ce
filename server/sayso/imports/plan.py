"""What a job needs from a parsed upload, whether that is a list of rows or a backup."""

from dataclasses import dataclass, field
from typing import Protocol
from uuid import UUID

from sqlalchemy.orm import Session

from sayso.imports.parsing.types import Source
from sayso.imports.schemas import AdjustedRow, FailedRow, ImportPreview
from sayso.library.writer import LibraryWriter

PREVIEW_ROW_COUNT = 5


@dataclass
class BatchResult:
    added_count: int = 0
    skipped_count: int = 0
    failed_rows: list[FailedRow] = field(default_factory=list)
    adjusted_rows: list[AdjustedRow] = field(default_factory=list)
    unmatched_item_ids: list[UUID] = field(default_factory=list)
    omitted_record_count: int = 0


class ImportPlan(Protocol):
    source: Source
    row_count: int

    def build_preview(self, session: Session) -> ImportPreview: ...

    def write_batch(self, library: LibraryWriter, indexes: range) -> BatchResult:
        """Write the rows at `indexes`, counting each as added, skipped or failed."""
