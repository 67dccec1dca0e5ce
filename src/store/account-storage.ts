import type { KeyValueStorage } from '@/services/key-value-storage';

/** Holds the pull cursor. Shards without a cursor are safe; a cursor without its shards is not. */
export const SYNC_STATE_KEY = 'sync';

/** One account's keys in the device's key-value storage. Writes run in the order of the calls. */
export class AccountStorage {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isDestroyed = false;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.prefix = `account/${userId}/`;
  }

  /** Resolves to undefined when `key` is absent or its value is not JSON. */
  async readJson(key: string): Promise<unknown> {
    await this.lastWrite;
    return parseJson(await this.storage.getItem(this.prefix + key));
  }

  /** Returns every key that starts with `keyPrefix`. A value is null if the platform lost it. */
  async readAll(keyPrefix: string): Promise<[string, string | null][]> {
    await this.lastWrite;
    const pairs = await this.storage.multiGet(await this.listKeys(keyPrefix));
    return pairs.map(([key, value]) => [key.slice(this.prefix.length), value]);
  }

  /** Each value is written atomically, but the set of values is not. */
  write(pairs: readonly (readonly [string, string])[]): Promise<void> {
    if (this.isDestroyed || pairs.length === 0) return Promise.resolve();
    return this.enqueueWrite(() =>
      this.storage.multiSet(pairs.map(([key, value]) => [this.prefix + key, value])),
    );
  }

  writeJson(key: string, value: unknown): Promise<void> {
    return this.write([[key, JSON.stringify(value)]]);
  }

  /** Removes all of the account's keys and ignores every later write. */
  destroy(): Promise<void> {
    this.isDestroyed = true;
    return this.enqueueWrite(async () => {
      await this.storage.removeItem(this.prefix + SYNC_STATE_KEY);
      const keys = await this.listKeys('');
      if (keys.length > 0) await this.storage.multiRemove(keys);
    });
  }

  private async listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.prefix + keyPrefix));
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    // The caller receives the failure through `result`; it must not fail the writes behind it.
    this.lastWrite = result.catch(() => undefined);
    return result;
  }
}

/** Returns undefined when `text` is null or is not JSON. */
export function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
