import type { Folder, Goal, Item, Person, RankedList, RecommenderNote, Season } from './records';

/**
 * An immutable snapshot of one account's records, keyed by id. An edit replaces only the maps and
 * records that it changes, so reference equality detects a change.
 */
export interface Library {
  readonly ownerId: string;
  readonly items: ReadonlyMap<string, Item>;
  readonly seasons: ReadonlyMap<string, Season>;
  readonly recommenderNotes: ReadonlyMap<string, RecommenderNote>;
  readonly people: ReadonlyMap<string, Person>;
  readonly folders: ReadonlyMap<string, Folder>;
  readonly goals: ReadonlyMap<string, Goal>;
  readonly rankedLists: ReadonlyMap<string, RankedList>;
  /** Sorted by season number. */
  readonly seasonsByItemId: ReadonlyMap<string, readonly Season[]>;
  /** Sorted by `createdAt`, oldest first. */
  readonly notesByItemId: ReadonlyMap<string, readonly RecommenderNote[]>;
  /** Maps the id of an item that the server merged into a duplicate to the surviving id. */
  readonly survivingIds: ReadonlyMap<string, string>;
}

const NO_RECORDS: readonly never[] = [];

export function createEmptyLibrary(ownerId: string): Library {
  return {
    ownerId,
    items: new Map(),
    seasons: new Map(),
    recommenderNotes: new Map(),
    people: new Map(),
    folders: new Map(),
    goals: new Map(),
    rankedLists: new Map(),
    seasonsByItemId: new Map(),
    notesByItemId: new Map(),
    survivingIds: new Map(),
  };
}

/** Returns the item with `itemId`, or the item that it was merged into. */
export function getItem(library: Library, itemId: string): Item | undefined {
  return library.items.get(itemId) ?? library.items.get(library.survivingIds.get(itemId) ?? itemId);
}

/** Returns undefined for a null `personId` and for a deleted person. */
export function getPerson(library: Library, personId: string | null): Person | undefined {
  return personId === null ? undefined : library.people.get(personId);
}

export function getSeasons(library: Library, itemId: string): readonly Season[] {
  return library.seasonsByItemId.get(itemId) ?? NO_RECORDS;
}

export function getRecommenderNotes(library: Library, itemId: string): readonly RecommenderNote[] {
  return library.notesByItemId.get(itemId) ?? NO_RECORDS;
}
