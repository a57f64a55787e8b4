import { chunk } from 'es-toolkit/array/chunk';
import { partition } from 'es-toolkit/array/partition';
import { Mutex } from 'es-toolkit/promise/mutex';

import type { CoreServices } from '@/services/coreServices';
import { MAX_KEYS_PER_CALL, type KeyValueDatabase } from '@/services/storage';
import { runExclusively } from '@/utils/runExclusively';
import { yieldToEventLoop } from '@/utils/scheduling';
import type { CollectionName } from '@domain/records';

import { getLatestFormatVersion, migrateDatabase } from './migrations';
import { NotebookContents } from './notebookContents';
import type { Row } from './rows';
import {
  FORMAT_VERSION_KEY,
  getNotebookDatabaseName,
  UNREADABLE_KEY_PREFIX,
  VALUE_KEY_PREFIX,
  type ValueKey,
} from './storageKeys';
import { Transaction } from './transaction';

export type LoadStatus = 'loading' | 'ready' | 'failed';

export class NotebookClosedError extends Error {
  constructor(ownerId: string | null) {
    super(`The notebook of ownerId ${ownerId} is closed`);
    this.name = 'NotebookClosedError';
  }
}

/** One key to store, and the change to memory that follows once it is stored. */
interface KeyWrite {
  key: string;
  value: unknown;
  apply(): void;
}

/**
 * One owner's records and device-only values, in storage and in memory. Writes run one at a time
 * and reach storage before they are visible in memory.
 */
export class Notebook extends NotebookContents {
  /** The state of the entries and attachments, which load after the ideas. */
  historyStatus: LoadStatus = 'loading';
  /** Keys whose stored value could not be parsed. They stay in storage, unchanged. */
  readonly unreadableKeys = new Set<string>();

  private readonly database: KeyValueDatabase;
  private readonly writeMutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private storedKeys: string[] = [];
  private hasFormatVersion = false;
  private historyPromise: Promise<void> | undefined;
  private isClosed = false;

  constructor(
    readonly ownerId: string | null,
    private readonly services: CoreServices,
  ) {
    super();
    this.database = services.storage.openDatabase(getNotebookDatabaseName(ownerId));
  }

  /** Opens the notebook of `ownerId` with its values, categories and ideas loaded. */
  static async open(ownerId: string | null, services: CoreServices): Promise<Notebook> {
    const notebook = new Notebook(ownerId, services);
    await migrateDatabase(notebook.database);
    notebook.storedKeys = await notebook.database.getAllKeys();
    // Most keys are entries, and then ideas. Separating them once shortens the scans below.
    const [ideaKeys, otherKeys] = partition(
      notebook.storedKeys.filter((key) => !key.startsWith('entries/')),
      (key) => key.startsWith('ideas/'),
    );
    notebook.hasFormatVersion = otherKeys.includes(FORMAT_VERSION_KEY);
    otherKeys
      .filter((key) => key.startsWith(UNREADABLE_KEY_PREFIX))
      .forEach((key) => notebook.unreadableKeys.add(key));
    await notebook.loadValues(otherKeys);
    await notebook.loadRows('categories', otherKeys);
    await notebook.loadRows('ideas', ideaKeys);
    return notebook;
  }

  /** Loads the entries and attachments once. After a failure, the next call tries again. */
  loadHistory(): Promise<void> {
    this.historyPromise ??= this.readHistory();
    return this.historyPromise;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Runs `mutate` after all earlier writes and stores its changes. Up to `MAX_KEYS_PER_CALL`
   * changes are atomic. More are stored in order (rows, then values), so change children before
   * their parent. If `mutate` throws, nothing is stored.
   */
  transact<Result>(mutate: (transaction: Transaction) => Result): Promise<Result> {
    return this.queueWrite(async () => {
      const transaction = new Transaction(this, this.ownerId, this.services);
      const result = mutate(transaction);
      await this.store(this.listKeyWrites(transaction));
      return result;
    });
  }

  /**
   * Sets a draft in memory at once and then stores it, so a failed write keeps the draft until
   * the app exits. A null `draft` removes `key`.
   */
  saveDraft<Draft>(key: ValueKey<Draft>, draft: NoInfer<Draft> | null): Promise<void> {
    this.setValue(key, draft);
    this.notifyListeners();
    return this.queueWrite(() =>
      this.store([{ key: VALUE_KEY_PREFIX + key, value: this.getValue(key) ?? null, apply() {} }]),
    );
  }

  /** Stores the unreadable values of `source` unchanged, under keys that no row or value uses. */
  copyUnreadableValues(source: Notebook): Promise<void> {
    return this.queueWrite(async () => {
      for (const sourceKey of source.unreadableKeys) {
        const storedValues = await source.database.getMany([sourceKey]);
        const key = UNREADABLE_KEY_PREFIX + sourceKey;
        await this.database.setMany({ [key]: storedValues[sourceKey] ?? '' });
        this.unreadableKeys.add(key);
      }
    });
  }

  /** Finishes the queued writes. Later writes reject with `NotebookClosedError`. */
  async close(): Promise<void> {
    await this.writeMutex.acquire();
    this.isClosed = true;
    this.writeMutex.release();
  }

  /** Closes the notebook and removes everything that it has in storage. */
  async destroy(): Promise<void> {
    await this.close();
    await this.database.clear();
  }

  private queueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return runExclusively(this.writeMutex, () => {
      if (this.isClosed) {
        throw new NotebookClosedError(this.ownerId);
      }
      return write();
    });
  }

