import { Zip, type ZipAttributes } from 'fflate';

import { UncompressedZipFile } from './uncompressedZipFile';

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/** Info-ZIP's `unzip` decodes the name of an MS-DOS entry, fflate's default, as code page 437. */
const UNIX_FILE_ATTRIBUTES: ZipAttributes = { os: 3, attrs: 0o100644 << 16 };

/** Writes a ZIP archive as a stream, one file after the other. */
export class ZipWriter {
  private readonly outputChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.outputChunks.push(chunk);
  });

  constructor(
    private readonly writeOutput: WriteChunk,
    private readonly modifiedAt: number,
  ) {}

  /** `writeContent` passes the file's bytes, in order, to the function that it receives. */
  async addFile(path: string, writeContent: (write: WriteChunk) => Promise<void>): Promise<void> {
    const file = new UncompressedZipFile(path);
    Object.assign(file, UNIX_FILE_ATTRIBUTES, { mtime: this.modifiedAt });
    this.zip.add(file);
    await writeContent((chunk) => {
      file.push(chunk);
      return this.flush();
    });
    file.push(new Uint8Array(), true);
    await this.flush();
  }

  finish(): Promise<void> {
    this.zip.end();
    return this.flush();
  }

  private async flush(): Promise<void> {
    for (const chunk of this.outputChunks.splice(0)) {
      await this.writeOutput(chunk);
    }
  }
}
