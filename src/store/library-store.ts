import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordEdit } from '@/domain/edits';
import { createEmptyLibrary, type Library } from '@/domain/library';
import type { Entity, LibraryRecord } from '@/domain/records';
import { TaskRunner } from '@/lib/task-runner';

import type { AccountStorage } from './account-storage';
import { enqueueEdit, enqueueMergedUpdate } from './enqueue-edit';
import {
  getSubject,
  removeAcknowledgedChanges,
  removeRejectedChanges,
  requeueRejectedChanges,
  type Change,
  type Entry,
} from './entry';
import { EntryTable } from './entry-table';
import { summarizeQueue, type QueueSummary } from './queue-summary';
import { updateLibrary } from './update-library';

export interface LibraryState extends QueueSummary {
  library: Library;
  /** False until the first page of the account's records has arrived on this device. */
  hasPulled: boolean;
  /** True while the last write to storage failed. The edits are still in memory. */
  hasStorageError: boolean;
}

export interface QueuedChange extends Change {
  entity: Entity;
  id: string;
}

export interface ChangeOutcome {
  change: QueuedChange;
  rejectionCode?: string;
  survivingId?: string;
}

/** A record as the server has it. `record` is null for a deletion. */
export interface PulledRecord {
  entity: Entity;
  id: string;
  record: LibraryRecord | null;
  survivingId?: string;
}

export interface LibraryStoreOptions {
  ownerId: string;
  storage: AccountStorage;
  reportError: (error: unknown) => void;
  /** The device's clock, in milliseconds since the epoch. */
  getTime?: () => number;
}

/** A smaller difference between two measurements of the clock offset is network latency. */
const CLOCK_TOLERANCE_MS = 2000;

/** One account's records and edit queue. Reads and edits are synchronous; storage follows. */
export class LibraryStore {
  readonly state: StoreApi<LibraryState>;
  /** Called whenever a change becomes ready to push. */
  onChangeQueued: () => void = () => undefined;

  private readonly table: EntryTable;
  private readonly writer: TaskRunner;
  private readonly getTime: () => number;
  private lastSequence = 0;

  static async open(options: LibraryStoreOptions): Promise<LibraryStore> {
    const table = new EntryTable(options.storage);
    const { entries, damagedShardCount } = await table.load();
    if (damagedShardCount > 0)
      options.reportError(new Error(`${damagedShardCount} damaged shard(s) in the local store`));
    return new LibraryStore(table, entries, options);
  }

  private constructor(table: EntryTable, entries: Entry[], options: LibraryStoreOptions) {
    this.table = table;
    this.getTime = options.getTime ?? Date.now;
    for (const { changes } of table.pendingEntries) {
      this.lastSequence = Math.max(this.lastSequence, ...changes.map(({ sequence }) => sequence));
    }
    this.state = createStore<LibraryState>(() => ({
      library: updateLibrary(createEmptyLibrary(options.ownerId), entries),
      hasPulled: table.syncState.cursor !== null,
      hasStorageError: false,
      ...summarizeQueue(table.pendingEntries),
    }));
    this.writer = new TaskRunner({
      task: () => table.save(),
      onSuccess: () => this.setStorageError(false),
      onFailure: (error) => {
        if (!this.state.getState().hasStorageError) options.reportError(error);
        this.setStorageError(true);
      },
    });
  }

  getLibrary = (): Library => this.state.getState().library;

  /** The only write path. Returns the edits that undo `edits`. */
  applyEdits = (edits: readonly RecordEdit[]): RecordEdit[] => {
    const { items, survivingIds } = this.getLibrary();
    const now = this.getTime() + this.table.syncState.clockOffsetMs;
    const inverses: RecordEdit[] = [];
    const entries = new Set<Entry>();
    for (const edit of edits) {
      const entry = this.table.get(edit.entity, edit.id);
      const context = { sequence: ++this.lastSequence, now };
      if (edit.type === 'update' && survivingIds.has(edit.id) && !items.has(edit.id)) {
        enqueueMergedUpdate(entry, edit.fields, context);
      } else {
        const inverse = enqueueEdit(entry, edit, context);
        if (!inverse) continue;
        inverses.push(inverse);
      }
      this.table.put(entry);
      entries.add(entry);
    }
    if (entries.size > 0) {
      this.commit(updateLibrary(this.getLibrary(), entries));
      this.onChangeQueued();
    }
    return inverses.reverse();
  };

