import { randomUUID } from 'node:crypto';

import type { PushChange } from '@/api/sync';
import { deleteRecord, updateRecord } from '@/domain/edits';
import { createItem, deleteItems } from '@/domain/items';
import { getItem } from '@/domain/library';
import { createPerson } from '@/domain/people';
import { HttpError } from '@dev/in-memory-server/router';
import { setUpDevice } from '@test/support/in-memory-devices';
import { dropMessages } from '@test/support/sync-device';

async function setUpSyncedItem() {
  const context = await setUpDevice();
  const itemId = context.device.saveItem({ note: 'First' });
  await context.device.sync();
  return { ...context, itemId };
}

describe('push', () => {
  test('a create omits default values', async () => {
    const { getPushes } = await setUpSyncedItem();
    expect(getPushes()[0]?.[0]?.fields).not.toHaveProperty('reason');
  });

  test('a long queue is sent in batches of 500', async () => {
    const { device, getPushes } = await setUpDevice();
    device.store.applyEdits(Array.from({ length: 501 }, () => createPerson(randomUUID(), 'Sam')));
    await device.sync();
    expect(getPushes().map((changes) => changes.length)).toEqual([500, 1]);
  });

  test('long texts make the batches smaller', async () => {
    const { device, getPushes } = await setUpDevice();
    for (let index = 0; index < 100; index++) device.saveItem({ note: 'n'.repeat(2000) });
    await device.sync();
    expect(getPushes()).toHaveLength(2);
  });

  test('a change stays queued when the response is lost', async () => {
    const { device } = await setUpDevice();
    device.saveItem();
    await device.sync(dropMessages('/sync/push', 'response'));
    expect(device.state.pendingCount).toBe(1);
    expect(device.engine.state.getState().errorCode).toBe('offline');
  });

  test('an edit made while its push is in flight stays queued', async () => {
    const { device, itemId } = await setUpSyncedItem();
    device.updateItem(itemId, { note: 'Second' });
    await device.sync((config, send) => {
      if (config.url === '/sync/push') device.updateItem(itemId, { note: 'Third' });
      return send(config);
    });
    expect(device.getItem(itemId).note).toBe('Third');
    expect(device.state.pendingCount).toBe(1);
  });

  test('an acknowledged change stays visible, and is not sent again, while pulls fail', async () => {
    const { device, itemId } = await setUpSyncedItem();
    device.updateItem(itemId, { note: 'Second' });
    await device.sync(dropMessages('/sync/pull', 'request'));
    expect(device.getItem(itemId).note).toBe('Second');
    expect(device.store.getQueuedChanges()).toEqual([]);
  });

  test('a refused body is bisected until only its cause is rejected', async () => {
    const { device, account } = await setUpDevice();
    const [, badId] = ['First', 'Oversized', 'Third'].map((title) => device.saveItem({ title }));
    await device.sync(async (config, send) => {
      if (!config.data?.includes('Oversized')) return send(config);
      throw Object.assign(new Error('HTTP 413'), { isAxiosError: true, response: { status: 413 } });
    });
    expect(account.getRecords('item')).toHaveLength(2);
    expect(device.state.rejections).toMatchObject([{ id: badId }]);
  });

  test.each([
    [403, 'premium_required'],
    [429, 'rate_limited'],
  ])('a %i keeps the queue and gives the reason', async (status, code) => {
    const { device, server } = await setUpDevice();
    server.failRoute('POST', '/sync/push', new HttpError(status, code));
    device.saveItem();
    await device.sync();
    expect(device.engine.state.getState().errorCode).toBe(code);
    expect(device.state.pendingCount).toBe(1);
  });

  test('the id of a merged item leads to the surviving item', async () => {
    const { device, server, itemId } = await setUpSyncedItem();
    server.addRoute<{ changes: PushChange[] }>('POST', '/sync/push', ({ body }) => ({
      results: body.changes.map(({ id }) => ({ id, status: 'merged', survivingId: itemId })),
    }));
    const duplicateId = device.saveItem();
    await device.sync();
    expect(device.library.items.size).toBe(1);
    expect(getItem(device.library, duplicateId)?.id).toBe(itemId);
  });
});

