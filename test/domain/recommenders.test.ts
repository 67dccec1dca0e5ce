import { randomUUID } from 'node:crypto';

import { deleteRecord } from '@/domain/edits';
import { createPerson, findOrCreatePerson } from '@/domain/people';
import { addRecommender, getRecommenders, getRecommendingPeople } from '@/domain/recommenders';
import { setUpDevice } from '@test/support/in-memory-devices';

async function setUpItem() {
  const { device } = await setUpDevice();
  device.store.applyEdits([createPerson('sam', 'Sam'), createPerson('priya', 'Priya')]);
  const itemId = device.saveItem();
  const getItem = () => device.getItem(itemId);
  return {
    device,
    getItem,
    recommend: (personId: string, reason: string | null) =>
      device.store.applyEdits(
        addRecommender(device.library, getItem(), { personId, reason }, randomUUID()),
      ),
    getSummary: () =>
      getRecommenders(device.library, getItem()).map(({ person, reason }) => [
        person?.name,
        reason,
      ]),
  };
}

test('the first recommender is stored on the item', async () => {
  const { recommend, getItem } = await setUpItem();
  recommend('sam', 'See it big');
  expect(getItem()).toMatchObject({ recommenderId: 'sam', reason: 'See it big' });
});

test('a second recommender follows the first', async () => {
  const { recommend, getSummary } = await setUpItem();
  recommend('sam', 'See it big');
  recommend('priya', 'The score');
  expect(getSummary()).toEqual([
    ['Sam', 'See it big'],
    ['Priya', 'The score'],
  ]);
});

test('repeating a recommendation adds nothing', async () => {
  const { recommend } = await setUpItem();
  recommend('sam', 'See it big');
  expect(recommend('sam', 'See it big')).toEqual([]);
});

test('a reason fills the same recommender’s empty reason', async () => {
  const { recommend, getSummary } = await setUpItem();
  recommend('sam', null);
  recommend('sam', 'See it big');
  expect(getSummary()).toEqual([['Sam', 'See it big']]);
});

test('a person with two reasons is credited once', async () => {
  const { device, recommend, getItem } = await setUpItem();
  recommend('sam', 'See it big');
  recommend('sam', 'The score');
  expect(getRecommendingPeople(device.library, getItem())).toHaveLength(1);
});

test('a deleted person’s reason remains', async () => {
  const { device, recommend, getSummary } = await setUpItem();
  recommend('sam', 'See it big');
  device.store.applyEdits([deleteRecord('person', 'sam')]);
  expect(getSummary()).toEqual([[undefined, 'See it big']]);
});

test('a typed name reuses a person whatever its case', async () => {
  const { device } = await setUpItem();
  expect(findOrCreatePerson(device.library, ' sAM ', 'unused')).toEqual({
    personId: 'sam',
    edits: [],
  });
});
