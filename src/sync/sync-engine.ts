import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { ApiError, getErrorCode } from '@/api/errors';
import { reconcileSeasons } from '@/domain/seasons';
import { TaskRunner } from '@/lib/task-runner';
import type { LibraryStore } from '@/store/library-store';

import type { PhotoQueue } from './photo-queue';
import { pullChanges } from './pull';
import { pushQueue } from './push';

/** Long enough to send a burst of edits as one push, short enough to look immediate elsewhere. */
const PUSH_DELAY_MS = 100;

interface SyncEngineOptions {
  api: ApiClient;
  store: LibraryStore;
  photos: PhotoQueue;
  reportError: (error: unknown) => void;
}

/** Runs sync cycles, one at a time: upload photos, push, pull, then apply the season rule. */
export class SyncEngine {
  /** `errorCode` is why the last cycle failed (`offline` for no answer), or null if it succeeded. */
  readonly state = createStore<{ errorCode: string | null }>(() => ({ errorCode: null }));

  private readonly options: SyncEngineOptions;
  private readonly runner: TaskRunner;
  private abortController = new AbortController();
  private isStopped = false;

  constructor(options: SyncEngineOptions) {
    this.options = options;
    this.runner = new TaskRunner({
      task: () => this.runCycle(),
      onSuccess: () => this.setErrorCode(null),
      onFailure: (error) => this.handleFailure(error),
    });
  }

  /** Resolves to whether a cycle that started after this call succeeded. Never rejects. */
  syncNow = (): Promise<boolean> => this.runner.runNow();

  /** Syncs shortly, unless a retry is waiting for its backoff. */
  scheduleSync = (): void => this.runner.schedule(PUSH_DELAY_MS);

  /** A request that began on the previous network can hang until its timeout, so it is aborted. */
  handleNetworkChange = (isOnline: boolean): void => {
    this.abortController.abort();
    if (isOnline) void this.syncNow();
    else this.setErrorCode('offline');
  };

  stop(): void {
    this.isStopped = true;
    this.runner.stop();
    this.abortController.abort();
  }

  private async runCycle(): Promise<void> {
    if (this.isStopped) throw new ApiError('offline');
    const { api, store, photos } = this.options;
    this.abortController = new AbortController();
    const { signal } = this.abortController;

    // Photos go first so that other devices can load one as soon as they see its id. A failed
    // upload fails the cycle only at its end, so that it cannot block edits.
    const [upload] = await Promise.allSettled([photos.uploadAll(api, signal)]);
    await pushQueue(api, store, signal);
    await pullChanges(api, store, signal);
    store.applyEdits(reconcileSeasons(store.getLibrary()));
    if (upload.status === 'rejected') throw upload.reason;
  }

  private handleFailure(error: unknown): number {
    if (!(error instanceof ApiError)) this.options.reportError(error);
    // An aborted cycle says nothing about the server; `handleNetworkChange` has set the state.
    if (!this.abortController.signal.aborted) this.setErrorCode(getErrorCode(error));
    return error instanceof ApiError && error.retryAt ? error.retryAt.getTime() - Date.now() : 0;
  }

  private setErrorCode(errorCode: string | null): void {
    if (this.state.getState().errorCode !== errorCode) this.state.setState({ errorCode });
  }
}
