import { getDefaultFolderId } from '../derived-ids';
import { isFolderLocked } from '../entitlements';
import type { Library } from '../library';
import type { Category } from '../records';

const STICKY_PERSON_DURATION_MS = 5 * 60 * 1000;

/** Returns the first of `candidateIds` that can receive an item of `category`, or its default folder. */
export function chooseFolderId(
  library: Library,
  category: Category,
  candidateIds: readonly (string | undefined)[],
  isPremium: boolean,
): string {
  const defaultFolderId = getDefaultFolderId(library.ownerId, category);
  const folderId = candidateIds.find((id) => {
    const folder = library.folders.get(id ?? '');
    if (!folder || isFolderLocked(folder, isPremium)) return false;
    return !folder.isDefault || folder.id === defaultFolderId;
  });
  return folderId ?? defaultFolderId;
}

/** Returns the last recommender's id until `STICKY_PERSON_DURATION_MS` after that save. */
export function getStickyPersonId(
  lastRecommender: { personId: string; savedAt: string } | null,
  now = new Date(),
): string | null {
  if (!lastRecommender) return null;
  const ageMs = now.getTime() - Date.parse(lastRecommender.savedAt);
  return ageMs < STICKY_PERSON_DURATION_MS ? lastRecommender.personId : null;
}
