import type { KeyValueStorage } from '../../src/services/storage';
import { Barrier } from './timing';

/** Pass one instance to a second `createFakeServices` call to model a restart. */
export class FakeStorage implements KeyValueStorage {
  entries: Record<string, string>;
  shouldFailReads = false;
  shouldFailWrites = false;
  /** Writes fail once this many more have succeeded, as when the disk fills up. */
  remainingWriteCount = Infinity;
  readonly readBarrier = new Barrier();
  readonly writeBarrier = new Barrier();
  /** The argument of every `setMany` call, including failed and pending ones. */
  readonly writeCalls: Record<string, string>[] = [];

  constructor(entries: Record<string, string> = {}) {
    this.entries = { ...entries };
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await this.readBarrier.waitUntilReleased();
    if (this.shouldFailReads) {
      throw new Error('getMany failed: shouldFailReads is true');
    }
    return Object.fromEntries(keys.map((key) => [key, this.entries[key] ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.writeCalls.push(entries);
    await this.writeBarrier.waitUntilReleased();
    if (this.shouldFailWrites) {
      throw new Error('setMany failed: shouldFailWrites is true');
    }
    if (this.remainingWriteCount === 0) {
      throw new Error('setMany failed: remainingWriteCount is 0');
    }
    this.remainingWriteCount -= 1;
    this.entries = { ...this.entries, ...entries };
  }
}
