import { deleteRecord, updateRecord, type RecordEdit } from './edits';
import type { Library } from './library';
import { getRecommenders, removeRecommender, updateRecommender } from './recommenders';
import type { Item, Person } from './records';

export function renamePerson(personId: string, name: string): RecordEdit {
  return updateRecord('person', personId, { name });
}

/** Items and reasons stay, because readers treat a deleted person as no person. */
export function deletePerson(personId: string): RecordEdit {
  return deleteRecord('person', personId);
}

export function findLinkedPerson(
  people: Library['people'],
  connectionUserId: string,
): Person | undefined {
  return [...people.values()].find((person) => person.connectionUserId === connectionUserId);
}

export function unlinkPerson(personId: string): RecordEdit {
  return updateRecord('person', personId, { connectionUserId: null });
}

/** A connection has one linked person, so any other person linked to it is unlinked. */
export function linkPerson(
  library: Library,
  personId: string,
  connectionUserId: string,
): RecordEdit[] {
  const previousPeople = [...library.people.values()].filter(
    (person) => person.connectionUserId === connectionUserId && person.id !== personId,
  );
  return [
    ...previousPeople.map((person) => unlinkPerson(person.id)),
    updateRecord('person', personId, { connectionUserId }),
  ];
}

/** Leaves `target` with one recommendation of `item` per distinct reason, and at least one. */
function mergeRecommenders(
  library: Library,
  item: Item,
  source: Person,
  target: Person,
): RecordEdit[] {
  const recommenders = getRecommenders(library, item).filter(
    ({ person }) => person?.id === source.id || person?.id === target.id,
  );
  if (!recommenders.some(({ person }) => person?.id === source.id)) return [];
  const reasons = [...new Set(recommenders.map(({ reason }) => reason).filter(Boolean))];
  return recommenders.map(({ noteId }, index) =>
    index === 0 || index < reasons.length
      ? updateRecommender(item.id, noteId, { personId: target.id, reason: reasons[index] ?? null })
      : removeRecommender(item.id, noteId),
  );
}

/** Moves the recommendations of `source` to `target`, and its link if `target` has none. */
export function mergePeople(library: Library, source: Person, target: Person): RecordEdit[] {
  return [
    ...[...library.items.values()].flatMap((item) =>
      mergeRecommenders(library, item, source, target),
    ),
    updateRecord('person', target.id, {
      connectionUserId: target.connectionUserId ?? source.connectionUserId,
    }),
    deletePerson(source.id),
  ];
}
