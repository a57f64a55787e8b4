import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { isAbsoluteUri, type FileLocation, type FileSystem } from '../files';

const CHUNK_SIZE_BYTES = 256 * 1024;
const TEMPORARY_DIRECTORY_NAME = 'temporary';

function getFile(location: FileLocation): File {
  return isAbsoluteUri(location) ? new File(location) : new File(Paths.document, location);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** On iOS, "/var" is a symbolic link to "/private/var", and the native modules report both. */
function normalizeUri(uri: string): string {
  return uri.replace('file:///private/var/', 'file:///var/');
}

/** A share's URI can name any file, such as the sender's original or a stored attachment. */
function isTemporaryFile(file: File): boolean {
  const directories = [Paths.cache, ...Object.values(Paths.appleSharedContainers)];
  return directories.some(({ uri }) => normalizeUri(file.uri).startsWith(normalizeUri(uri)));
}

export function createExpoFileSystem(generateId: () => string): FileSystem {
  return {
    generatePath: (extension) => `attachments/${generateId()}.${extension}`,
    createTemporaryUri: (fileName) =>
      new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, generateId(), fileName).uri,
    resolveUri: (location) => getFile(location).uri,
    exists: async (location) => getFile(location).exists,
    readBytes: async (location) => getFile(location).bytes(),
    readBase64: async (location) => getFile(location).base64(),

    async getSize(location) {
      const file = getFile(location);
      if (!file.exists) {
        throw new Error('No readable file at location');
      }
      return file.size;
    },

    async *readChunks(location) {
      const handle = getFile(location).open(FileMode.ReadOnly);
      try {
        let chunk = await handle.readBytes(CHUNK_SIZE_BYTES);
        while (chunk.length > 0) {
          yield chunk;
          chunk = await handle.readBytes(CHUNK_SIZE_BYTES);
        }
      } finally {
        handle.close();
      }
    },

    async openReader(location) {
      const file = getFile(location);
      const handle = file.open(FileMode.ReadOnly);
      return {
        sizeBytes: file.size,
        read(offset, length) {
          handle.offset = offset;
          return handle.readBytesSync(length);
        },
        close: () => handle.close(),
      };
    },

    async openWriter(location) {
      const file = getFile(location);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return { write: (chunk) => handle.writeBytes(chunk), close: async () => handle.close() };
    },

    async copy(source, target) {
      const targetFile = getFile(target);
      createParentDirectory(targetFile);
      await getFile(source).copy(targetFile, { overwrite: true });
    },

    async download(url, target) {
      const targetFile = getFile(target);
      createParentDirectory(targetFile);
      if (/^https?:/.test(url)) {
        await File.downloadFileAsync(url, targetFile, { idempotent: true });
      } else {
        await getFile(url).copy(targetFile, { overwrite: true });
      }
    },

    async delete(location) {
      const file = getFile(location);
      const isDeletable = !isAbsoluteUri(location) || isTemporaryFile(file);
      if (isDeletable && file.exists) {
        file.delete();
      }
    },

    async deleteTemporaryFiles() {
      const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
      if (directory.exists) {
        directory.delete();
      }
    },

    async openInViewer(location, { fileName, mime }) {
      const file = getFile(location);
      const canPreview = await file.canPreview({ mimeType: mime });
      if (canPreview) {
        await file.preview({ title: fileName, mimeType: mime });
      }
      return canPreview;
    },
  };
}
