export interface MediaFile {
  /** The file's path relative to the document directory. */
  localUri: string;
  mime: string;
}

/** Remote storage for attachment files. Every method rejects when the store is unreachable. */
export interface MediaStore {
  /** Uploads `file`, replacing any object with the same `key`. */
  put(file: MediaFile, key: string): Promise<void>;
  /** Returns a URL from which the object can be downloaded. Rejects if `key` has no object. */
  getUrl(key: string): Promise<string>;
  /** Succeeds if `key` has no object. */
  remove(key: string): Promise<void>;
}
