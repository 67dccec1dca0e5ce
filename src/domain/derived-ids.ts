import { CATEGORIES } from './categories';
import type { Category } from './records';

/** Returns `parentId` XOR `offset` (1 to 255), so that every device derives the same child id. */
function deriveId(parentId: string, offset: number): string {
  const lastByte = parseInt(parentId.slice(-2), 16) ^ offset;
  return parentId.slice(0, -2) + lastByte.toString(16).padStart(2, '0');
}

export function getSeasonId(itemId: string, seasonNumber: number): string {
  return deriveId(itemId, seasonNumber);
}

export function getDefaultFolderId(ownerId: string, category: Category): string {
  return deriveId(ownerId, CATEGORIES.indexOf(category) + 1);
}
