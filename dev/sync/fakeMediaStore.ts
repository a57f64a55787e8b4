import { writeFile, type FileSystem } from '@/services/files';
import type { MediaFile, MediaStore } from '@/services/mediaStore';

function getObjectPath(key: string): string {
  return `media-store/${key}`;
}

/** Keeps its objects in the document directory of `storeFiles`, which test devices can share. */
export class FakeMediaStore implements MediaStore {
  failsUploads = false;

  constructor(
    private readonly deviceFiles: FileSystem,
    private readonly storeFiles: FileSystem = deviceFiles,
  ) {}

  setFailsUploads(failsUploads: boolean): void {
    this.failsUploads = failsUploads;
  }

  async put({ localUri }: MediaFile, key: string): Promise<void> {
    if (this.failsUploads) {
      throw new Error(`Simulated upload failure for key "${key}"`);
    }
    await writeFile(
      this.storeFiles,
      getObjectPath(key),
      await this.deviceFiles.readBytes(localUri),
    );
  }

  /** Returns a temporary copy, because a device can read only its own file system. */
  async getUrl(key: string): Promise<string> {
    const bytes = await this.storeFiles.readBytes(getObjectPath(key));
    const uri = this.deviceFiles.createTemporaryUri('download');
    await writeFile(this.deviceFiles, uri, bytes);
    return uri;
  }

  remove(key: string): Promise<void> {
    return this.storeFiles.delete(getObjectPath(key));
  }
}