  private listKeyWrites({ rowChanges, valueChanges }: Transaction): KeyWrite[] {
    const rowWrites = [...rowChanges].map(([key, { collection, row }]) => ({
      key,
      value: row,
      apply: () => this.setRow(collection, row),
    }));
    // A removal is stored as null, because removing keys cannot join the atomic setMany call.
    const valueWrites = [...valueChanges].map(([key, value]) => ({
      key: VALUE_KEY_PREFIX + key,
      value,
      apply: () => this.setValue(key, value),
    }));
    return [...rowWrites, ...valueWrites];
  }

  private async store(writes: KeyWrite[]): Promise<void> {
    if (!this.hasFormatVersion && writes.length > 0) {
      await this.database.setMany({ [FORMAT_VERSION_KEY]: String(getLatestFormatVersion()) });
      this.hasFormatVersion = true;
    }
    for (const batch of chunk(writes, MAX_KEYS_PER_CALL)) {
      await this.database.setMany(
        Object.fromEntries(batch.map(({ key, value }) => [key, JSON.stringify(value)])),
      );
      batch.forEach((write) => write.apply());
      this.notifyListeners();
    }
  }

  private async readHistory(): Promise<void> {
    const finishBatch = async (): Promise<void> => {
      await yieldToEventLoop();
      this.sortIndexes();
      await yieldToEventLoop();
    };
    this.setHistoryStatus('loading');
    try {
      await this.loadRows('entries', this.storedKeys, finishBatch);
      await this.loadRows('attachments', this.storedKeys, finishBatch);
    } catch (error) {
      this.historyPromise = undefined;
      this.setHistoryStatus('failed');
      throw error;
    }
    this.storedKeys = [];
    this.setHistoryStatus('ready');
  }

  private loadRows(
    collection: CollectionName,
    candidateKeys: string[],
    afterBatch?: () => Promise<void>,
  ): Promise<void> {
    const addRow = (value: unknown, key: string): void => {
      const row = value as Row;
      if (!key.endsWith(row.record.id)) {
        throw new Error(`The row's record.id "${row.record.id}" does not match its key`);
      }
      // A repeated load must not replace a row that was edited since the first attempt.
      if (!this.getRow(collection, row.record.id)) {
        this.setRow(collection, row);
      }
    };
    return this.readKeys(candidateKeys, `${collection}/`, addRow, afterBatch);
  }

  private async loadValues(candidateKeys: string[]): Promise<void> {
    const removedKeys: string[] = [];
    await this.readKeys(candidateKeys, VALUE_KEY_PREFIX, (value, key) => {
      this.setValue(key.slice(VALUE_KEY_PREFIX.length), value);
      if (value === null) {
        removedKeys.push(key);
      }
    });
    for (const keys of chunk(removedKeys, MAX_KEYS_PER_CALL)) {
      this.queueWrite(() => this.database.removeMany(keys)).catch((error: unknown) =>
        this.services.logger.logError('Removing null values failed', error),
      );
    }
  }

  private async readKeys(
    candidateKeys: string[],
    prefix: string,
    add: (value: unknown, key: string) => void,
    afterBatch?: () => Promise<void>,
  ): Promise<void> {
    const matchingKeys = candidateKeys.filter((key) => key.startsWith(prefix));
    for (const keys of chunk(matchingKeys, MAX_KEYS_PER_CALL)) {
      const jsonByKey = await this.database.getMany(keys);
      for (const key of keys) {
        try {
          add(JSON.parse(jsonByKey[key] ?? 'null'), key);
        } catch (error) {
          this.unreadableKeys.add(key);
          this.services.logger.logError(`The value of key "${key}" is unreadable`, error);
        }
      }
      await afterBatch?.();
    }
  }

  private setHistoryStatus(status: LoadStatus): void {
    this.historyStatus = status;
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
