import { ITEM_DEFAULTS } from '@/domain/items';
import { formatShareText, parseShareText, type SharedItem } from '@/domain/share-text';

const dune: SharedItem = {
  category: 'movie',
  title: 'Dune',
  year: 2021,
  creator: 'Denis Villeneuve',
};

test('reads as a sentence for someone without the app', () => {
  expect(formatShareText(dune)).toBe('“Dune” (movie, 2021) by Denis Villeneuve\nShared from Sayso');
});

test('leaves out what is private', () => {
  const item = { ...ITEM_DEFAULTS, ...dune, note: 'private', reason: 'private', link: 'private' };
  expect(formatShareText(item)).not.toContain('private');
});

test.each<SharedItem>([
  dune,
  { category: 'tv', title: 'The Office (US)' },
  { category: 'book', title: 'The Odyssey', year: -700, creator: 'Homer' },
  { category: 'music', title: '“Heroes”', year: 1977, creator: 'David Bowie' },
  { category: 'music', title: 'Stand by Me', creator: 'Panic! at the Disco' },
  { category: 'podcast', title: 'Escape from Sam', year: 2020 },
  { category: 'place', title: 'Dinner at Eight', address: '1 Rue Exemple, Paris' },
])('$title is read back unchanged', (item) => {
  expect(parseShareText(formatShareText(item))).toEqual({ item, otherText: '' });
});

test('is found among other text on a single line', () => {
  const text = `Look: ${formatShareText(dune).replace('\n', ' ')}`;
  expect(parseShareText(text)).toEqual({ item: dune, otherText: 'Look:' });
});

test('is not found without its signature', () => {
  expect(parseShareText('“Dune” (movie, 2021)')).toBeNull();
});
