import { getDefaultFolderId, getSeasonId } from '@/domain/derived-ids';

const PARENT_ID = '3f2b8c1e-0000-4000-8000-0000000000f1';

test.each([
  [1, '3f2b8c1e-0000-4000-8000-0000000000f0'],
  [200, '3f2b8c1e-0000-4000-8000-000000000039'],
])('the id of season %i is the item id XOR its number', (seasonNumber, expected) => {
  expect(getSeasonId(PARENT_ID, seasonNumber)).toBe(expected);
});

test('a default folder id is the user id XOR the position of its category', () => {
  expect(getDefaultFolderId(PARENT_ID, 'place')).toBe('3f2b8c1e-0000-4000-8000-0000000000f7');
});
