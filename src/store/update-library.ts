import type { Library } from '@/domain/library';
import {
  COLLECTION_BY_ENTITY,
  type Entity,
  type LibraryRecord,
  type RecommenderNote,
  type Season,
} from '@/domain/records';

import { getVisibleRecord, type Entry } from './entry';

type Child = Season | RecommenderNote;

const compareSeasons = (a: Season, b: Season) => a.number - b.number;
const compareNotes = (a: RecommenderNote, b: RecommenderNote) =>
  a.createdAt + a.id < b.createdAt + b.id ? -1 : 1;

/** Copies `index`, rebuilding only the lists of items that gained, lost or changed a child. */
function updateChildIndex<T extends Child>(
  index: ReadonlyMap<string, readonly T[]>,
  previous: ReadonlyMap<string, T>,
  next: ReadonlyMap<string, T>,
  changedIds: ReadonlySet<string>,
  compare: (a: T, b: T) => number,
): ReadonlyMap<string, readonly T[]> {
  const lists = new Map<string, T[]>();
  function getList(itemId: string): T[] {
    const list =
      lists.get(itemId) ?? index.get(itemId)?.filter(({ id }) => !changedIds.has(id)) ?? [];
    lists.set(itemId, list);
    return list;
  }
  for (const id of changedIds) {
    const before = previous.get(id);
    const after = next.get(id);
    if (before) getList(before.itemId);
    if (after) getList(after.itemId).push(after);
  }

  const updatedIndex = new Map(index);
  lists.forEach((list, itemId) => {
    if (list.length > 0) updatedIndex.set(itemId, list.sort(compare));
    else updatedIndex.delete(itemId);
  });
  return updatedIndex;
}

/** Returns `library` with the visible records of `entries`. Other collections keep their identity. */
export function updateLibrary(library: Library, entries: Iterable<Entry>): Library {
  const copies = new Map<Entity, Map<string, LibraryRecord>>();
  const seasonIds = new Set<string>();
  const noteIds = new Set<string>();
  for (const entry of entries) {
    const { entity, id } = entry;
    let records = copies.get(entity);
    if (!records) {
      records = new Map<string, LibraryRecord>(library[COLLECTION_BY_ENTITY[entity]]);
      copies.set(entity, records);
    }
    const record = getVisibleRecord(entry);
    if (record) records.set(id, record);
    else records.delete(id);
    if (entity === 'season') seasonIds.add(id);
    if (entity === 'recommenderNote') noteIds.add(id);
  }
  if (copies.size === 0) return library;

  const collections = [...copies].map(
    ([entity, records]) => [COLLECTION_BY_ENTITY[entity], records] as const,
  );
  const next = { ...library, ...Object.fromEntries(collections) };
  if (seasonIds.size > 0) {
    next.seasonsByItemId = updateChildIndex(
      library.seasonsByItemId,
      library.seasons,
      next.seasons,
      seasonIds,
      compareSeasons,
    );
  }
  if (noteIds.size > 0) {
    next.notesByItemId = updateChildIndex(
      library.notesByItemId,
      library.recommenderNotes,
      next.recommenderNotes,
      noteIds,
      compareNotes,
    );
  }
  return next;
}
