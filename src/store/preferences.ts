import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ImportDraft } from '@/domain/import-draft';
import type { SortOrder } from '@/domain/library-query';
import type { Category } from '@/domain/records';

import type { AccountStorage } from './account-storage';

/** Choices that one account makes on one device. They are not synced. */
export interface Preferences {
  libraryView: 'list' | 'grid';
  librarySort: SortOrder;
  lastFolderIds: Partial<Record<Category, string>>;
  checkOffCount: number;
  /** The app version in which the store review was last requested. */
  reviewRequestedVersion: string | null;
  /** Messages typed in the Send sheet and not yet sent. */
  sendDrafts: Record<string, string>;
  importDraft: ImportDraft | null;
  lastRecommender: { personId: string; savedAt: string } | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  libraryView: 'list',
  librarySort: 'dateAdded',
  lastFolderIds: {},
  checkOffCount: 0,
  reviewRequestedVersion: null,
  sendDrafts: {},
  importDraft: null,
  lastRecommender: null,
};

const PREFERENCES_KEY = 'preferences';

export async function openPreferences(
  storage: AccountStorage,
  reportError: (error: unknown) => void,
): Promise<StoreApi<Preferences>> {
  const stored = (await storage.readJson(PREFERENCES_KEY)) as Partial<Preferences> | undefined;
  const store = createStore<Preferences>(() => ({ ...DEFAULT_PREFERENCES, ...stored }));
  store.subscribe((preferences) =>
    storage.writeJson(PREFERENCES_KEY, preferences).catch(reportError),
  );
  return store;
}
