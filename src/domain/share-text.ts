import { CATEGORIES } from './categories';
import type { Category, Item } from './records';

export type SharedItem = Pick<Item, 'category' | 'title'> &
  Partial<Pick<Item, 'year' | 'creator' | 'address'>>;

// These strings are a format that any version of the app must parse, so they are not localized.
const SIGNATURE = 'Shared from Sayso';
const CATEGORY_LABELS: Record<Category, string> = {
  movie: 'movie',
  tv: 'TV show',
  book: 'book',
  music: 'album',
  podcast: 'podcast',
  place: 'place',
};

const SHARE_TEXT = new RegExp(
  `“(.+)” \\((${Object.values(CATEGORY_LABELS).join('|')})(?:, (-?\\d{1,4}))?\\)` +
    `(?: by (.+)| at (.+))? ${SIGNATURE}`,
);

/** Describes `item` for someone without the app. It holds no note, reason, recommender or link. */
export function formatShareText({ category, title, year, creator, address }: SharedItem): string {
  const details = [CATEGORY_LABELS[category], year].filter(Boolean).join(', ');
  const origin = category === 'place' ? address && `at ${address}` : creator && `by ${creator}`;
  const description = [`“${title}”`, `(${details})`, origin].filter(Boolean).join(' ');
  return `${description}\n${SIGNATURE}`;
}

/**
 * Finds the output of `formatShareText` in `text`, also after a single-line field has replaced its
 * line break with a space. `otherText` is what surrounds it.
 */
export function parseShareText(text: string): { item: SharedItem; otherText: string } | null {
  const line = text.replace(/\s+/g, ' ');
  const match = line.includes(SIGNATURE) ? SHARE_TEXT.exec(line) : null;
  if (!match) return null;
  const [shareText, title, label, year, creator, address] = match;
  const category = CATEGORIES.find((candidate) => CATEGORY_LABELS[candidate] === label);
  if (!title || !category) return null;
  return {
    item: { category, title, year: year ? Number(year) : undefined, creator, address },
    otherText: line.replace(shareText, '').trim(),
  };
}
