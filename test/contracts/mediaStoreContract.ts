import { randomUUID } from 'node:crypto';

import { writeFile, type FileSystem } from '@/services/files';
import type { MediaStore } from '@/services/mediaStore';

export interface MediaStoreHarness {
  mediaStore: MediaStore;
  /** The file system from which `mediaStore` uploads. */
  files: FileSystem;
}

/** The behaviour that uploads, downloads and erasure need from every `MediaStore`. */
export function describeMediaStoreContract(createHarness: () => MediaStoreHarness): void {
  describe('MediaStore contract', () => {
    let mediaStore: MediaStore;
    let files: FileSystem;
    let key: string;

    async function putBytes(bytes: Uint8Array) {
      const localUri = files.generatePath('pdf');
      await writeFile(files, localUri, bytes);
      await mediaStore.put({ localUri, mime: 'application/pdf' }, key);
      await files.delete(localUri);
    }

    async function downloadBytes() {
      const localUri = files.generatePath('pdf');
      await files.download(await mediaStore.getUrl(key), localUri);
      return files.readBytes(localUri);
    }

    beforeEach(() => {
      ({ mediaStore, files } = createHarness());
      key = `${randomUUID()}/${randomUUID()}`;
    });

    it('serves the uploaded bytes after the local file is gone', async () => {
      await putBytes(Uint8Array.of(0, 255, 7));

      expect(await downloadBytes()).toEqual(Uint8Array.of(0, 255, 7));
    });

    it('replaces the object when a key is uploaded again', async () => {
      await putBytes(Uint8Array.of(1));
      await putBytes(Uint8Array.of(2));

      expect(await downloadBytes()).toEqual(Uint8Array.of(2));
    });

    it('rejects the upload of a missing file', async () => {
      const file = { localUri: files.generatePath('pdf'), mime: 'application/pdf' };

      await expect(mediaStore.put(file, key)).rejects.toThrow();
    });

    it('has no URL for a removed object', async () => {
      await putBytes(Uint8Array.of(1));

      await mediaStore.remove(key);

      await expect(mediaStore.getUrl(key)).rejects.toThrow();
    });

    it('accepts the removal of a key without an object', async () => {
      await expect(mediaStore.remove(key)).resolves.toBeUndefined();
    });
  });
}
