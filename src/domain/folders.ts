import { CATEGORIES } from './categories';
import { createRecord, updateRecord, type RecordEdit } from './edits';
import { getItemFolderId } from './items';
import type { Library } from './library';
import type { Folder } from './records';

/** The default folders in category order, then the user's own in the order that they chose. */
export function sortFolders(folders: Library['folders']): Folder[] {
  return [...folders.values()].sort(
    (first, second) =>
      Number(second.isDefault) - Number(first.isDefault) ||
      first.sortIndex - second.sortIndex ||
      (first.id < second.id ? -1 : 1),
  );
}

export function isFolderNameTaken(
  library: Library,
  name: string,
  exceptFolderId?: string,
): boolean {
  return [...library.folders.values()].some(
    (folder) => folder.id !== exceptFolderId && folder.name.toLowerCase() === name.toLowerCase(),
  );
}

/** The new folder goes last. */
export function createFolder(library: Library, id: string, name: string): RecordEdit {
  const sortIndex =
    Math.max(0, ...[...library.folders.values()].map((folder) => folder.sortIndex)) + 1;
  return createRecord('folder', id, { name, isDefault: false, category: null, sortIndex });
}

/** `customFolders` are the user's own, in their new order. */
export function reorderFolders(customFolders: readonly Folder[]): RecordEdit[] {
  return customFolders.map((folder, index) =>
    updateRecord('folder', folder.id, { sortIndex: CATEGORIES.length + index }),
  );
}

export function countItemsByFolder(library: Library): Map<string, number> {
  const counts = new Map<string, number>();
  for (const item of library.items.values()) {
    const folderId = getItemFolderId(library, item);
    counts.set(folderId, (counts.get(folderId) ?? 0) + 1);
  }
  return counts;
}
