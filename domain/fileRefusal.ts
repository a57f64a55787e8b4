/** Why a file did not become an attachment. `fileName` is null if the file had no name. */
export type FileRefusal =
  | { reason: 'unsupportedType' | 'empty' | 'unreadable'; fileName: string | null }
  | { reason: 'tooLarge'; fileName: string | null; sizeBytes: number };
