import { createRecord, updateRecord, type RecordEdit } from './edits';
import { getItem, type Library } from './library';
import { LIMITS } from './limits';
import type { Item, RankedList } from './records';

export function createRankedList(id: string, name: string, itemIds: string[]): RecordEdit {
  return createRecord('rankedList', id, { name, itemIds, createdAt: new Date().toISOString() });
}

/** Skips deleted items, and lists two merged items once. */
export function getRankedItems(library: Library, list: RankedList): Item[] {
  return [...new Set(list.itemIds.flatMap((itemId) => getItem(library, itemId) ?? []))];
}

export function setRankedItems(listId: string, items: readonly Item[]): RecordEdit {
  return updateRecord('rankedList', listId, { itemIds: items.map((item) => item.id) });
}

/** Removes `item` from the list, or appends it. Returns null when the list is full. */
export function toggleRankedItem(
  library: Library,
  list: RankedList,
  item: Item,
): RecordEdit | null {
  const items = getRankedItems(library, list);
  const otherItems = items.filter(({ id }) => id !== item.id);
  if (otherItems.length < items.length) return setRankedItems(list.id, otherItems);
  return items.length < LIMITS.rankedListItems ? setRankedItems(list.id, [...items, item]) : null;
}

export function sortRankedLists(lists: Library['rankedLists']): RankedList[] {
  return [...lists.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

export function formatRankedListText(name: string, items: readonly Item[]): string {
  const lines = items.map(
    ({ title, year }, index) => `${index + 1}. ${title}${year ? ` (${year})` : ''}`,
  );
  return [name, '', ...lines].join('\n');
}
