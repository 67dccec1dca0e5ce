"""Stores the uploaded file of a job and turns it into a plan."""

from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sayso.adapters.files import get_user_key
from sayso.artwork.keys import get_photo_directory_key
from sayso.core.runtime import Runtime
from sayso.imports.backup.plan import BackupPlan
from sayso.imports.backup.reader import is_backup, read_backup
from sayso.imports.errors import FileTooLargeError
from sayso.imports.limits import MAX_BACKUP_BYTES, MEBIBYTE
from sayso.imports.models import ImportJob
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.pipeline import parse_file
from sayso.imports.parsing.types import ImportOptions
from sayso.imports.plan import ImportPlan
from sayso.imports.row_plan import RowPlan
from sayso.imports.schemas import ImportCorrections


def get_upload_key(job: ImportJob) -> str:
    return get_user_key(job.owner_id, "imports", str(job.id))


def read_upload(runtime: Runtime, job: ImportJob) -> Document:
    """Raise FileNotFoundError once the job has ended or expired."""
    path = runtime.adapters.files.get_path(get_upload_key(job))
    return Document(job.file_name, path.read_bytes())


def build_plan(
    runtime: Runtime,
    owner_id: UUID,
    document: Document,
    corrections: ImportCorrections,
    imported_at: datetime,
) -> ImportPlan:
    """Parse `document`. A backup is restored as such, whatever source `corrections` names."""
    if not is_backup(document):
        return RowPlan(parse_file(document, ImportOptions(**dict(corrections))), imported_at)
    if len(document.data) > MAX_BACKUP_BYTES:
        raise FileTooLargeError(f"The export is larger than {MAX_BACKUP_BYTES // MEBIBYTE} MB.")
    return BackupPlan(read_backup(document), _list_photo_ids(runtime, owner_id))


def _list_photo_ids(runtime: Runtime, owner_id: UUID) -> set[UUID]:
    photo_ids = set()
    for name in runtime.adapters.files.list_names(get_photo_directory_key(owner_id)):
        # An upload in progress has a temporary name.
        with suppress(ValueError):
            photo_ids.add(UUID(name.partition(".")[0]))
    return photo_ids
