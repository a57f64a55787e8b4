import type { SourceFile } from '@/services/files';
import type { Pickers } from '@/services/pickers';

import type { FileContents, MemoryFileSystem } from './memoryFileSystem';

export type PickerName = 'camera' | 'images' | 'documents' | 'audio' | 'any';

export class FakePickers implements Pickers {
  /** Answers a pick when the queue is empty. By default the user cancels. */
  chooseFiles: (picker: PickerName) => Promise<FileContents[]> = async () => [];
  /** What `takePendingImages` returns. */
  pendingImages: FileContents[] = [];
  readonly openedPickers: PickerName[] = [];

  private readonly queue: (FileContents[] | Error)[] = [];

  constructor(private readonly files: MemoryFileSystem) {}

  /** Sets the outcome of the next pick, whichever picker opens. */
  enqueue(outcome: FileContents[] | Error): void {
    this.queue.push(outcome);
  }

  takePhoto = (): Promise<SourceFile[]> => this.pickFiles('camera');
  pickImages = (): Promise<SourceFile[]> => this.pickFiles('images');
  pickDocuments = (): Promise<SourceFile[]> => this.pickFiles('documents');
  pickAudioFiles = (): Promise<SourceFile[]> => this.pickFiles('audio');
  pickAnyFile = (): Promise<SourceFile[]> => this.pickFiles('any');

  takePendingImages = async (): Promise<SourceFile[]> =>
    this.pendingImages.splice(0).map((file) => this.files.addTemporaryFile(file));

  private async pickFiles(picker: PickerName): Promise<SourceFile[]> {
    this.openedPickers.push(picker);
    const outcome = this.queue.shift() ?? (await this.chooseFiles(picker));
    if (outcome instanceof Error) {
      throw outcome;
    }
    return outcome.map((file) => this.files.addTemporaryFile(file));
  }
}
