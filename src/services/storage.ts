export interface KeyValueStorage {
  /** A key that was never written maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every entry or none. Concurrent calls may complete in any order. */
  setMany(entries: Record<string, string>): Promise<void>;
}