  /** Returns the changes that wait to be pushed, in the order in which they were made. */
  getQueuedChanges(): QueuedChange[] {
    return [...this.table.pendingEntries]
      .flatMap(({ entity, id, changes }) =>
        changes
          .filter(({ state }) => state === 'queued')
          .map((change) => ({ ...change, entity, id })),
      )
      .sort((a, b) => a.sequence - b.sequence);
  }

  /** Records the server's answers. Changes made since the push began stay queued. */
  settleChanges(outcomes: readonly ChangeOutcome[]): void {
    for (const { change: pushed, rejectionCode } of outcomes) {
      const entry = this.table.get(pushed.entity, pushed.id);
      const state = rejectionCode ? 'rejected' : 'acknowledged';
      entry.changes = entry.changes.map((change) =>
        change.sequence === pushed.sequence ? { ...change, state, rejectionCode } : change,
      );
      this.table.put(entry);
    }
    const merges = outcomes.map(({ change, survivingId }) => ({ ...change, survivingId }));
    this.commit(addSurvivingIds(this.getLibrary(), merges));
  }

  getCursor(): string | null {
    return this.table.syncState.cursor;
  }

  /** `isComplete` means that the server had no records beyond `cursor`. */
  applyPull(records: readonly PulledRecord[], cursor: string, isComplete: boolean): void {
    const entries = new Set<Entry>();
    for (const { entity, id, record } of records) {
      const entry = this.table.get(entity, id);
      if (!record && !entry.confirmed) continue;
      entry.confirmed = record;
      this.table.put(entry);
      entries.add(entry);
    }
    for (const entry of isComplete ? [...this.table.pendingEntries] : []) {
      if (!entry.changes.some(({ state }) => state === 'acknowledged')) continue;
      removeAcknowledgedChanges(entry);
      this.table.put(entry);
      entries.add(entry);
    }
    if (entries.size === 0 && cursor === this.getCursor()) return;

    this.table.syncState = { ...this.table.syncState, cursor };
    this.commit(addSurvivingIds(updateLibrary(this.getLibrary(), entries), records));
  }

  /** Makes later edits carry the server's time, whatever this device's clock says. */
  synchronizeClock(serverTime: string): void {
    const clockOffsetMs = Date.parse(serverTime) - this.getTime();
    if (Math.abs(clockOffsetMs - this.table.syncState.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
      this.table.syncState = { ...this.table.syncState, clockOffsetMs };
      this.writer.schedule(0);
    }
  }

  /** Queues again the rejected changes of the records with the given `Rejection.id` values. */
  retryRejected(subjectIds: readonly string[]): void {
    this.updateSubjects(subjectIds, requeueRejectedChanges);
    this.onChangeQueued();
  }

  /** Returns the records to the state that the server has. */
  discardRejected(subjectIds: readonly string[]): void {
    this.updateSubjects(subjectIds, removeRejectedChanges);
  }

  /** Resolves to whether every edit so far is in storage. */
  flush(): Promise<boolean> {
    return this.writer.runNow();
  }

  async close(): Promise<void> {
    this.writer.stop();
    await this.flush();
  }

  private updateSubjects(subjectIds: readonly string[], update: (entry: Entry) => void): void {
    const idSet = new Set(subjectIds);
    const entries = [...this.table.pendingEntries].filter((entry) =>
      idSet.has(getSubject(entry).id),
    );
    for (const entry of entries) {
      update(entry);
      this.table.put(entry);
    }
    this.commit(updateLibrary(this.getLibrary(), entries));
  }

  private commit(library: Library): void {
    this.state.setState({
      library,
      hasPulled: this.getCursor() !== null,
      ...summarizeQueue(this.table.pendingEntries),
    });
    // A timer rather than a microtask, so that the edit renders before its shard is serialized.
    this.writer.schedule(0);
  }

  private setStorageError(hasStorageError: boolean): void {
    if (this.state.getState().hasStorageError !== hasStorageError)
      this.state.setState({ hasStorageError });
  }
}

function addSurvivingIds(
  library: Library,
  records: readonly Omit<PulledRecord, 'record'>[],
): Library {
  const merges = records.flatMap(({ entity, id, survivingId }) =>
    entity === 'item' && survivingId ? [[id, survivingId] as const] : [],
  );
  return merges.length > 0
    ? { ...library, survivingIds: new Map([...library.survivingIds, ...merges]) }
    : library;
}
