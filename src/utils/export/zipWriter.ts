import { Zip, ZipDeflate } from 'fflate';

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/** The fastest level: without a JIT, higher ones take much longer for a few per cent. */
const TEXT_LEVEL = 1;
/**
 * Attachments are already compressed. They are still wrapped in deflate blocks, because several
 * unpackers reject a stored entry whose size follows its data.
 */
const ATTACHMENT_LEVEL = 0;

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
  async addFile(
    path: string,
    kind: 'text' | 'attachment',
    writeContent: (write: WriteChunk) => Promise<void>,
  ): Promise<void> {
    const file = new ZipDeflate(path, { level: kind === 'text' ? TEXT_LEVEL : ATTACHMENT_LEVEL });
    file.mtime = this.modifiedAt;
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
