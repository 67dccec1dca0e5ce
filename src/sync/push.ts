import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { pushChanges, type PushChange } from '@/api/sync';
import type { ChangeOutcome, LibraryStore, QueuedChange } from '@/store/library-store';

const MAX_BATCH_SIZE = 500;
/** Far below the server's body limit, so that a batch also finishes on a slow connection. */
const MAX_BATCH_JSON_LENGTH = 150_000;

function toPushChange({ entity, id, updatedAt, type, fields }: QueuedChange): PushChange {
  const identity = { entity, id, updatedAt };
  switch (type) {
    case 'update':
      return { ...identity, fields };
    case 'delete':
      return { ...identity, fields: {}, deleted: true };
    case 'restore':
      // The tombstone has the fields, including any that another device has edited since.
      return { ...identity, fields: {}, deleted: false };
    case 'create': {
      // Another device may have the same record. A default value must not overwrite its edits.
      const setFields = Object.entries(fields).filter(
        ([, value]) => value !== null && value !== false,
      );
      // A season's id is derived from its number, so it can belong to a tombstone.
      return {
        ...identity,
        fields: Object.fromEntries(setFields),
        ...(entity === 'season' && { deleted: false }),
      };
    }
  }
}

/** True when the server refused the request's content, so that sending it again cannot help. */
export function isContentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && [400, 413, 422].includes(error.status ?? 0);
}

async function pushBatch(
  api: ApiClient,
  store: LibraryStore,
  batch: QueuedChange[],
  signal: AbortSignal,
): Promise<void> {
  try {
    const results = await pushChanges(api, batch.map(toPushChange), signal);
    store.settleChanges(
      batch.map((change, index): ChangeOutcome => {
        const result = results[index];
        if (!result)
          throw new Error(`Push returned ${results.length} results for ${batch.length} changes`);
        if (result.status === 'rejected')
          return { change, rejectionCode: result.code ?? 'invalid_change' };
        return { change, survivingId: result.survivingId ?? undefined };
      }),
    );
  } catch (error) {
    if (!isContentRefusal(error)) throw error;
    if (batch.length === 1) {
      store.settleChanges(batch.map((change) => ({ change, rejectionCode: 'invalid_change' })));
      return;
    }
    // Bisect, so that one malformed change does not block the others.
    const middle = Math.ceil(batch.length / 2);
    await pushBatch(api, store, batch.slice(0, middle), signal);
    await pushBatch(api, store, batch.slice(middle), signal);
  }
}

function splitIntoBatches(changes: readonly QueuedChange[]): QueuedChange[][] {
  const batches: QueuedChange[][] = [];
  let jsonLength = 0;
  for (const change of changes) {
    const batch = batches.at(-1);
    if (batch && batch.length < MAX_BATCH_SIZE && jsonLength < MAX_BATCH_JSON_LENGTH) {
      batch.push(change);
    } else {
      batches.push([change]);
      jsonLength = 0;
    }
    jsonLength += JSON.stringify(change.fields).length;
  }
  return batches;
}

/** Pushes the changes that are queued now, in order. */
export async function pushQueue(
  api: ApiClient,
  store: LibraryStore,
  signal: AbortSignal,
): Promise<void> {
  for (const batch of splitIntoBatches(store.getQueuedChanges())) {
    await pushBatch(api, store, batch, signal);
  }
}
