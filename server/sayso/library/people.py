import unicodedata
from collections.abc import Iterable
from uuid import UUID, uuid4

from sayso.library.models import Person
from sayso.library.writer import LibraryWriter


def find_or_create_people(library: LibraryWriter, names: Iterable[str]) -> dict[str, UUID]:
    """Map each name to a person's id, reusing a person whose name differs only in case."""
    people_by_key = {_build_name_key(person.name): person for person in _list_newest_first(library)}
    person_ids = {}
    for name in names:
        key = _build_name_key(name)
        if key not in people_by_key:
            people_by_key[key] = library.create(Person, uuid4(), name=name.strip())
        person_ids[name] = people_by_key[key].id
    return person_ids


def find_or_create_linked_person(
    library: LibraryWriter, connection_user_id: UUID, name: str
) -> UUID:
    """Return the person linked to a connection, else link an unlinked namesake or a new person."""
    people = _list_newest_first(library)[::-1]
    for person in people:
        if person.connection_user_id == connection_user_id:
            return person.id
    name_key = _build_name_key(name)
    for person in people:
        if person.connection_user_id is None and _build_name_key(person.name) == name_key:
            library.update(person, connection_user_id=connection_user_id)
            return person.id
    return library.create(Person, uuid4(), name=name, connection_user_id=connection_user_id).id


def _list_newest_first(library: LibraryWriter) -> list[Person]:
    return sorted(library.find(Person), key=lambda person: person.created_at, reverse=True)


def _build_name_key(name: str) -> str:
    return unicodedata.normalize("NFC", name).strip().casefold()
