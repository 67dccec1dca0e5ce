import type { Library } from './library';
import { normalizeText } from './normalize-text';
import type { Item } from './records';

export type DuplicateCandidate = Pick<Item, 'category' | 'title'> &
  Partial<Pick<Item, 'externalId' | 'year' | 'creator' | 'address'>>;

/** Items are immutable, so a cached title is valid for as long as its key is reachable. */
const normalizedTitles = new WeakMap<Item, string>();

function getNormalizedTitle(item: Item): string {
  const title = normalizedTitles.get(item) ?? normalizeText(item.title);
  normalizedTitles.set(item, title);
  return title;
}

function isTextConflict(first: string | null, second: string | null | undefined): boolean {
  return !!first && !!second && normalizeText(first) !== normalizeText(second);
}

function hasConflictingDetails(item: Item, candidate: DuplicateCandidate): boolean {
  return (
    (!!item.year && !!candidate.year && item.year !== candidate.year) ||
    isTextConflict(item.creator, candidate.creator) ||
    isTextConflict(item.address, candidate.address)
  );
}

/**
 * Finds the saved item with the candidate's category and `externalId`. Where either has no
 * `externalId`, the same normalized title with no conflicting year, creator or address matches.
 */
export function findDuplicate(library: Library, candidate: DuplicateCandidate): Item | undefined {
  const title = normalizeText(candidate.title);
  let titleMatch: Item | undefined;
  for (const item of library.items.values()) {
    if (item.category !== candidate.category) continue;
    if (item.externalId && candidate.externalId) {
      if (item.externalId === candidate.externalId) return item;
    } else if (getNormalizedTitle(item) === title && !hasConflictingDetails(item, candidate)) {
      titleMatch ??= item;
    }
  }
  return titleMatch;
}
