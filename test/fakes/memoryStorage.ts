import { MAX_KEYS_PER_CALL, type KeyValueDatabase, type Storage } from '@/services/storage';

function checkKeyCount(keys: string[]) {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`A call with ${keys.length} keys exceeds the limit of ${MAX_KEYS_PER_CALL}`);
  }
}

/** In-memory `Storage`. Keep one instance across two app instances to simulate a restart. */
export class MemoryStorage implements Storage {
  /** Called before each read and write. Throw from a hook to simulate a storage failure. */
  onRead: (databaseName: string, keys: string[]) => void = () => {};
  onWrite: (databaseName: string, keys: string[]) => void = () => {};

  private readonly databases = new Map<string, Map<string, string>>();

  getContents(databaseName: string): Map<string, string> {
    const contents = this.databases.get(databaseName) ?? new Map<string, string>();
    this.databases.set(databaseName, contents);
    return contents;
  }

  failReads() {
    this.onRead = () => {
      throw new Error('Simulated storage read failure');
    };
  }

  failWrites() {
    this.onWrite = () => {
      throw new Error('Simulated storage write failure');
    };
  }

  stopFailing() {
    this.onRead = () => {};
    this.onWrite = () => {};
  }

  openDatabase(name: string): KeyValueDatabase {
    const contents = this.getContents(name);
    return {
      getAllKeys: async () => {
        this.onRead(name, []);
        return [...contents.keys()];
      },
      getMany: async (keys) => {
        checkKeyCount(keys);
        this.onRead(name, keys);
        const values: Record<string, string | null> = {};
        for (const key of keys) {
          values[key] = contents.get(key) ?? null;
        }
        return values;
      },
      setMany: async (entries) => {
        const keys = Object.keys(entries);
        checkKeyCount(keys);
        this.onWrite(name, keys);
        keys.forEach((key) => contents.set(key, entries[key]!));
      },
      removeMany: async (keys) => {
        checkKeyCount(keys);
        this.onWrite(name, keys);
        keys.forEach((key) => contents.delete(key));
      },
      clear: async () => {
        this.onWrite(name, []);
        contents.clear();
      },
    };
  }
}
