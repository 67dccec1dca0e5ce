import { MemoryStorage } from '@dev/fakes/memory-storage';

/** Writes one key at a time, as iOS does, and can stop after any number of keys. */
export class FaultyStorage extends MemoryStorage {
  /** Once this reaches 0, every write fails: the disk is full, or the process was killed. */
  remainingWriteCount = Infinity;
  writtenKeys: string[] = [];

  override async setItem(key: string, value: string) {
    this.countWrite(key);
    this.values.set(key, value);
  }

  override async removeItem(key: string) {
    this.countWrite(key);
    this.values.delete(key);
  }

  override async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  override async multiRemove(keys: readonly string[]) {
    for (const key of keys) await this.removeItem(key);
  }

  /** Returns what the next launch would find, and fails all later writes to this instance. */
  kill(): FaultyStorage {
    this.remainingWriteCount = 0;
    const survivor = new FaultyStorage();
    this.values.forEach((value, key) => survivor.values.set(key, value));
    return survivor;
  }

  private countWrite(key: string): void {
    if (this.remainingWriteCount <= 0) throw new Error(`Simulated failure writing ${key}`);
    this.remainingWriteCount--;
    this.writtenKeys.push(key);
  }
}