describe('pull', () => {
  test('a pulled field combines with a queued edit of another field', async () => {
    const { device, account, itemId } = await setUpSyncedItem();
    account.applyEdits([updateRecord('item', itemId, { year: 2021 })]);
    await device.sync((config, send) => {
      device.updateItem(itemId, { note: 'Second' });
      return send(config);
    });
    expect(device.getItem(itemId)).toMatchObject({ year: 2021, note: 'Second' });
  });

  test('a deletion wins over a queued edit', async () => {
    const { device, account, itemId } = await setUpSyncedItem();
    device.updateItem(itemId, { note: 'Second' });
    account.applyEdits([deleteRecord('item', itemId)]);
    await device.sync();
    expect(device.library.items.size).toBe(0);
  });

  test('the first page shows before the second arrives', async () => {
    const { device, server, account } = await setUpDevice();
    server.pullPageSize = 10;
    for (let index = 0; index < 8; index++) {
      account.applyEdits(
        createItem(device.library, { id: randomUUID(), category: 'book', title: 'Emma' }),
      );
    }
    const itemCounts: number[] = [];
    await device.sync((config, send) => {
      itemCounts.push(device.library.items.size);
      return send(config);
    });
    expect([...itemCounts, device.library.items.size]).toEqual([0, 4, 8]);
  });

  test('a captive portal’s page counts as offline and leaves the cursor', async () => {
    const { device } = await setUpSyncedItem();
    const cursor = device.store.getCursor();
    await device.sync(async (config) => ({
      config,
      status: 200,
      statusText: '',
      headers: {},
      data: '<html>',
    }));
    expect(device.engine.state.getState().errorCode).toBe('offline');
    expect(device.store.getCursor()).toBe(cursor);
  });

  test('later edits carry the server’s time when the device’s clock is wrong', async () => {
    const { device } = await setUpDevice();
    device.clockSkewMs = 86_400_000;
    await device.sync();
    const { updatedAt } = device.getItem(device.saveItem());
    expect(Date.parse(updatedAt)).toBeLessThan(Date.now() + 3_600_000);
  });
});

describe('a rejected change', () => {
  async function setUpRejection(kind: 'create' | 'update') {
    const context = await setUpSyncedItem();
    const { device, account } = context;
    const itemId = kind === 'create' ? device.saveItem() : context.itemId;
    device.updateItem(itemId, { note: 'Refused' });
    account.getRejectionCode = ({ id }) => (id === itemId ? 'premium_required' : undefined);
    await device.sync();
    return { ...context, itemId };
  }

  test('stays visible with its reason, also after a restart', async () => {
    const { device, itemId } = await setUpRejection('update');
    await device.restart();
    expect(device.getItem(itemId).note).toBe('Refused');
    expect(device.state.rejections).toMatchObject([{ id: itemId, code: 'premium_required' }]);
  });

  test('does not block later changes', async () => {
    const { device, account } = await setUpRejection('update');
    device.saveItem();
    await device.sync();
    expect(account.getRecords('item')).toHaveLength(2);
  });

  test('can be retried', async () => {
    const { device, account, itemId } = await setUpRejection('update');
    account.getRejectionCode = () => undefined;
    device.store.retryRejected([itemId]);
    await device.sync();
    expect(account.getRecords('item')).toMatchObject([{ note: 'Refused' }]);
    expect(device.state.rejections).toEqual([]);
  });

  test('is retried as a whole record when the server has lost the record', async () => {
    const { device, account, itemId } = await setUpSyncedItem();
    account.getRejectionCode = () => 'record_not_found';
    device.updateItem(itemId, { note: 'Second' });
    await device.sync();
    device.store.retryRejected([itemId]);
    expect(device.store.getQueuedChanges()).toMatchObject([
      { type: 'create', fields: { title: 'Dune', note: 'Second' } },
    ]);
  });

  test('returns to the server’s value when discarded', async () => {
    const { device, itemId } = await setUpRejection('update');
    device.store.discardRejected([itemId]);
    expect(device.getItem(itemId).note).toBe('First');
  });

  test('that created an item is sent whole after an edit', async () => {
    const { device, itemId } = await setUpRejection('create');
    device.updateItem(itemId, { title: 'Corrected' });
    expect(device.store.getQueuedChanges()).toMatchObject([
      { type: 'create', fields: { title: 'Corrected', note: 'Refused' } },
    ]);
  });

  test('that created an item disappears with the item', async () => {
    const { device, itemId } = await setUpRejection('create');
    device.store.applyEdits(deleteItems(device.library, [itemId]));
    await device.sync();
    expect(device.library.items.has(itemId)).toBe(false);
    expect(device.state.rejections).toEqual([]);
  });
});
