import { getDefaultFolderId } from './derived-ids';
import { createRecord, deleteRecord, type RecordEdit } from './edits';
import { getRecommenderNotes, getSeasons, type Library } from './library';
import type { Item, RecordFields } from './records';
import { createSeasons } from './seasons';

export interface ItemDraft extends Partial<RecordFields<'item'>> {
  id: string;
  category: Item['category'];
  title: string;
  seasonCount?: number | null;
}

/** The values of a new item's optional fields. */
export const ITEM_DEFAULTS = {
  externalSource: 'manual',
  externalId: null,
  artworkUrl: null,
  description: null,
  year: null,
  creator: null,
  rating: null,
  ratingSource: null,
  trailerUrl: null,
  address: null,
  lat: null,
  lng: null,
  recommenderId: null,
  reason: null,
  note: null,
  status: 'todo',
  doneAt: null,
  needsEnrichment: false,
  link: null,
  photoId: null,
  verdict: null,
  verdictAsked: false,
} satisfies Partial<Item>;

/** Creates an item and its seasons. Without `draft.folderId` it goes in the default folder. */
export function createItem(library: Library, draft: ItemDraft): RecordEdit[] {
  const { id, seasonCount, category, title, ...optionalFields } = draft;
  const definedFields = Object.entries(optionalFields).filter(([, value]) => value !== undefined);
  const fields: RecordFields<'item'> = {
    ...ITEM_DEFAULTS,
    category,
    title,
    folderId: getDefaultFolderId(library.ownerId, category),
    createdAt: new Date().toISOString(),
    ...Object.fromEntries(definedFields),
  };
  return [
    createRecord('item', id, fields),
    ...createSeasons(id, 1, seasonCount ?? 0, fields.status === 'done'),
  ];
}

/** Deletes items with their seasons and recommender notes. */
export function deleteItems(library: Library, itemIds: readonly string[]): RecordEdit[] {
  return itemIds.flatMap((itemId) => [
    ...getSeasons(library, itemId).map((season) => deleteRecord('season', season.id)),
    ...getRecommenderNotes(library, itemId).map((note) => deleteRecord('recommenderNote', note.id)),
    deleteRecord('item', itemId),
  ]);
}

/** Returns the id of the item's folder, or of its default folder if that folder is deleted. */
export function getItemFolderId(library: Library, item: Item): string {
  return library.folders.has(item.folderId)
    ? item.folderId
    : getDefaultFolderId(library.ownerId, item.category);
}
