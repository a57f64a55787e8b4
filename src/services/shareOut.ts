export interface OutgoingFile {
  /** From `FileSystem.createTemporaryUri`. The receiving app sees its last path segment. */
  uri: string;
  mime: string;
}

/** The system share sheet. A method also resolves when the user cancels. */
export interface ShareOut {
  shareText(text: string, title: string): Promise<void>;
  shareFile(file: OutgoingFile): Promise<void>;
}
