import { createRecord, type RecordEdit } from './edits';
import type { Library } from './library';
import type { Person } from './records';

function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Matches `name` ignoring case and surrounding whitespace. */
export function findPersonByName(library: Library, name: string): Person | undefined {
  const nameKey = getNameKey(name);
  return [...library.people.values()].find((person) => getNameKey(person.name) === nameKey);
}

export function createPerson(
  id: string,
  name: string,
  connectionUserId: string | null = null,
): RecordEdit {
  return createRecord('person', id, {
    name: name.trim(),
    connectionUserId,
    createdAt: new Date().toISOString(),
  });
}

/** `newPersonId` is used only when no person has this `name`. */
export function findOrCreatePerson(
  library: Library,
  name: string,
  newPersonId: string,
): { personId: string; edits: RecordEdit[] } {
  const person = findPersonByName(library, name);
  return person
    ? { personId: person.id, edits: [] }
    : { personId: newPersonId, edits: [createPerson(newPersonId, name)] };
}
