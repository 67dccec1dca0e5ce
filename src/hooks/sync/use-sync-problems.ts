import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/account-context';
import { updateRecord } from '@/domain/edits';
import type { Rejection } from '@/store/queue-summary';

/** A rejected change, or a rejected photo of the item `id`. */
export interface SyncProblem extends Rejection {
  photoId?: string;
}

interface SyncProblems {
  problems: SyncProblem[];
  retryProblems: (problems: readonly SyncProblem[]) => Promise<void>;
  discardProblem: (problem: SyncProblem) => Promise<void>;
}

export function useSyncProblems(): SyncProblems {
  const { engine, photos, store } = useAccount();
  const rejections = useStore(store.state, (state) => state.rejections);
  const queuedPhotos = useStore(photos.state, (state) => state.photos);

  const problems = useMemo(() => {
    const photoProblems = queuedPhotos.flatMap(
      ({ itemId, photoId, rejectionCode }): SyncProblem[] =>
        rejectionCode
          ? [{ entity: 'item', id: itemId, code: rejectionCode, isUnsaved: false, photoId }]
          : [],
    );
    return [...rejections, ...photoProblems];
  }, [queuedPhotos, rejections]);

  async function retryProblems(retried: readonly SyncProblem[]): Promise<void> {
    store.retryRejected(retried.filter(({ photoId }) => !photoId).map(({ id }) => id));
    for (const { photoId } of retried) {
      if (photoId) await photos.setRejectionCode(photoId, undefined);
    }
    await Promise.all([store.flush(), engine.syncNow()]);
  }

  async function discardProblem({ id, photoId }: SyncProblem): Promise<void> {
    if (!photoId) return store.discardRejected([id]);
    if (store.getLibrary().items.get(id)?.photoId === photoId) {
      store.applyEdits([updateRecord('item', id, { photoId: null })]);
    }
    await photos.remove(photoId);
  }

  return { problems, retryProblems, discardProblem };
}
