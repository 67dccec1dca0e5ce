import { randomUUID } from 'node:crypto';

import { addRecommenderToItems, moveItems } from '@/domain/bulk-edits';
import { getDefaultFolderId } from '@/domain/derived-ids';
import { getRecommenders } from '@/domain/recommenders';
import { setUpLibrary } from '@test/support/test-library';

it('moves each item to the default folder of its own category', async () => {
  const { device, saveRecommended } = await setUpLibrary();
  const items = (['book', 'movie'] as const).map((category) =>
    saveRecommended({ category, folderId: randomUUID() }),
  );
  device.store.applyEdits(moveItems(device.library, items, null));
  expect(items.map(({ id }) => device.getItem(id).folderId)).toEqual(
    items.map(({ category }) => getDefaultFolderId(device.library.ownerId, category)),
  );
});

it('keeps an existing recommender when crediting another', async () => {
  const { device, savePerson, saveRecommended } = await setUpLibrary();
  const item = saveRecommended({}, 'Sam');
  const personId = savePerson('Priya');
  device.store.applyEdits(addRecommenderToItems(device.library, [item], personId, randomUUID));
  expect(getRecommenders(device.library, item).map(({ person }) => person?.name)).toEqual([
    'Sam',
    'Priya',
  ]);
});

it('attributes a reason that had no recommender', async () => {
  const { device, savePerson, saveRecommended } = await setUpLibrary();
  const item = saveRecommended({ reason: 'See it big' });
  const personId = savePerson('Sam');
  device.store.applyEdits(addRecommenderToItems(device.library, [item], personId, randomUUID));
  expect(device.getItem(item.id)).toMatchObject({ recommenderId: personId, reason: 'See it big' });
});
