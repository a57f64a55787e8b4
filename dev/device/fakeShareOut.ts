import type { OutgoingFile, ShareOut } from '@/services/shareOut';

import type { MemoryFileSystem } from './memoryFileSystem';

export interface SharedFile {
  fileName: string;
  mime: string;
  bytes: Uint8Array;
}

export class FakeShareOut implements ShareOut {
  readonly sharedTexts: { text: string; title: string }[] = [];
  /** Read when they were shared, so deleting the temporary file does not affect them. */
  readonly sharedFiles: SharedFile[] = [];
  /** Receives each file, and each text as a text file. */
  onShare: (file: SharedFile) => void = () => {};

  constructor(private readonly files: MemoryFileSystem) {}

  async shareText(text: string, title: string): Promise<void> {
    const bytes = new TextEncoder().encode(text);
    this.onShare({ fileName: `${title}.txt`, mime: 'text/plain', bytes });
    this.sharedTexts.push({ text, title });
  }

  async shareFile({ uri, mime }: OutgoingFile): Promise<void> {
    const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    const file = { fileName, mime, bytes: await this.files.readBytes(uri) };
    this.onShare(file);
    this.sharedFiles.push(file);
  }
}
