import type { SourceFile } from './files';

/** Each method resolves to temporary copies, or to an empty array if the user cancels. */
export interface Pickers {
  /** Requires the "camera" permission. */
  takePhoto(): Promise<SourceFile[]>;
  pickImages(): Promise<SourceFile[]>;
  pickDocuments(): Promise<SourceFile[]>;
  pickAudioFiles(): Promise<SourceFile[]>;
  /** Picks one file of any type. */
  pickAnyFile(): Promise<SourceFile[]>;
  /** Returns the images of a pick during which Android ended the app's process, once. */
  takePendingImages(): Promise<SourceFile[]>;
}
