import type { CompressionOptions, ImageCompressor } from '@/services/imageCompressor';

import type { MemoryFileSystem } from './memoryFileSystem';

export class FakeImageCompressor implements ImageCompressor {
  /** Produces the output bytes. By default they equal the input. */
  encodeImage = async (bytes: Uint8Array, _options: CompressionOptions): Promise<Uint8Array> =>
    bytes;

  constructor(private readonly files: MemoryFileSystem) {}

  async compress(uri: string, options: CompressionOptions): Promise<string> {
    const bytes = await this.encodeImage(await this.files.readBytes(uri), options);
    return this.files.addTemporaryFile({ bytes, fileName: null, mime: null }).uri;
  }
}
