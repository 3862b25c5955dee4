/** A synchronous store of strings. Any call may throw. */
export interface KeyValueStore {
  get(key: string): string | null;
  /** Writes `key` last, after the entries `alongside` it, so a marker never stands without them. */
  set(key: string, value: string, alongside?: readonly (readonly [key: string, value: string])[]): void;
  remove(key: string): void;
  keys(): string[];
  /** Leaves no trace of any value. */
  clear(): void;
}
