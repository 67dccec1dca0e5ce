import { getDefaultFolderId } from './derived-ids';
import { updateRecord, type RecordEdit } from './edits';
import { getSeasons, type Library } from './library';
import type { Category, Item, RecordFields } from './records';
import { setSeasonCount } from './seasons';

/** An item's editable fields as text. An empty string is no value. */
export interface ItemFormValues {
  category: Category;
  title: string;
  creator: string;
  year: string;
  address: string;
  seasonCount: string;
  note: string;
  link: string;
}

export function getItemFormValues(library: Library, item: Item): ItemFormValues {
  return {
    category: item.category,
    title: item.title,
    creator: item.creator ?? '',
    year: String(item.year ?? ''),
    address: item.address ?? '',
    seasonCount: String(getSeasons(library, item.id).at(-1)?.number ?? ''),
    note: item.note ?? '',
    link: item.link ?? '',
  };
}

/** Writes only what differs from `initialValues`, so that a field synced meanwhile is not reverted. */
export function editItem(
  library: Library,
  item: Item,
  initialValues: ItemFormValues,
  values: ItemFormValues,
): RecordEdit[] {
  const isChanged = (name: keyof ItemFormValues) => values[name] !== initialValues[name].trim();
  const fields: Partial<RecordFields<'item'>> = {};

  if (isChanged('title')) fields.title = values.title;
  if (isChanged('year')) fields.year = values.year === '' ? null : Number(values.year);
  for (const name of ['creator', 'address', 'note', 'link'] as const) {
    if (isChanged(name)) fields[name] = values[name] || null;
  }
  if (isChanged('category')) {
    fields.category = values.category;
    const isInOwnFolder = library.folders.get(item.folderId)?.isDefault === false;
    if (!isInOwnFolder) fields.folderId = getDefaultFolderId(library.ownerId, values.category);
  }

  const seasonCount = values.category === 'tv' ? Number(values.seasonCount) : 0;
  const seasonEdits =
    isChanged('seasonCount') || isChanged('category')
      ? setSeasonCount(library, item, seasonCount)
      : [];
  return [updateRecord('item', item.id, fields), ...seasonEdits];
}
