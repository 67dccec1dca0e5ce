import { getDoneAt } from '@/domain/finished-date';

const NOW = new Date(2027, 0, 11, 20);

it('keeps the time when the chosen day is unchanged', () => {
  const doneAt = new Date(2027, 0, 9, 18).toISOString();
  expect(getDoneAt({ doneAt }, new Date(2027, 0, 9), NOW)).toBe(doneAt);
});

it('uses the current time for today, so that a goal set this afternoon counts it', () => {
  expect(getDoneAt({ doneAt: null }, new Date(2027, 0, 11), NOW)).toBe(NOW.toISOString());
});

it('uses noon for an earlier day', () => {
  const expected = new Date(2027, 0, 9, 12).toISOString();
  expect(getDoneAt({ doneAt: null }, new Date(2027, 0, 9), NOW)).toBe(expected);
});
