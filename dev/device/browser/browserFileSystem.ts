import { isAbsoluteUri, type FileLocation } from '@/services/files';
import { detectFileFormat } from '@/utils/attachmentTypes';

import { MemoryFileSystem } from '../memoryFileSystem';

const STORE_NAME = 'files';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Keeps the document directory in IndexedDB, and resolves files to blob URLs that can display. */
export class BrowserFileSystem extends MemoryFileSystem {
  private readonly blobUrlsByKey = new Map<string, string>();

  private constructor(private readonly database: IDBDatabase) {
    super();
  }

  static async open(): Promise<BrowserFileSystem> {
    const request = indexedDB.open('documentDirectory');
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
    const files = new BrowserFileSystem(await waitForResult(request));
    for (const { path, bytes } of await waitForResult(files.openStore().getAll())) {
      files.contents.set(path, bytes);
    }
    return files;
  }

  override resolveUri(location: FileLocation): string {
    const key = this.getKey(location);
    const bytes = this.contents.get(key);
    if (bytes && !this.blobUrlsByKey.has(key)) {
      const type = detectFileFormat({ fileName: key, mime: null })?.mimes[0];
      this.blobUrlsByKey.set(key, URL.createObjectURL(new Blob([bytes.slice()], { type })));
    }
    return this.blobUrlsByKey.get(key) ?? 'data:,';
  }

  override async delete(location: FileLocation): Promise<void> {
    const key = this.getKey(location);
    await super.delete(key);
    this.blobUrlsByKey.delete(key);
    await waitForResult(this.openStore().delete(key));
  }

  override async openInViewer(location: FileLocation): Promise<boolean> {
    const hasViewer = await super.openInViewer(location);
    if (hasViewer) {
      window.open(this.resolveUri(location));
    }
    return hasViewer;
  }

  protected override getKey(location: FileLocation): string {
    return [...this.blobUrlsByKey].find(([, url]) => url === location)?.[0] ?? location;
  }

  protected override async setContents(key: string, bytes: Uint8Array): Promise<void> {
    await super.setContents(key, bytes);
    this.blobUrlsByKey.delete(key);
    if (!isAbsoluteUri(key)) {
      await waitForResult(this.openStore().put({ path: key, bytes }));
    }
  }

  private openStore(): IDBObjectStore {
    return this.database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  }
}
