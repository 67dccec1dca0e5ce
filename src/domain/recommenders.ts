import { createRecord, deleteRecord, updateRecord, type RecordEdit } from './edits';
import { getPerson, getRecommenderNotes, type Library } from './library';
import type { Item, Person } from './records';

/** One recommendation of an item. At least one of `person` and `reason` is set. */
export interface Recommender {
  /** Null for the first recommender, which is stored on the item itself. */
  noteId: string | null;
  person: Person | null;
  reason: string | null;
}

export interface RecommenderFields {
  personId: string | null;
  reason: string | null;
}

/** Presents the item's own recommender and its recommender notes as one list, oldest first. */
export function getRecommenders(library: Library, item: Item): Recommender[] {
  const recommenders: Recommender[] = [
    { noteId: null, person: getPerson(library, item.recommenderId) ?? null, reason: item.reason },
  ];
  for (const { id, personId, reason } of getRecommenderNotes(library, item.id)) {
    recommenders.push({ noteId: id, person: getPerson(library, personId) ?? null, reason });
  }
  return recommenders.filter(({ person, reason }) => person || reason);
}

/** Returns each existing person who recommended `item` once, for counts, filters and stats. */
export function getRecommendingPeople(library: Library, item: Item): Person[] {
  const firstPerson = getPerson(library, item.recommenderId);
  const people = firstPerson ? [firstPerson] : [];
  for (const note of getRecommenderNotes(library, item.id)) {
    const person = getPerson(library, note.personId);
    if (person && !people.includes(person)) people.push(person);
  }
  return people;
}

/** Edits the recommender identified by `Recommender.noteId`. */
export function updateRecommender(
  itemId: string,
  noteId: string | null,
  { personId, reason }: RecommenderFields,
): RecordEdit {
  if (noteId === null) return updateRecord('item', itemId, { recommenderId: personId, reason });
  return updateRecord('recommenderNote', noteId, { personId, reason });
}

export function removeRecommender(itemId: string, noteId: string | null): RecordEdit {
  if (noteId === null) return updateRecord('item', itemId, { recommenderId: null, reason: null });
  return deleteRecord('recommenderNote', noteId);
}

/** Adds a recommender without overwriting another. `newNoteId` is used only if a note is needed. */
export function addRecommender(
  library: Library,
  item: Item,
  fields: RecommenderFields,
  newNoteId: string,
): RecordEdit[] {
  if (!fields.personId && !fields.reason) return [];
  const recommenders = getRecommenders(library, item);
  if (recommenders.length === 0) return [updateRecommender(item.id, null, fields)];

  const samePerson = recommenders.filter(({ person }) => (person?.id ?? null) === fields.personId);
  if (samePerson.some(({ reason }) => !fields.reason || reason === fields.reason)) return [];
  const withoutReason = samePerson.find(({ reason }) => !reason);
  if (withoutReason) return [updateRecommender(item.id, withoutReason.noteId, fields)];

  const createdAt = new Date().toISOString();
  return [createRecord('recommenderNote', newNoteId, { itemId: item.id, ...fields, createdAt })];
}
