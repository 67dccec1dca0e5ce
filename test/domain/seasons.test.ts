import { getSeasonId } from '@/domain/derived-ids';
import { updateRecord } from '@/domain/edits';
import { getSeasons } from '@/domain/library';
import { reconcileSeasons, setItemDone, setSeasonCount, setSeasonDone } from '@/domain/seasons';
import { setUpDevice } from '@test/support/in-memory-devices';

async function setUpShow(seasonCount: number, status: 'todo' | 'done' = 'todo') {
  const { device } = await setUpDevice();
  const itemId = device.saveItem({ category: 'tv', seasonCount, status });
  const { applyEdits } = device.store;
  const getShow = () => device.getItem(itemId);
  return {
    getShow,
    getDoneFlags: () => getSeasons(device.library, itemId).map(({ done }) => done),
    checkShow: (isDone: boolean) => applyEdits(setItemDone(device.library, getShow(), isDone)),
    checkSeason: (number: number, done: boolean) =>
      applyEdits(setSeasonDone(device.library, getShow(), number, done)),
    resize: (count: number) => applyEdits(setSeasonCount(device.library, getShow(), count)),
    markAddedAfterFinish: (number: number) =>
      applyEdits([updateRecord('season', getSeasonId(itemId, number), { addedAfterFinish: true })]),
    reconcileWith(doneFlags: boolean[]) {
      applyEdits(
        doneFlags.map((done, index) =>
          updateRecord('season', getSeasonId(itemId, index + 1), { done }),
        ),
      );
      applyEdits(reconcileSeasons(device.library));
    },
  };
}

describe('checking off', () => {
  test('checking a show checks all its seasons', async () => {
    const show = await setUpShow(3);
    show.checkShow(true);
    expect(show.getDoneFlags()).toEqual([true, true, true]);
  });

  test('a show stays to do until its last season is checked', async () => {
    const show = await setUpShow(2);
    show.checkSeason(1, true);
    expect(show.getShow().status).toBe('todo');
    show.checkSeason(2, true);
    expect(show.getShow()).toMatchObject({ status: 'done', doneAt: expect.any(String) });
  });

  test('unchecking one season reopens the show and clears doneAt', async () => {
    const show = await setUpShow(2);
    show.checkShow(true);
    show.checkSeason(1, false);
    expect(show.getShow()).toMatchObject({ status: 'todo', doneAt: null });
  });

  test('checking a finished show again changes nothing', async () => {
    const show = await setUpShow(2, 'done');
    expect(show.checkShow(true)).toEqual([]);
  });
});

describe('setSeasonCount', () => {
  test('a new season reopens a finished show', async () => {
    const show = await setUpShow(1, 'done');
    show.resize(2);
    expect(show.getShow().status).toBe('todo');
  });

  test('the first seasons of a finished show are done', async () => {
    const show = await setUpShow(0, 'done');
    show.resize(2);
    expect(show.getDoneFlags()).toEqual([true, true]);
  });

  test('removing the only unchecked season finishes the show', async () => {
    const show = await setUpShow(2);
    show.checkSeason(1, true);
    show.resize(1);
    expect(show.getShow().status).toBe('done');
  });

  test('a removed season comes back unchecked', async () => {
    const show = await setUpShow(2, 'done');
    show.resize(1);
    show.resize(2);
    expect(show.getDoneFlags()).toEqual([true, false]);
  });
});

describe('reconcileSeasons', () => {
  test('finishes a show whose seasons were checked on different devices', async () => {
    const show = await setUpShow(2);
    show.reconcileWith([true, true]);
    expect(show.getShow().status).toBe('done');
  });

  test('keeps a show finished when its unchecked season was added afterwards', async () => {
    const show = await setUpShow(2, 'done');
    show.markAddedAfterFinish(2);
    show.reconcileWith([true, false]);
    expect(show.getShow().status).toBe('done');
  });

  test('does not finish a reopened show until its added season is checked', async () => {
    const show = await setUpShow(2);
    show.markAddedAfterFinish(2);
    show.reconcileWith([true, false]);
    expect(show.getShow().status).toBe('todo');
  });

  test('reopens a show that has an unchecked season', async () => {
    const show = await setUpShow(2, 'done');
    show.reconcileWith([true, false]);
    expect(show.getShow().status).toBe('todo');
  });
});
