import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/account-context';

export interface SyncStatus {
  isOffline: boolean;
  /** The API error code of the last sync, when the server answered but refused or failed. */
  refusalCode: string | null;
  /** Records and photos that wait to be sent. */
  pendingCount: number;
  /** Records and photos that the server rejected. */
  rejectedCount: number;
  hasStorageError: boolean;
}

/** Re-renders on most edits. A screen that needs only one value should use a narrower hook. */
export function useSyncStatus(): SyncStatus {
  const { engine, store, photos } = useAccount();
  const errorCode = useStore(engine.state, (state) => state.errorCode);
  const pendingCount = useStore(store.state, (state) => state.pendingCount);
  const rejectedCount = useStore(store.state, (state) => state.rejections.length);
  const hasStorageError = useStore(store.state, (state) => state.hasStorageError);
  const queuedPhotos = useStore(photos.state, (state) => state.photos);
  const rejectedPhotoCount = queuedPhotos.filter((photo) => photo.rejectionCode).length;
  return {
    isOffline: errorCode === 'offline',
    refusalCode: errorCode === 'offline' ? null : errorCode,
    pendingCount: pendingCount + queuedPhotos.length - rejectedPhotoCount,
    rejectedCount: rejectedCount + rejectedPhotoCount,
    hasStorageError,
  };
}

/** True when the device has no network or the server did not answer the last sync. */
export function useIsOffline(): boolean {
  return useStore(useAccount().engine.state, (state) => state.errorCode === 'offline');
}

/** True while a device that has never pulled is waiting for its first page. */
export function useIsFirstSyncPending(): boolean {
  const { engine, store } = useAccount();
  const hasPulled = useStore(store.state, (state) => state.hasPulled);
  const hasFailed = useStore(engine.state, (state) => state.errorCode !== null);
  return !hasPulled && !hasFailed;
}

/** Returns a stable function that pushes, pulls and resolves to whether that succeeded. */
export function useSyncNow(): () => Promise<boolean> {
  return useAccount().engine.syncNow;
}

/** Returns a function that tries to sync and resolves to the count of what signing out would lose. */
export function useSyncBeforeSignOut(): () => Promise<number> {
  const { engine, store, photos } = useAccount();
  return useCallback(async () => {
    await engine.syncNow();
    const { pendingCount, rejections } = store.state.getState();
    return pendingCount + rejections.length + photos.getPhotos().length;
  }, [engine, photos, store]);
}
