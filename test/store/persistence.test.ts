import { randomUUID } from 'node:crypto';

import { deleteRecord } from '@/domain/edits';
import { createItem } from '@/domain/items';
import { setItemDone } from '@/domain/seasons';
import type { Entry } from '@/store/entry';
import { getShardKey, parseShard, serializeShard } from '@/store/shard-format';
import { setUpDevice } from '@test/support/in-memory-devices';

const createIdInShard = (prefix: string) => prefix + randomUUID().slice(2);

test('a queued edit survives a restart and is pushed afterwards', async () => {
  const { device, account } = await setUpDevice();
  device.saveItem({ title: 'Piranesi' });
  await device.store.flush();
  await device.restart();
  await device.sync();
  expect(account.getRecords('item')).toMatchObject([{ title: 'Piranesi' }]);
});

test('edits keep their order across a restart', async () => {
  const { device } = await setUpDevice();
  const firstId = device.saveItem({ id: createIdInShard('ff') });
  await device.store.flush();
  await device.restart();
  const secondId = device.saveItem({ id: createIdInShard('00') });
  expect(device.store.getQueuedChanges().map(({ id }) => id)).toEqual([firstId, secondId]);
});

test('checking off a show writes one shard', async () => {
  const { device } = await setUpDevice();
  const itemId = device.saveItem({ category: 'tv', seasonCount: 8 });
  await device.sync();
  device.storage.writtenKeys = [];
  device.store.applyEdits(setItemDone(device.library, device.getItem(itemId), true));
  await device.store.flush();
  expect(device.storage.writtenKeys).toEqual([expect.stringContaining(getShardKey(itemId))]);
});

test('a sync without changes writes nothing', async () => {
  const { device } = await setUpDevice();
  await device.sync();
  device.storage.writtenKeys = [];
  await device.sync();
  expect(device.storage.writtenKeys).toEqual([]);
});

describe('a failed write', () => {
  async function setUpFullDisk() {
    const context = await setUpDevice();
    context.device.storage.remainingWriteCount = 0;
    const itemId = context.device.saveItem();
    await context.device.store.flush();
    return { ...context, itemId };
  }

  test('is reported', async () => {
    const { device } = await setUpFullDisk();
    expect(device.state.hasStorageError).toBe(true);
    expect(device.reportedErrors).toHaveLength(1);
  });

  test('is repeated once there is space', async () => {
    const { device, itemId } = await setUpFullDisk();
    device.storage.remainingWriteCount = Infinity;
    await device.store.flush();
    expect(device.state.hasStorageError).toBe(false);
    await device.restart();
    expect(device.library.items.has(itemId)).toBe(true);
  });

  test('does not keep the edit from the server', async () => {
    const { device, account } = await setUpFullDisk();
    await device.sync();
    expect(account.getRecords('item')).toHaveLength(1);
  });
});

describe.each(['{"version":1,"entr', 'null', '{"version":1,"entries":[null]}'])(
  'a shard damaged to %s',
  (text) => {
    async function setUpDamagedShard() {
      const context = await setUpDevice();
      const { device, account } = context;
      const damagedId = device.saveItem({ id: createIdInShard('aa') });
      const intactId = device.saveItem({ id: createIdInShard('bb') });
      await device.sync();
      device.storage.values.set(`account/${account.user.id}/${getShardKey(damagedId)}`, text);
      await device.restart();
      return { ...context, damagedId, intactId };
    }

    test('leaves the other shards readable', async () => {
      const { device, intactId } = await setUpDamagedShard();
      expect([...device.library.items.keys()]).toEqual([intactId]);
    });

    test('is pulled again, even after it was overwritten offline', async () => {
      const { device, damagedId } = await setUpDamagedShard();
      device.saveItem({ id: createIdInShard('aa') });
      await device.store.flush();
      await device.restart();
      await device.sync();
      expect(device.library.items.has(damagedId)).toBe(true);
    });
  },
);

test('killing the app at any write of a sync loses nothing', async () => {
  let wasInterrupted = true;
  for (let writeCount = 0; wasInterrupted; writeCount++) {
    const { server, account, device } = await setUpDevice();
    server.pullPageSize = 2;
    const editedId = device.saveItem({ title: 'Edited' });
    const deletedId = device.saveItem({ title: 'Deleted' });
    await device.sync();
    device.updateItem(editedId, { note: 'Typed offline' });
    device.saveItem({ title: 'Local' });
    await device.store.flush();
    const remoteEdits = ['Remote 1', 'Remote 2', 'Remote 3'].flatMap((title) =>
      createItem(device.library, { id: randomUUID(), category: 'book', title }),
    );
    account.applyEdits([...remoteEdits, deleteRecord('item', deletedId)]);

    device.storage.remainingWriteCount = writeCount;
    await device.sync();
    wasInterrupted = device.state.hasStorageError;
    await device.restart();
    expect(device.getItem(editedId).note).toBe('Typed offline');

    await device.sync();
    const titles = [...device.library.items.values()].map(({ title }) => title);
    expect(titles.sort()).toEqual(['Edited', 'Local', 'Remote 1', 'Remote 2', 'Remote 3']);
  }
});

describe('schema versions', () => {
  const entry: Entry = { entity: 'item', id: 'a', confirmed: null, changes: [] };
  const appendToId = (suffix: string) => (old: Entry) => ({ ...old, id: old.id + suffix });

  test('an old shard passes through only the later migrations, in order', () => {
    const text = JSON.stringify({ version: 2, entries: [entry] });
    expect(parseShard(text, ['2', '3', '4'].map(appendToId))).toMatchObject([{ id: 'a34' }]);
  });

  test('a shard from a newer app is refused rather than treated as damaged', () => {
    expect(() => parseShard(JSON.stringify({ version: 99, entries: [] }))).toThrow('version 99');
  });

  test('a written shard reads back equal', () => {
    expect(parseShard(serializeShard([entry]))).toEqual([entry]);
  });
});
