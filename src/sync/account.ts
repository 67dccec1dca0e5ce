import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import type { Services } from '@/services/services';
import type { AccountStorage } from '@/store/account-storage';
import { LibraryStore } from '@/store/library-store';
import { openPreferences, type Preferences } from '@/store/preferences';

import { LiveConnection } from './live-connection';
import { PhotoQueue } from './photo-queue';
import { SyncEngine } from './sync-engine';

/** The local data of one signed-in account, and the machinery that syncs it. */
export interface Account {
  store: LibraryStore;
  preferences: StoreApi<Preferences>;
  photos: PhotoQueue;
  engine: SyncEngine;
  live: LiveConnection;
}

export interface AccountConnection {
  userId: string;
  token: string;
  api: ApiClient;
  storage: AccountStorage;
}

type AccountServices = Pick<Services, 'apiUrl' | 'createWebSocket' | 'crashReporter' | 'files'>;

/** Reads the account from storage. Nothing is sent, and nothing needs closing, until it starts. */
export async function openAccount(
  services: AccountServices,
  { userId, token, api, storage }: AccountConnection,
): Promise<Account> {
  const reportError = (error: unknown) => services.crashReporter.reportError(error);
  const [store, preferences, photos] = await Promise.all([
    LibraryStore.open({ ownerId: userId, storage, reportError }),
    openPreferences(storage, reportError),
    PhotoQueue.open(storage, services.files),
  ]);
  const engine = new SyncEngine({ api, store, photos, reportError });
  return { store, preferences, photos, engine, live: new LiveConnection(services, token) };
}

/** Syncs now and on every edit, hint and network change. Returns a function that stops for good. */
export function startAccount(
  { store, engine, live }: Account,
  network: Services['network'],
): () => void {
  store.onChangeQueued = engine.scheduleSync;
  live.subscribe('library', () => void engine.syncNow());
  const removeNetworkListener = network.onChange((isOnline) => {
    // Android also reports changes of signal and capabilities, which must not abort a request.
    if (isOnline && engine.state.getState().errorCode !== 'offline') return;
    engine.handleNetworkChange(isOnline);
    if (isOnline) live.connect();
  });
  live.connect();
  void engine.syncNow();

  return () => {
    removeNetworkListener();
    live.disconnect();
    engine.stop();
    void store.close();
  };
}
