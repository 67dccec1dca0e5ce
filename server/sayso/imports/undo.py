"""Deletes what an import created."""

from uuid import UUID

from sqlalchemy.orm import Session

from sayso.core.hints import publish_hint
from sayso.imports.errors import ImportStateError
from sayso.imports.models import ImportJob
from sayso.imports.service import get_job, list_batches
from sayso.library.cascades import delete_records
from sayso.library.models import Item, Person, RecommenderNote
from sayso.library.writer import LibraryWriter, open_library
from sayso.sync.entities import ENTITIES
from sayso.sync.schemas import EntityName

# Seasons are deleted with their item. People come last, once nothing imported refers to them.
_UNDONE_ENTITIES: tuple[EntityName, ...] = (
    "item",
    "recommenderNote",
    "rankedList",
    "goal",
    "folder",
    "person",
)


def list_created_ids(library: LibraryWriter) -> dict[str, list[str]]:
    """Return by entity name the ids of the records that `library` created or undeleted."""
    return {
        name: [str(r.id) for r in library.list_changed(ENTITIES[name].model, "is_deleted")]
        for name in _UNDONE_ENTITIES
    }


def undo_job(session: Session, owner_id: UUID, job_id: UUID) -> ImportJob:
    """Delete the job's records. Undoing it again changes nothing."""
    with open_library(session, owner_id) as library:
        job = get_job(session, owner_id, job_id, with_lock=True)
        if job.state not in ("done", "error"):
            raise ImportStateError("The import has not ended.")
        if job.is_undone:
            return job
        batches = list_batches(session, job)
        for name in _UNDONE_ENTITIES:
            ids = {UUID(id_) for batch in batches for id_ in batch.created_ids[name]}
            if name == "person":
                ids -= _find_people_in_use(library, ids)
            delete_records(library, ENTITIES[name].model, ids)
        job.is_undone = True
        publish_hint(session, owner_id, "import")
        return job


def _find_people_in_use(library: LibraryWriter, ids: set[UUID]) -> set[UUID | None]:
    """Return the people whom the user has since credited elsewhere or linked to a connection."""
    return {
        *(item.recommender_id for item in library.find_by(Item, Item.recommender_id, ids)),
        *(n.person_id for n in library.find_by(RecommenderNote, RecommenderNote.person_id, ids)),
        *(person.id for person in library.load(Person, ids).values() if person.connection_user_id),
    }
