import uuid from 'react-native-uuid';

import {
  isAbsoluteUri,
  type FileLocation,
  type FileReader,
  type FileSystem,
  type FileWriter,
  type SourceFile,
} from '@/services/files';

/** A file to hand to a picker or share stand-in. */
export interface FileContents extends Omit<SourceFile, 'uri'> {
  bytes: Uint8Array;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** In-memory `FileSystem`. Keep one instance across two app instances to simulate a restart. */
export class MemoryFileSystem implements FileSystem {
  /** Change it to simulate an iOS update, which moves the app's container. */
  documentDirectoryUri = 'file:///documents/';
  chunkSizeBytes = 64 * 1024;
  /** Set it to simulate a full disk. */
  writeError: Error | null = null;
  hasViewer = true;
  readonly viewedLocations: FileLocation[] = [];

  /** Keyed by relative path in the document directory, and by URI outside it. */
  protected readonly contents = new Map<string, Uint8Array>();

  /** Returns the relative paths of the files in the document directory. */
  listDocumentPaths(): string[] {
    return [...this.contents.keys()].filter((key) => !isAbsoluteUri(key));
  }

  listTemporaryUris(): string[] {
    return [...this.contents.keys()].filter(isAbsoluteUri);
  }

  addTemporaryFile({ bytes, fileName, mime }: FileContents): SourceFile {
    const uri = this.createTemporaryUri(fileName ?? 'unnamed');
    this.contents.set(uri, bytes);
    return { uri, fileName, mime };
  }

  generatePath(extension: string): string {
    return `attachments/${uuid.v4()}.${extension}`;
  }

  createTemporaryUri(fileName: string): string {
    return `file:///cache/${uuid.v4()}/${encodeURIComponent(fileName)}`;
  }

  resolveUri(location: FileLocation): string {
    return isAbsoluteUri(location) ? location : this.documentDirectoryUri + location;
  }

  async exists(location: FileLocation): Promise<boolean> {
    return this.contents.has(this.getKey(location));
  }

  async getSize(location: FileLocation): Promise<number> {
    return (await this.readBytes(location)).length;
  }

  async readBytes(location: FileLocation): Promise<Uint8Array> {
    const bytes = this.contents.get(this.getKey(location));
    if (!bytes) {
      throw new Error(`No file at location "${location}"`);
    }
    return bytes;
  }

  async readBase64(location: FileLocation): Promise<string> {
    const bytes = await this.readBytes(location);
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  }

  async *readChunks(location: FileLocation): AsyncIterable<Uint8Array> {
    const bytes = await this.readBytes(location);
    for (let offset = 0; offset < bytes.length; offset += this.chunkSizeBytes) {
      yield bytes.slice(offset, offset + this.chunkSizeBytes);
    }
  }

  async openReader(location: FileLocation): Promise<FileReader> {
    const bytes = await this.readBytes(location);
    return {
      sizeBytes: bytes.length,
      read: (offset, length) => bytes.slice(offset, offset + length),
      close: () => {},
    };
  }

  async openWriter(location: FileLocation): Promise<FileWriter> {
    const chunks: Uint8Array[] = [];
    await this.setContents(this.getKey(location), new Uint8Array());
    return {
      write: async (chunk) => {
        this.throwWriteError();
        chunks.push(chunk.slice());
      },
      close: () => this.setContents(this.getKey(location), concatenateChunks(chunks)),
    };
  }

  async copy(source: FileLocation, target: FileLocation): Promise<void> {
    const bytes = await this.readBytes(source);
    this.throwWriteError();
    await this.setContents(this.getKey(target), bytes);
  }

  download(url: string, target: FileLocation): Promise<void> {
    return this.copy(url, target);
  }

  async delete(location: FileLocation): Promise<void> {
    this.contents.delete(this.getKey(location));
  }

  async deleteTemporaryFiles(): Promise<void> {
    await Promise.all(this.listTemporaryUris().map((uri) => this.delete(uri)));
  }

  async openInViewer(location: FileLocation): Promise<boolean> {
    await this.readBytes(location);
    if (this.hasViewer) {
      this.viewedLocations.push(location);
    }
    return this.hasViewer;
  }

  protected getKey(location: FileLocation): string {
    return location.replace(this.documentDirectoryUri, '');
  }

  protected async setContents(key: string, bytes: Uint8Array): Promise<void> {
    this.contents.set(key, bytes);
  }

  private throwWriteError(): void {
    if (this.writeError) {
      throw this.writeError;
    }
  }
}
