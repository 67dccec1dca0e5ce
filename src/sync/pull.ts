import type { ApiClient } from '@/api/client';
import { pullPage, type PullPage } from '@/api/sync';
import { COLLECTION_BY_ENTITY, ENTITIES } from '@/domain/records';
import type { LibraryStore, PulledRecord } from '@/store/library-store';

function getPulledRecords(page: PullPage): PulledRecord[] {
  const records = ENTITIES.flatMap((entity) =>
    page[COLLECTION_BY_ENTITY[entity]].map((record) => ({ entity, id: record.id, record })),
  );
  const deletions = page.deletions
    // A later server can have entities that this version of the app does not store.
    .filter(({ entity }) => ENTITIES.includes(entity))
    .map(({ entity, id, survivingId }) => ({
      entity,
      id,
      record: null,
      survivingId: survivingId ?? undefined,
    }));
  return [...records, ...deletions];
}

/**
 * Pulls until the server has nothing newer. Each commit rewrites most shards and renders the
 * library, so commits follow pages 1, 2, 4, 8 and so on: the first page shows at once and the
 * total work stays linear.
 */
export async function pullChanges(
  api: ApiClient,
  store: LibraryStore,
  signal: AbortSignal,
): Promise<void> {
  const pages: PullPage[] = [];
  function commitPages() {
    const lastPage = pages.at(-1);
    if (lastPage)
      store.applyPull(
        pages.splice(0).flatMap(getPulledRecords),
        lastPage.cursor,
        !lastPage.hasMore,
      );
  }

  let cursor = store.getCursor();
  try {
    for (let pageCount = 1; ; pageCount++) {
      const page = await pullPage(api, cursor, signal);
      store.synchronizeClock(page.serverTime);
      pages.push(page);
      if (!page.hasMore) return;
      if (Number.isInteger(Math.log2(pageCount))) commitPages();
      cursor = page.cursor;
    }
  } finally {
    commitPages();
  }
}
