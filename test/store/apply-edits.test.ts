import { createRecord } from '@/domain/edits';
import { deleteItems } from '@/domain/items';
import { getRecommenderNotes, getSeasons } from '@/domain/library';
import { setUpDevice } from '@test/support/in-memory-devices';

async function setUpSyncedItem() {
  const context = await setUpDevice();
  const itemId = context.device.saveItem({ category: 'tv', seasonCount: 2, note: 'First' });
  await context.device.sync();
  return { ...context, itemId };
}

test('an edit keeps the identity of other records and collections', async () => {
  const { device, itemId } = await setUpSyncedItem();
  const otherId = device.saveItem();
  const before = device.library;
  device.updateItem(itemId, { note: 'Second' });
  expect(device.getItem(otherId)).toBe(before.items.get(otherId));
  expect(device.library.seasonsByItemId).toBe(before.seasonsByItemId);
});

test('an edit that changes nothing is not queued', async () => {
  const { device, itemId } = await setUpSyncedItem();
  device.updateItem(itemId, { note: 'First', year: undefined });
  expect(device.store.getQueuedChanges()).toEqual([]);
});

test('a change carries only the fields that differ', async () => {
  const { device, itemId } = await setUpSyncedItem();
  device.updateItem(itemId, { title: 'Dune', note: 'Second' });
  expect(device.store.getQueuedChanges()[0]?.fields).toEqual({ note: 'Second' });
});

test('status and doneAt travel together', async () => {
  const { device, itemId } = await setUpSyncedItem();
  device.updateItem(itemId, { status: 'done' });
  expect(device.store.getQueuedChanges()[0]?.fields).toEqual({ status: 'done', doneAt: null });
});

test('repeated edits of one field queue one change', async () => {
  const { device, itemId } = await setUpSyncedItem();
  for (const note of ['Second', 'Third', 'Fourth']) device.updateItem(itemId, { note });
  expect(device.store.getQueuedChanges()).toMatchObject([{ fields: { note: 'Fourth' } }]);
});

test('an edit is stamped later than the value it replaces when the clock is behind', async () => {
  const { device, itemId } = await setUpSyncedItem();
  const previousTime = Date.parse(device.getItem(itemId).updatedAt);
  device.clockSkewMs = -3_600_000;
  device.updateItem(itemId, { note: 'Second' });
  expect(Date.parse(device.getItem(itemId).updatedAt)).toBeGreaterThan(previousTime);
});

test('an older queued change does not lower the stamp of the next edit', async () => {
  const { device, itemId } = await setUpSyncedItem();
  device.updateItem(itemId, { year: 2021 });
  const pulledItem = { ...device.getItem(itemId), updatedAt: '2100-01-01T00:00:00.000Z' };
  device.store.applyPull([{ entity: 'item', id: itemId, record: pulledItem }], '99', true);
  device.updateItem(itemId, { note: 'Second' });
  expect(device.store.getQueuedChanges().at(-1)?.updatedAt).toBe('2100-01-01T00:00:00.001Z');
});

test('undoing an update leaves later edits of other fields', async () => {
  const { device, itemId } = await setUpSyncedItem();
  const undoEdits = device.updateItem(itemId, { note: 'Second' });
  device.updateItem(itemId, { year: 2021 });
  device.store.applyEdits(undoEdits);
  expect(device.getItem(itemId)).toMatchObject({ note: 'First', year: 2021 });
});

test('undoing a synced deletion restores the item with its seasons and notes', async () => {
  const { device, itemId } = await setUpSyncedItem();
  const note = { itemId, personId: null, reason: 'The score', createdAt: new Date().toISOString() };
  device.store.applyEdits([createRecord('recommenderNote', 'note-id', note)]);
  const undoEdits = device.store.applyEdits(deleteItems(device.library, [itemId]));
  await device.sync();
  expect(device.library.items.size).toBe(0);

  device.store.applyEdits(undoEdits);
  expect(device.getItem(itemId).note).toBe('First');
  expect(getSeasons(device.library, itemId)).toHaveLength(2);
  expect(getRecommenderNotes(device.library, itemId)).toMatchObject([note]);
});

test('an update of a deleted item does not bring it back', async () => {
  const { device, itemId } = await setUpSyncedItem();
  device.store.applyEdits(deleteItems(device.library, [itemId]));
  device.updateItem(itemId, { note: 'Second' });
  expect(device.library.items.has(itemId)).toBe(false);
});

test('a show and its seasons count as one waiting change', async () => {
  const { device } = await setUpDevice();
  device.saveItem({ category: 'tv', seasonCount: 5 });
  expect(device.state.pendingCount).toBe(1);
});
