/**
 * Either a path relative to the document directory (an attachment's `localUri`), or an absolute
 * URI from a picker, a share or `createTemporaryUri`. Store only relative paths: the document
 * directory moves when iOS updates the app.
 */
export type FileLocation = string;

/** A file from a picker, a recording or another app. Its name and type are unverified. */
export interface SourceFile {
  uri: string;
  fileName: string | null;
  mime: string | null;
}

export interface FileWriter {
  write(chunk: Uint8Array): Promise<void>;
  /** Call it exactly once, also after a failed `write`. */
  close(): Promise<void>;
}

export interface FileReader {
  sizeBytes: number;
  /** Blocks, so keep `length` small. Returns fewer bytes only at the end of the file. */
  read(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileSystem {
  /** Returns an unused relative path with a generated name. `extension` has no leading dot. */
  generatePath(extension: string): string;
  /** Returns an unused URI in the cache directory that ends in `fileName`, a safe file name. */
  createTemporaryUri(fileName: string): string;
  /** Returns the absolute URI for an image view or a player. It is valid until the app exits. */
  resolveUri(location: FileLocation): string;
  exists(location: FileLocation): Promise<boolean>;
  /** Returns the size in bytes. Rejects if the file is missing. */
  getSize(location: FileLocation): Promise<number>;
  readBytes(location: FileLocation): Promise<Uint8Array>;
  readBase64(location: FileLocation): Promise<string>;
  readChunks(location: FileLocation): AsyncIterable<Uint8Array>;
  /** Opens the file for random access. Rejects if it is missing. */
  openReader(location: FileLocation): Promise<FileReader>;
  /** Creates or truncates the file, and creates its parent directories. */
  openWriter(location: FileLocation): Promise<FileWriter>;
  /** Replaces `target` if it exists, and creates its parent directories. */
  copy(source: FileLocation, target: FileLocation): Promise<void>;
  /** Like `copy`, for a `url` that may be an HTTP URL. A failure can leave a partial `target`. */
  download(url: string, target: FileLocation): Promise<void>;
  /** Does nothing if the file is missing, or if an absolute `location` is not a temporary file. */
  delete(location: FileLocation): Promise<void>;
  /** Deletes every file whose URI came from `createTemporaryUri`. */
  deleteTemporaryFiles(): Promise<void>;
  /** Opens the system viewer. Resolves to false if no installed app can show the file. */
  openInViewer(location: FileLocation, file: { fileName: string; mime: string }): Promise<boolean>;
}

export function isAbsoluteUri(location: FileLocation): boolean {
  return /^[a-z][a-z\d+.-]*:/i.test(location);
}

export async function writeFile(
  files: Pick<FileSystem, 'openWriter'>,
  location: FileLocation,
  bytes: Uint8Array,
): Promise<void> {
  const writer = await files.openWriter(location);
  try {
    await writer.write(bytes);
  } finally {
    await writer.close();
  }
}
