import { ZipPassThrough } from 'fflate';

import { splitIntoChunks } from '@/utils/import/inputFile';

const DEFLATE_METHOD = 8;
const BLOCK_HEADER_BYTES = 5;

/** Returns a non-compressed deflate block (RFC 1951, 3.2.4). `data` has at most 65,535 bytes. */
function createBlock(data: Uint8Array, isFinal: boolean): Uint8Array<ArrayBuffer> {
  const block = new Uint8Array(BLOCK_HEADER_BYTES + data.length);
  const header = new DataView(block.buffer);
  header.setUint8(0, isFinal ? 1 : 0);
  header.setUint16(1, data.length, true);
  header.setUint16(3, ~data.length, true);
  block.set(data, BLOCK_HEADER_BYTES);
  return block;
}

/**
 * A ZIP entry that is not compressed, because without a JIT even level 1 packs only about 1 MB a
 * second. Its data is still wrapped in deflate blocks, since streaming unpackers cannot find the
 * end of a stored entry whose size follows its data. `ZipDeflate` at level 0 writes such blocks
 * too, but copies them byte by byte and allocates 96 kB per file.
 */
export class UncompressedZipFile extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(bytes: Uint8Array, isFinal: boolean): void {
    for (const chunk of splitIntoChunks(bytes)) {
      this.ondata(null, createBlock(chunk, false), false);
    }
    if (isFinal) {
      this.ondata(null, createBlock(new Uint8Array(), true), true);
    }
  }
}
