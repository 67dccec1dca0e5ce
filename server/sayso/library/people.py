"""Keeps one person per name."""

import unicodedata
from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID, uuid4

from sayso.library.merging import resolve_survivor
from sayso.library.models import Item, Person, RecommenderNote
from sayso.library.writer import LibraryWriter

_PERSON_REFERENCES = ((Item, Item.recommender_id), (RecommenderNote, RecommenderNote.person_id))


def find_or_create_people(library: LibraryWriter, names: Iterable[str]) -> dict[str, UUID]:
    """Map each name to a person's id, reusing a person whose name differs only in case."""
    people_by_key: dict[str, Person] = {}
    for person in _list_oldest_first(library):
        people_by_key.setdefault(build_name_key(person.name), person)
    person_ids = {}
    for name in names:
        key = build_name_key(name)
        if key not in people_by_key:
            people_by_key[key] = library.create(Person, uuid4(), name=name.strip())
        person_ids[name] = people_by_key[key].id
    return person_ids


def find_or_create_linked_person(
    library: LibraryWriter, connection_user_id: UUID, name: str
) -> UUID:
    """Return the person linked to a connection, else link an unlinked namesake or a new person."""
    people = _list_oldest_first(library)
    for person in people:
        if person.connection_user_id == connection_user_id:
            return person.id
    name_key = build_name_key(name)
    for person in people:
        if person.connection_user_id is None and build_name_key(person.name) == name_key:
            library.update(person, connection_user_id=connection_user_id)
            return person.id
    return library.create(Person, uuid4(), name=name, connection_user_id=connection_user_id).id


def merge_namesakes(library: LibraryWriter) -> None:
    """Merge each person that `library` created into an earlier person with the same name.

    Two people who are linked to different connections stay separate.
    """
    new_people = set(library.list_changed(Person))
    people = _list_oldest_first(library) if new_people else []
    survivors_by_key: dict[str, list[Person]] = defaultdict(list)
    for person in sorted(people, key=lambda person: person in new_people):
        namesakes = survivors_by_key[build_name_key(person.name)]
        survivor = _find_compatible_person(person, namesakes) if person in new_people else None
        if survivor:
            connection_user_id = survivor.connection_user_id or person.connection_user_id
            library.update(survivor, connection_user_id=connection_user_id)
            library.update(person, is_deleted=True, merged_into_id=survivor.id)
        else:
            namesakes.append(person)
    _redirect_person_references(library)


def build_name_key(name: str) -> str:
    return unicodedata.normalize("NFC", name).strip().casefold()


def _find_compatible_person(person: Person, namesakes: list[Person]) -> Person | None:
    for namesake in namesakes:
        if len({person.connection_user_id, namesake.connection_user_id} - {None}) <= 1:
            return namesake
    return None


def _redirect_person_references(library: LibraryWriter) -> None:
    """Repoint references to the people that `library` merged, and any it wrote to a merged one."""
    for model, reference in _PERSON_REFERENCES:
        records = library.list_changed(model, reference.key, "is_deleted")
        person_ids = {getattr(record, reference.key) for record in records} - {None}
        person_ids.update(person.id for person in library.list_changed(Person, "merged_into_id"))
        survivor_ids = {
            person.id: resolve_survivor(library, person).id
            for person in library.load(Person, person_ids).values()
            if person.merged_into_id
        }
        for record in library.find_by(model, reference, survivor_ids):
            library.update(record, **{reference.key: survivor_ids[getattr(record, reference.key)]})


def _list_oldest_first(library: LibraryWriter) -> list[Person]:
    return sorted(library.find(Person), key=lambda person: (person.created_at, person.id))
