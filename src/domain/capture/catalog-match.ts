import type { CatalogResult } from '@/api/catalog';

import { getDefaultFolderId } from '../derived-ids';
import { updateRecord, type RecordEdit } from '../edits';
import { getItemFolderId, type ItemDraft } from '../items';
import { getSeasons, type Library } from '../library';
import { normalizeText } from '../normalize-text';
import type { Item } from '../records';
import { createSeasons, setSeasonCount } from '../seasons';

export type NewItem = Omit<ItemDraft, 'id'>;

/** Fields that only a catalog fills. Those of a group describe one fact and change together. */
const CATALOG_FIELD_GROUPS = [
  ['artworkUrl'],
  ['description'],
  ['rating', 'ratingSource'],
  ['trailerUrl'],
] as const;
/** Fields that the user can also type or paste. */
const EDITABLE_FIELD_GROUPS = [['year'], ['creator'], ['address'], ['lat', 'lng']] as const;

function getMatchFields(entry: CatalogResult) {
  return {
    category: entry.category,
    externalSource: entry.category === 'place' ? 'places' : 'catalog',
    externalId: entry.id,
    needsEnrichment: false,
  } as const;
}

export function toNewItem(entry: CatalogResult): NewItem {
  const fields = [...CATALOG_FIELD_GROUPS, ...EDITABLE_FIELD_GROUPS].flat();
  return {
    ...Object.fromEntries(fields.map((field) => [field, entry[field]])),
    ...getMatchFields(entry),
    title: entry.title,
    seasonCount: entry.seasonCount,
  };
}

/** True when choosing `entry` would replace a title that the user wrote with a different one. */
export function hasOwnTitle(
  item: Item,
  previous: CatalogResult | null,
  entry: CatalogResult,
): boolean {
  return item.title !== previous?.title && normalizeText(item.title) !== normalizeText(entry.title);
}

/** Replaces the details that are empty or came from `previous`, and keeps the user's own. */
function replaceDetails(item: Item, previous: CatalogResult | null, entry: CatalogResult | null) {
  const groups = [
    ...CATALOG_FIELD_GROUPS.filter(([field]) => item.externalId || item[field] === null),
    ...EDITABLE_FIELD_GROUPS.filter(
      ([field]) => item[field] === null || item[field] === previous?.[field],
    ),
  ];
  return Object.fromEntries(groups.flat().map((field) => [field, entry?.[field] ?? null]));
}

/** Keeps the seasons that the user added or has progress in. A finished show stays finished. */
function replaceSeasons(
  library: Library,
  item: Item,
  previous: CatalogResult | null,
  entry: CatalogResult | null,
): RecordEdit[] {
  if ((entry ?? item).category !== 'tv') return setSeasonCount(library, item, 0);
  const seasons = getSeasons(library, item.id);
  const currentCount = seasons.at(-1)?.number ?? 0;
  const hasProgress = item.status === 'todo' && seasons.some((season) => season.done);
  const keptCount = hasProgress || currentCount !== previous?.seasonCount ? currentCount : 0;
  const seasonCount = Math.max(keptCount, entry?.seasonCount ?? 0);
  return seasonCount < currentCount
    ? setSeasonCount(library, item, seasonCount)
    : createSeasons(item.id, currentCount + 1, seasonCount, item.status === 'done');
}

interface MatchChange {
  /** The entry of `item.externalId`, or null if there is none. */
  previous: CatalogResult | null;
  entry: CatalogResult;
  title: string;
}

/** Matches `item` with `entry`. If another item has that entry, the server merges the two. */
export function changeMatch(
  library: Library,
  item: Item,
  { previous, entry, title }: MatchChange,
): RecordEdit[] {
  const isInDefaultFolder =
    getItemFolderId(library, item) === getDefaultFolderId(library.ownerId, item.category);
  return [
    updateRecord('item', item.id, {
      ...replaceDetails(item, previous, entry),
      ...getMatchFields(entry),
      title,
      folderId: isInDefaultFolder ? getDefaultFolderId(library.ownerId, entry.category) : undefined,
    }),
    ...replaceSeasons(library, item, previous, entry),
  ];
}

/** `needsEnrichment` is cleared so that the server does not match the item again. */
export function removeMatch(
  library: Library,
  item: Item,
  previous: CatalogResult | null,
): RecordEdit[] {
  return [
    updateRecord('item', item.id, {
      ...replaceDetails(item, previous, null),
      externalSource: 'manual',
      externalId: null,
      needsEnrichment: false,
    }),
    ...replaceSeasons(library, item, previous, null),
  ];
}
