import { getDefaultFolderId } from './derived-ids';
import { updateRecord, type RecordEdit } from './edits';
import type { Library } from './library';
import { addRecommender, getRecommendingPeople } from './recommenders';
import type { Item } from './records';
import { setItemDone } from './seasons';

export function setItemsDone(
  library: Library,
  items: readonly Item[],
  isDone: boolean,
): RecordEdit[] {
  const now = new Date();
  return items.flatMap((item) => setItemDone(library, item, isDone, now));
}

/** A null `folderId` moves each item to the default folder of its own category. */
export function moveItems(
  library: Library,
  items: readonly Item[],
  folderId: string | null,
): RecordEdit[] {
  return items.map((item) =>
    updateRecord('item', item.id, {
      folderId: folderId ?? getDefaultFolderId(library.ownerId, item.category),
    }),
  );
}

/** Credits a person on each item. An item's other recommenders and their reasons stay. */
export function addRecommenderToItems(
  library: Library,
  items: readonly Item[],
  personId: string,
  createNoteId: () => string,
): RecordEdit[] {
  return items.flatMap((item) =>
    getRecommendingPeople(library, item).length > 0
      ? addRecommender(library, item, { personId, reason: null }, createNoteId())
      : [updateRecord('item', item.id, { recommenderId: personId })],
  );
}
