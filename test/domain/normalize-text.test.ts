import { countCodePoints, truncateToCodePoints } from '@/domain/limits';
import { normalizeText } from '@/domain/normalize-text';

test.each([
  ['  Spider-Man:  No Way Home ', 'spider man no way home'],
  ['Amélie', 'amelie'],
  ['Ocean’s Eleven', 'oceans eleven'],
  ['Pride & Prejudice', 'pride and prejudice'],
  ['Straße nach Łódź', 'strasse nach lodz'],
  ['Брат 2', 'брат 2'],
  ['÷', '÷'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('counts an emoji as one code point', () => {
  expect(countCodePoints('a🎬')).toBe(2);
});

test('truncation never splits a surrogate pair', () => {
  expect(truncateToCodePoints('a🎬b', 2)).toBe('a🎬');
});
