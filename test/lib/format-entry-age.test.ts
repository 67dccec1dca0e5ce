import '@/lib/i18n';

import { formatDate } from '@/lib/format';
import { formatEntryAge } from '@/lib/format-entry-age';

const NOW = new Date(2026, 5, 20, 12);

test.each([
  [new Date(2026, 5, 20, 12, 3), 'now'],
  [new Date(2026, 5, 20, 11, 55), '5m'],
  [new Date(2026, 5, 19, 12, 1), '23h'],
])('%s is %s', (sentAt, expected) => {
  expect(formatEntryAge(sentAt.toISOString(), NOW)).toBe(expected);
});

test.each<[Date, Intl.DateTimeFormatOptions]>([
  [new Date(2026, 5, 14), { weekday: 'short' }],
  [new Date(2026, 5, 13), { day: 'numeric', month: 'short' }],
  [new Date(2025, 5, 13), { day: 'numeric', month: 'short', year: 'numeric' }],
])('%s is a date with %j', (sentAt, options) => {
  expect(formatEntryAge(sentAt.toISOString(), NOW)).toBe(formatDate(sentAt, options));
});
