import { getGoalProgress } from '@/domain/goals';
import type { ItemDraft } from '@/domain/items';
import type { Goal } from '@/domain/records';
import { setUpDevice } from '@test/support/in-memory-devices';

/** Interprets `localTime` in the device's time zone. */
const toInstant = (localTime: string) => new Date(localTime).toISOString();

const GOAL: Goal = {
  id: 'goal',
  category: 'book',
  target: 2,
  deadline: '2026-06-30',
  createdAt: toInstant('2026-01-10T12:00'),
  updatedAt: toInstant('2026-01-10T12:00'),
};

async function measureProgress(
  drafts: Partial<ItemDraft>[],
  goalFields: Partial<Goal> = {},
  now = '2026-06-20T12:00',
) {
  const { device } = await setUpDevice();
  for (const draft of drafts)
    device.saveItem({
      category: 'book',
      status: 'done',
      doneAt: toInstant('2026-03-01T12:00'),
      ...draft,
    });
  return getGoalProgress(device.library.items, { ...GOAL, ...goalFields }, new Date(now));
}

it.each<[string, Partial<ItemDraft>, number]>([
  ['finished in the last minute of the deadline day', { doneAt: toInstant('2026-06-30T23:59') }, 1],
  ['finished after the deadline day', { doneAt: toInstant('2026-07-01T00:00') }, 0],
  ['finished before the goal was set', { doneAt: toInstant('2026-01-10T11:59') }, 0],
  ['finished on an unknown date', { doneAt: null }, 0],
  ['of another category', { category: 'movie' }, 0],
])('counts an item %s correctly', async (_description, draft, expectedCount) => {
  expect((await measureProgress([draft])).doneCount).toBe(expectedCount);
});

it('counts every category when the goal has none', async () => {
  expect(
    (await measureProgress([{}, { category: 'tv', seasonCount: 3 }], { category: null })).doneCount,
  ).toBe(2);
});

it('caps progress at 100%', async () => {
  expect(await measureProgress([{}, {}, {}])).toMatchObject({ fraction: 1, state: 'reached' });
});

it('is still active on the deadline day', async () => {
  expect(await measureProgress([], {}, '2026-06-30T23:00')).toMatchObject({
    state: 'active',
    daysLeft: 0,
  });
});

it('is missed the day after the deadline', async () => {
  expect((await measureProgress([{}], {}, '2026-07-01T00:01')).state).toBe('missed');
});
