"""Request and response bodies of the import routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sayso.core.schemas import ApiModel, Text
from sayso.imports.limits import MAX_COLUMN_NAME_LENGTH
from sayso.imports.models import JobState
from sayso.imports.parsing.types import DateOrder, MappedField, RowFailure, RowWarning, Source
from sayso.library.types import Category

ColumnName = Annotated[Text, Field(max_length=MAX_COLUMN_NAME_LENGTH)]


class ImportCorrections(ApiModel):
    """Changes to the preview. A null value is inferred from the file."""

    source: Source | None = None
    default_category: Category | None = None
    mapping: dict[MappedField, ColumnName | None] = Field(
        default={}, description="Columns by field. A null column excludes the field."
    )
    date_order: DateOrder | None = None
    is_finished: bool | None = None


class PreviewRow(ApiModel):
    number: int
    title: str
    category: Category
    creator: str | None = None
    year: int | None = None
    recommender: str | None = None
    artwork_url: str | None = None
    is_done: bool


class ImportPreview(ApiModel):
    """A null choice does not apply to the file."""

    columns: list[str] = Field(default=[])
    mapping: dict[MappedField, str] = Field(default={})
    default_category: Category | None = None
    date_order: DateOrder | None = None
    is_finished: bool | None = None
    rows: list[PreviewRow]
    invalid_row_count: int
    premium_record_count: int = Field(description="Records that a free account cannot import.")


class FailedRow(ApiModel):
    number: int
    title: str
    reason: RowFailure


class AdjustedRow(ApiModel):
    """A row that was imported with one of its values shortened or left out."""

    number: int
    title: str
    reason: RowWarning


class ImportSummary(ApiModel):
    failed_rows: list[FailedRow]
    adjusted_rows: list[AdjustedRow]
    unmatched_item_ids: list[UUID]
    omitted_record_count: int = Field(
        description="Folders, goals, ranked lists and other records of a backup that were left out."
    )


class ImportStatus(ApiModel):
    id: UUID
    file_name: str
    source: Source
    state: JobState
    total: int
    added: int
    skipped: int
    failed: int
    is_undone: bool
    created_at: datetime


class ImportDetails(ImportStatus):
    corrections: ImportCorrections
    preview: ImportPreview
    summary: ImportSummary | None = Field(default=None, description="Null until the job has ended.")


class ImportList(ApiModel):
    imports: list[ImportStatus]
