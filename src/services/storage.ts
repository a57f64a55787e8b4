/** One key-value database. A call takes at most `MAX_KEYS_PER_CALL` keys and is atomic. */
export interface KeyValueDatabase {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface Storage {
  openDatabase(name: string): KeyValueDatabase;
}

/** SQLite on older Android versions binds at most 999 variables per statement. */
export const MAX_KEYS_PER_CALL = 900;
