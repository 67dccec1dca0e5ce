import { randomUUID } from 'node:crypto';

import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { createApiClient } from '@/api/client';
import { updateRecord } from '@/domain/edits';
import { createItem, type ItemDraft } from '@/domain/items';
import type { Item, RecordFields } from '@/domain/records';
import { AccountStorage } from '@/store/account-storage';
import { LibraryStore } from '@/store/library-store';
import { PhotoQueue } from '@/sync/photo-queue';
import { SyncEngine } from '@/sync/sync-engine';
import { FakeFiles } from '@dev/fakes/fake-files';

import { FaultyStorage } from './faulty-storage';

export interface DeviceOptions {
  userId: string;
  token: string;
  apiUrl: string;
  httpAdapter: AxiosAdapter;
}

/** Stands between the device and the server. `send` delivers the request. */
export type Middleware = (
  config: InternalAxiosRequestConfig,
  send: AxiosAdapter,
) => ReturnType<AxiosAdapter>;

export const deliverAll: Middleware = (config, send) => send(config);

/** Drops the requests to `path`, or only their responses. */
export function dropMessages(path: string, message: 'request' | 'response'): Middleware {
  return async (config, send) => {
    if (!config.url?.startsWith(path)) return send(config);
    if (message === 'response') await send(config);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
}

const dropAll = dropMessages('/', 'request');

/** The app's store and sync engine, without a UI. It is online only during a call to `sync`. */
export class SyncDevice {
  storage = new FaultyStorage();
  readonly files = new FakeFiles();
  readonly reportedErrors: unknown[] = [];
  clockSkewMs = 0;
  store!: LibraryStore;
  photos!: PhotoQueue;
  engine!: SyncEngine;
  private middleware = dropAll;

  private constructor(private readonly options: DeviceOptions) {}

  static async launch(options: DeviceOptions): Promise<SyncDevice> {
    const device = new SyncDevice(options);
    await device.open();
    return device;
  }

  get library() {
    return this.store.getLibrary();
  }

  get state() {
    return this.store.state.getState();
  }

  getItem(itemId: string): Item {
    const item = this.library.items.get(itemId);
    if (!item) throw new Error(`The device has no item ${itemId}`);
    return item;
  }

  saveItem(draft: Partial<ItemDraft> = {}): string {
    const id = draft.id ?? randomUUID();
    this.store.applyEdits(
      createItem(this.library, { category: 'movie', title: 'Dune', ...draft, id }),
    );
    return id;
  }

  updateItem(itemId: string, fields: Partial<RecordFields<'item'>>) {
    return this.store.applyEdits([updateRecord('item', itemId, fields)]);
  }

  async sync(middleware = deliverAll): Promise<boolean> {
    this.middleware = middleware;
    const didSucceed = await this.engine.syncNow();
    this.middleware = dropAll;
    await this.store.flush();
    return didSucceed;
  }

  /** Kills the app without letting it write anything more, and launches it again. */
  async restart(): Promise<void> {
    this.storage = this.storage.kill();
    await this.close();
    await this.open();
  }

  async close(): Promise<void> {
    this.engine.stop();
    await this.store.close();
  }

  private async open(): Promise<void> {
    const { userId, token, apiUrl, httpAdapter } = this.options;
    const storage = new AccountStorage(this.storage, userId);
    const reportError = (error: unknown) => this.reportedErrors.push(error);
    const getTime = () => Date.now() + this.clockSkewMs;
    const api = createApiClient(
      { apiUrl, httpAdapter: (config) => this.middleware(config, httpAdapter) },
      { token, onUnauthorized: () => undefined },
    );
    this.store = await LibraryStore.open({ ownerId: userId, storage, reportError, getTime });
    this.photos = await PhotoQueue.open(storage, this.files);
    this.engine = new SyncEngine({ api, store: this.store, photos: this.photos, reportError });
  }
}
