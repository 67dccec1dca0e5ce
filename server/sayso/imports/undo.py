"""Deletes what an import created, except what the user has changed or used since."""

from collections.abc import Set
from uuid import UUID

from sqlalchemy.orm import Session

from sayso.core.hints import publish_hint
from sayso.imports.errors import ImportStateError
from sayso.imports.models import ImportJob
from sayso.imports.service import get_job, list_batches
from sayso.library.cascades import delete_records
from sayso.library.models import Item, Person, RankedList, RecommenderNote, Season
from sayso.library.writer import LibraryWriter, match_any, open_library
from sayso.sync.entities import ENTITIES
from sayso.sync.schemas import EntityName

# In order of deletion: a record that stays keeps those after it. Seasons follow their item.
_UNDONE_ENTITIES: tuple[EntityName, ...] = (
    "rankedList",
    "goal",
    "item",
    "recommenderNote",
    "folder",
    "person",
)
# The fields that "Find details" does not write, so reviewing an import does not prevent its undo.
_PERSONAL_ITEM_FIELDS = frozenset(
    ["note", "reason", "recommender_id", "status", "done_at", "verdict", "photo_id", "folder_id"]
)

CreatedIds = dict[EntityName, set[UUID]]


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
        created_ids = {
            name: {UUID(id_) for batch in batches for id_ in batch.created_ids[name]}
            for name in _UNDONE_ENTITIES
        }
        for name, ids in created_ids.items():
            kept_ids = _find_kept_ids(library, name, created_ids)
            delete_records(library, ENTITIES[name].model, ids.difference(kept_ids))
        job.is_undone = True
        publish_hint(session, owner_id, "import")
        return job


def _find_kept_ids(
    library: LibraryWriter, name: EntityName, created_ids: CreatedIds
) -> Set[UUID | None]:
    """Return the records of entity `name` that a device has edited or another record uses."""
    if name == "item":
        return _find_kept_items(library, created_ids)
    ids = created_ids[name]
    records = library.load(ENTITIES[name].model, ids).values()
    edited_ids = {record.id for record in records if record.field_times}
    match name:
        case "recommenderNote":
            notes = library.find_by(RecommenderNote, RecommenderNote.item_id, created_ids["item"])
            return edited_ids | {note.id for note in notes}
        case "folder":
            items = library.find_by(Item, Item.folder_id, ids)
            return edited_ids | {item.folder_id for item in items}
        case "person":
            return _find_people_in_use(library, ids) | edited_ids
    return edited_ids


def _find_kept_items(library: LibraryWriter, created_ids: CreatedIds) -> set[UUID | None]:
    ids = created_ids["item"]
    items = library.load(Item, ids).values()
    seasons = library.find_by(Season, Season.item_id, ids)
    notes = library.find_by(RecommenderNote, RecommenderNote.item_id, ids)
    merged_items = library.find(Item, match_any(Item.merged_into_id, ids), include_deleted=True)
    return {
        *(item.id for item in items if _has_personal_edit(item)),
        *(season.item_id for season in seasons if season.done and season.field_times),
        *(
            note.item_id
            for note in notes
            if note.field_times or note.id not in created_ids["recommenderNote"]
        ),
        *(
            item.merged_into_id
            for item in merged_items
            if item.id not in ids or _has_personal_edit(item)
        ),
        *(item_id for ranked_list in library.find(RankedList) for item_id in ranked_list.item_ids),
    }


def _has_personal_edit(item: Item) -> bool:
    """Only a device's write gives a field a time."""
    return not _PERSONAL_ITEM_FIELDS.isdisjoint(item.field_times)


def _find_people_in_use(library: LibraryWriter, ids: set[UUID]) -> set[UUID | None]:
    """Return the people whom the user has since credited elsewhere or linked to a connection."""
    return {
        *(item.recommender_id for item in library.find_by(Item, Item.recommender_id, ids)),
        *(n.person_id for n in library.find_by(RecommenderNote, RecommenderNote.person_id, ids)),
        *(person.id for person in library.load(Person, ids).values() if person.connection_user_id),
    }
