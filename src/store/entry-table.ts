import { ENTITIES, type Entity } from '@/domain/records';

import { SYNC_STATE_KEY, type AccountStorage } from './account-storage';
import type { Entry } from './entry';
import { getShardKey, parseShard, serializeShard, SHARD_KEY_PREFIX } from './shard-format';

export interface SyncState {
  /** Null until the first page has been pulled. */
  cursor: string | null;
  /** The server's clock minus this device's clock. */
  clockOffsetMs: number;
}

const INITIAL_SYNC_STATE: SyncState = { cursor: null, clockOffsetMs: 0 };

/** One account's entries in memory, and the record of which shards must be written. */
export class EntryTable {
  /** The entries that have at least one change. */
  readonly pendingEntries = new Set<Entry>();
  syncState = INITIAL_SYNC_STATE;

  private readonly storage: AccountStorage;
  private readonly entriesById = Object.fromEntries(
    ENTITIES.map((entity) => [entity, new Map()]),
  ) as Record<Entity, Map<string, Entry>>;
  private readonly shards = new Map<string, Set<Entry>>();
  private dirtyShardKeys = new Set<string>();
  private savedSyncState = INITIAL_SYNC_STATE;

  constructor(storage: AccountStorage) {
    this.storage = storage;
  }

  /** Reads every shard. A damaged shard resets the cursor, so that its records are pulled again. */
  async load(): Promise<{ entries: Entry[]; damagedShardCount: number }> {
    const [syncState, pairs] = await Promise.all([
      this.storage.readJson(SYNC_STATE_KEY),
      this.storage.readAll(SHARD_KEY_PREFIX),
    ]);
    this.syncState = this.savedSyncState = {
      ...INITIAL_SYNC_STATE,
      ...(syncState as Partial<SyncState>),
    };

    const entries: Entry[] = [];
    for (const [shardKey, text] of pairs) {
      const shardEntries = parseShard(text);
      if (!shardEntries) this.dirtyShardKeys.add(shardKey);
      this.shards.set(shardKey, new Set(shardEntries));
      for (const entry of shardEntries ?? []) {
        entries.push(entry);
        this.entriesById[entry.entity].set(entry.id, entry);
        if (entry.changes.length > 0) this.pendingEntries.add(entry);
      }
    }

    const damagedShardCount = this.dirtyShardKeys.size;
    if (damagedShardCount > 0) {
      // The reset must be durable before the damaged shard, its only evidence, is overwritten.
      this.syncState = { ...this.syncState, cursor: null };
      await this.saveSyncState(this.syncState);
    }
    return { entries, damagedShardCount };
  }

  /** Returns the stored entry, or an empty one. Pass it to `put` after modifying it. */
  get(entity: Entity, id: string): Entry {
    return this.entriesById[entity].get(id) ?? { entity, id, confirmed: null, changes: [] };
  }

  put(entry: Entry): void {
    const shardKey = getShardKey(entry.id);
    const shard = this.shards.get(shardKey) ?? new Set();
    this.shards.set(shardKey, shard);
    this.dirtyShardKeys.add(shardKey);

    if (entry.changes.length > 0) this.pendingEntries.add(entry);
    else this.pendingEntries.delete(entry);

    if (entry.confirmed || entry.changes.length > 0) {
      this.entriesById[entry.entity].set(entry.id, entry);
      shard.add(entry);
    } else {
      this.entriesById[entry.entity].delete(entry.id);
      shard.delete(entry);
    }
  }

  /** Writes the modified shards, then the cursor that was current when they were serialized. */
  async save(): Promise<void> {
    const shardKeys = [...this.dirtyShardKeys];
    const syncState = this.syncState;
    this.dirtyShardKeys = new Set();
    try {
      await this.storage.write(
        shardKeys.map((key) => [key, serializeShard([...(this.shards.get(key) ?? [])])]),
      );
    } catch (error) {
      shardKeys.forEach((key) => this.dirtyShardKeys.add(key));
      throw error;
    }
    if (syncState !== this.savedSyncState) await this.saveSyncState(syncState);
  }

  private async saveSyncState(syncState: SyncState): Promise<void> {
    await this.storage.writeJson(SYNC_STATE_KEY, syncState);
    this.savedSyncState = syncState;
  }
}
