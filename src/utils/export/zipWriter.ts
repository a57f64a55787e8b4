import { Zip, ZipDeflate } from 'fflate';

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/**
 * Without a JIT, even level 1 packs only about 1 MB a second, so nothing is compressed. The data
 * is still wrapped in deflate blocks, because streaming unpackers cannot find the end of a stored
 * entry whose size follows its data.
 */
const COMPRESSION_LEVEL = 0;

/**
 * fflate writes no ZIP64, and silently damages an archive above 4 GiB or 65,535 files. These limits
 * on the attachments leave room for the text files.
 */
export const MAX_ATTACHMENT_BYTES = 4_000_000_000;
export const MAX_ATTACHMENT_COUNT = 65_000;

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
    const file = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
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
