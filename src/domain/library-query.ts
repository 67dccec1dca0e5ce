import { getItemFolderId } from './items';
import { getRecommenderNotes, type Library } from './library';
import { foldText } from './normalize-text';
import { getRecommendingPeople } from './recommenders';
import type { Category, Item, ItemStatus, Person, RecommenderNote } from './records';

export const SORT_ORDERS = ['dateAdded', 'rating', 'mostRecommended'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** A null field does not restrict the result. */
export interface LibraryFilter {
  category: Category | null;
  folderId: string | null;
  status: ItemStatus | null;
  text: string;
}

export const EMPTY_FILTER: LibraryFilter = {
  category: null,
  folderId: null,
  status: null,
  text: '',
};

// Phone keyboards type a curly apostrophe where the catalog has a straight one.
const APOSTROPHES = /['’]/g;

function toSearchText(text: string): string {
  return foldText(text).replace(APOSTROPHES, '');
}

/** Records are immutable, so an edited record is a new key and its text is computed again. */
function cacheSearchText<Source extends object>(readText: (source: Source) => string) {
  const cache = new WeakMap<Source, string>();
  return (source: Source): string => {
    let text = cache.get(source);
    if (text === undefined) {
      text = toSearchText(readText(source));
      cache.set(source, text);
    }
    return text;
  };
}

const getItemText = cacheSearchText(
  (item: Item) =>
    `${item.title} ${item.creator ?? ''} ${item.address ?? ''} ${item.reason ?? ''} ${item.note ?? ''}`,
);
const getNoteText = cacheSearchText((note: RecommenderNote) => note.reason ?? '');
const getPersonText = cacheSearchText((person: Person) => person.name);

function filterByWord(library: Library, items: Item[], word: string): Item[] {
  const personIds = new Set<string | null>();
  for (const person of library.people.values()) {
    if (getPersonText(person).includes(word)) personIds.add(person.id);
  }
  const isNoteMatch = (note: RecommenderNote) =>
    personIds.has(note.personId) || getNoteText(note).includes(word);
  return items.filter(
    (item) =>
      getItemText(item).includes(word) ||
      personIds.has(item.recommenderId) ||
      getRecommenderNotes(library, item.id).some(isNoteMatch),
  );
}

/** Keeps the order of `items`. Every word of `text` must occur in the item, in any field. */
function filterItems(
  library: Library,
  items: readonly Item[],
  { category, folderId, status, text }: LibraryFilter,
): Item[] {
  let matches = items.filter(
    (item) =>
      (category === null || item.category === category) &&
      (status === null || item.status === status) &&
      (folderId === null || getItemFolderId(library, item) === folderId),
  );
  for (const word of toSearchText(text).split(/\s+/).filter(Boolean)) {
    matches = filterByWord(library, matches, word);
  }
  return matches;
}

function compareNewestFirst(first: Item, second: Item): number {
  if (first.createdAt !== second.createdAt) return first.createdAt > second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/** A stable sort by descending score, in linear time for the few distinct scores of a library. */
function sortByScore(items: Item[], getScore: (item: Item) => number): Item[] {
  const itemsByScore = new Map<number, Item[]>();
  for (const item of items) {
    const score = getScore(item);
    const group = itemsByScore.get(score);
    if (group) group.push(item);
    else itemsByScore.set(score, [item]);
  }
  return [...itemsByScore]
    .sort(([first], [second]) => second - first)
    .flatMap(([, group]) => group);
}

const newestFirstCache = new WeakMap<Library['items'], Item[]>();

function getItemsNewestFirst({ items }: Library): Item[] {
  const sortedItems = newestFirstCache.get(items) ?? [...items.values()].sort(compareNewestFirst);
  newestFirstCache.set(items, sortedItems);
  return sortedItems;
}

/** Ties are newest first. A rating of zero sorts before a missing rating. */
export function queryItems(library: Library, filter: LibraryFilter, sortOrder: SortOrder): Item[] {
  const items = filterItems(library, getItemsNewestFirst(library), filter);
  switch (sortOrder) {
    case 'dateAdded':
      return items;
    case 'rating':
      return sortByScore(items, (item) => item.rating ?? -1);
    case 'mostRecommended':
      return sortByScore(items, (item) => getRecommendingPeople(library, item).length);
  }
}
