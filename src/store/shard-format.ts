import { COLLECTION_BY_ENTITY } from '@/domain/records';

import { parseJson } from './account-storage';
import type { Entry } from './entry';

export const SHARD_KEY_PREFIX = 'shard/';

export type Migration = (entry: Entry) => Entry;

/**
 * `MIGRATIONS[n]` upgrades an entry from schema version n + 1 to n + 2. Each shard records its own
 * version and is upgraded when read, so an interrupted upgrade leaves nothing inconsistent.
 */
export const MIGRATIONS: readonly Migration[] = [];

/** Two hexadecimal digits give 256 shards: about 200 kB each at 50,000 items. */
export function getShardKey(recordId: string): string {
  return SHARD_KEY_PREFIX + recordId.slice(0, 2);
}

export function serializeShard(entries: readonly Entry[]): string {
  return JSON.stringify({ version: MIGRATIONS.length + 1, entries });
}

function isEntry(value: Partial<Entry> | null): boolean {
  return (
    typeof value?.id === 'string' &&
    Array.isArray(value.changes) &&
    typeof value.confirmed === 'object' &&
    String(value.entity) in COLLECTION_BY_ENTITY
  );
}

/** Returns null for a damaged shard. Throws for a newer version, which must not be overwritten. */
export function parseShard(text: string | null, migrations = MIGRATIONS): Entry[] | null {
  const shard = parseJson(text) as { version?: unknown; entries?: Entry[] } | null | undefined;
  if (typeof shard?.version !== 'number') return null;

  const supportedVersion = migrations.length + 1;
  if (shard.version > supportedVersion) {
    throw new Error(
      `Shard schema version ${shard.version} is newer than the supported version ${supportedVersion}`,
    );
  }
  if (!Array.isArray(shard.entries) || !shard.entries.every(isEntry)) return null;
  return migrations
    .slice(shard.version - 1)
    .reduce((entries, migrate) => entries.map(migrate), shard.entries);
}
