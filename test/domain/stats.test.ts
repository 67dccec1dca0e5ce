import { getStats } from '@/domain/stats';
import { setUpLibrary } from '@test/support/test-library';

const NOW = new Date('2026-03-15T12:00');

const finishAt = (localTime: string) =>
  ({ status: 'done', doneAt: new Date(localTime).toISOString() }) as const;

it('splits each local month by category', async () => {
  const { device } = await setUpLibrary();
  device.saveItem({ category: 'book', ...finishAt('2026-02-28T23:59') });
  device.saveItem({ category: 'book', ...finishAt('2026-03-01T00:00') });
  device.saveItem({ category: 'movie', ...finishAt('2026-03-02T12:00') });
  expect(getStats(device.library, 'thisYear', NOW).months.map(({ counts }) => counts)).toEqual([
    {},
    { book: 1 },
    { book: 1, movie: 1 },
  ]);
});

it('starts the six-month range five months before the current one', async () => {
  const { device } = await setUpLibrary();
  expect(getStats(device.library, 'sixMonths', NOW).months[0]?.month).toEqual(new Date(2025, 9));
});

it('leaves out an item finished before the range', async () => {
  const { device } = await setUpLibrary();
  device.saveItem(finishAt('2025-09-30T12:00'));
  expect(getStats(device.library, 'sixMonths', NOW).finishedCount).toBe(0);
});

it('counts an item without a finished date in the all-time total but in no month', async () => {
  const { device } = await setUpLibrary();
  device.saveItem({ status: 'done', doneAt: null });
  const { finishedCount, months } = getStats(device.library, 'allTime', NOW);
  expect([finishedCount, months.some(({ total }) => total > 0)]).toEqual([1, false]);
});

it('ranks every recommender by finished items', async () => {
  const { device, saveRecommended } = await setUpLibrary();
  saveRecommended(finishAt('2026-03-01T12:00'), 'Sam', 'Theo');
  saveRecommended(finishAt('2026-03-01T12:00'), 'Theo');
  saveRecommended({}, 'Sam');
  const { topRecommenders } = getStats(device.library, 'allTime', NOW);
  expect(topRecommenders.map(({ person, count }) => [person.name, count])).toEqual([
    ['Theo', 2],
    ['Sam', 1],
  ]);
});
