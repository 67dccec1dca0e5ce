import type { Category } from './records';

/** In display order. A default folder's id is derived from its category's index here. */
export const CATEGORIES = [
  'movie',
  'tv',
  'book',
  'music',
  'podcast',
  'place',
] as const satisfies readonly Category[];
