"""Writes the records of a backup under their own ids."""

from collections.abc import Sequence
from uuid import UUID

from sayso.imports.backup.reader import BackupRecord
from sayso.library.models import Person, SyncedRecord
from sayso.library.people import build_name_key
from sayso.library.writer import LibraryWriter


def restore_records(
    library: LibraryWriter, model: type[SyncedRecord], records: Sequence[BackupRecord]
) -> int:
    """Create or undelete each record that is not live, and return their number."""
    library.load(model, [record.id for record in records])
    restored_count = 0
    for record in records:
        saved = library.get(model, record.id)
        if saved is None:
            library.create(model, record.id, **record.values)
        elif saved.is_deleted:
            saved.cascade_sources = {}
            library.update(saved, is_deleted=False, merged_into_id=None, **record.values)
        else:
            continue
        restored_count += 1
    return restored_count


def restore_people(library: LibraryWriter, people: Sequence[BackupRecord]) -> dict[UUID, UUID]:
    """Restore `people`, reusing namesakes. Map each id in the backup to the id in the library."""
    backup_ids = {person.id for person in people}
    saved_people = library.find(Person)
    saved_ids = {person.id for person in saved_people}
    id_by_name = {build_name_key(p.name): p.id for p in saved_people if p.id not in backup_ids}
    person_ids = {
        person.id: person.id
        if person.id in saved_ids
        else id_by_name.get(build_name_key(person.values["name"]), person.id)
        for person in people
    }
    # A connection needs the other user's consent, so a file cannot restore the link to one.
    new_people = [
        BackupRecord(person.id, {**person.values, "connection_user_id": None})
        for person in people
        if person_ids[person.id] not in saved_ids
    ]
    restore_records(library, Person, new_people)
    return person_ids
