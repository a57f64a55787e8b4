import { Inflate, inflateSync, strFromU8, ZipPassThrough } from 'fflate';

import type { Steps } from '../steps';
import { ImportError } from './importError';
import { checkLimit } from './importLimits';
import {
  CHUNK_SIZE_BYTES,
  createByteSource,
  readRange,
  splitIntoChunks,
  type ByteSource,
  type InputFile,
} from './inputFile';

// Entries are located through the central directory (PKWARE APPNOTE, section 4.3). fflate's own
// streaming Unzip scans the data for header signatures instead, so it misreads an archive that
// holds a DOCX or XLSX file, and it verifies no checksum.

export interface ZipEntry {
  path: string;
  sizeBytes: number;
  compressedSizeBytes: number;
  compressionMethod: number;
  crc: number;
  isEncrypted: boolean;
  localHeaderOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const DIRECTORY_END = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_DIRECTORY_END = { signature: 0x06064b50, size: 56 };
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_SIZE = 0xffff;
const STORED = 0;
const DEFLATED = 8;
const MIN_INFLATE_INPUT_SIZE = 64;

function createDamageError(cause: string): ImportError {
  return new ImportError('damagedArchive', `The ZIP archive is damaged: ${cause}`);
}

function readView(source: ByteSource, offset: number, length: number): DataView {
  if (offset < 0 || offset + length > source.sizeBytes) {
    throw createDamageError(`offset ${offset} is outside the data`);
  }
  const bytes = source.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

function readHeader(source: ByteSource, offset: number, layout: typeof LOCAL_HEADER): DataView {
  const header = readView(source, offset, layout.size);
  if (header.getUint32(0, true) !== layout.signature) {
    throw createDamageError(`no header at offset ${offset}`);
  }
  return header;
}

function getUint64(view: DataView, offset: number): number {
  return Number(view.getBigUint64(offset, true));
}

function findDirectoryEnd(source: ByteSource): number {
  const tailOffset = Math.max(0, source.sizeBytes - DIRECTORY_END.size - MAX_COMMENT_SIZE);
  const tail = readView(source, tailOffset, source.sizeBytes - tailOffset);
  for (let index = tail.byteLength - DIRECTORY_END.size; index >= 0; index -= 1) {
    if (tail.getUint32(index, true) === DIRECTORY_END.signature) {
      return tailOffset + index;
    }
  }
  throw createDamageError('the central directory is missing');
}

function locateDirectory(source: ByteSource): { entryCount: number; offset: number } {
  const endOffset = findDirectoryEnd(source);
  const locator = readView(source, Math.max(0, endOffset - ZIP64_LOCATOR.size), ZIP64_LOCATOR.size);
  if (locator.getUint32(0, true) === ZIP64_LOCATOR.signature) {
    const end = readHeader(source, getUint64(locator, 8), ZIP64_DIRECTORY_END);
    return { entryCount: getUint64(end, 32), offset: getUint64(end, 48) };
  }
  const end = readHeader(source, endOffset, DIRECTORY_END);
  return { entryCount: end.getUint16(10, true), offset: end.getUint32(16, true) };
}

/** Replaces each placeholder in `values` with the next value of the ZIP64 extra field. */
function resolveZip64Values(values: number[], extraFields: ByteSource): number[] {
  if (!values.includes(ZIP64_PLACEHOLDER)) {
    return values;
  }
  let fieldOffset = 0;
  let fieldHeader = readView(extraFields, fieldOffset, 4);
  while (fieldHeader.getUint16(0, true) !== ZIP64_FIELD_ID) {
    fieldOffset += 4 + fieldHeader.getUint16(2, true);
    fieldHeader = readView(extraFields, fieldOffset, 4);
  }
  let valueCount = 0;
  return values.map((value) =>
    value === ZIP64_PLACEHOLDER
      ? getUint64(readView(extraFields, fieldOffset + 4 + 8 * valueCount++, 8), 0)
      : value,
  );
}

export function* listZipEntries(source: ByteSource): Steps<ZipEntry[]> {
  const directory = locateDirectory(source);
  checkLimit('archiveEntryCount', directory.entryCount);
  const entries: ZipEntry[] = [];
  let { offset } = directory;
  while (entries.length < directory.entryCount) {
    const header = readHeader(source, offset, DIRECTORY_HEADER);
    const pathSize = header.getUint16(28, true);
    const variableSize = pathSize + header.getUint16(30, true) + header.getUint16(32, true);
    const variableBytes = source.read(offset + DIRECTORY_HEADER.size, variableSize);
    const [sizeBytes, compressedSizeBytes, localHeaderOffset] = resolveZip64Values(
      [header.getUint32(24, true), header.getUint32(20, true), header.getUint32(42, true)],
      createByteSource(variableBytes.subarray(pathSize)),
    ) as [number, number, number];
    entries.push({
      path: strFromU8(variableBytes.subarray(0, pathSize)).replaceAll('\\', '/'),
      sizeBytes,
      compressedSizeBytes,
      compressionMethod: header.getUint16(10, true),
      crc: header.getUint32(16, true),
      isEncrypted: (header.getUint16(8, true) & 1) === 1,
      localHeaderOffset,
    });
    offset += DIRECTORY_HEADER.size + variableSize;
    yield entries.length / directory.entryCount;
  }
  return entries;
}

function runInflate<Result>(path: string, inflate: () => Result): Result {
  try {
    return inflate();
  } catch {
    throw createDamageError(`"${path}" holds invalid deflate data`);
  }
}

function* inflateEntry(source: ByteSource, entry: ZipEntry, offset: number): Generator<Uint8Array> {
  const { path, sizeBytes, compressedSizeBytes } = entry;
  // A stream allocates 160 KB, which dominates an archive of thousands of short notes.
  if (Math.max(sizeBytes, compressedSizeBytes) < CHUNK_SIZE_BYTES) {
    const input = source.read(offset, compressedSizeBytes);
    // The extra byte reveals data beyond the declared size.
    const output = runInflate(path, () =>
      inflateSync(input, { out: new Uint8Array(sizeBytes + 1) }),
    );
    yield* splitIntoChunks(output);
    return;
  }
  // Each input expands to about one chunk, which bounds the duration of a step.
  const ratio = Math.min(1, compressedSizeBytes / sizeBytes);
  const inputSize = Math.max(MIN_INFLATE_INPUT_SIZE, Math.floor(CHUNK_SIZE_BYTES * ratio));
  const outputs: Uint8Array[] = [];
  const inflater = new Inflate((output) => outputs.push(output));
  for (const input of readRange(source, offset, compressedSizeBytes, inputSize)) {
    runInflate(path, () => inflater.push(input));
    for (const output of outputs.splice(0)) {
      yield* splitIntoChunks(output);
    }
  }
}

function readUnverifiedChunks(source: ByteSource, entry: ZipEntry): Iterable<Uint8Array> {
  const { path, compressionMethod, compressedSizeBytes, localHeaderOffset } = entry;
  if (entry.isEncrypted) {
    throw new ImportError('encryptedArchive', `"${path}" is encrypted`);
  }
  if (compressionMethod !== STORED && compressionMethod !== DEFLATED) {
    throw new ImportError('unsupportedArchive', `"${path}" uses method ${compressionMethod}`);
  }
  const header = readHeader(source, localHeaderOffset, LOCAL_HEADER);
  const dataOffset =
    localHeaderOffset + LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  if (dataOffset + compressedSizeBytes > source.sizeBytes) {
    throw createDamageError(`"${path}" extends past the end of the file`);
  }
  return compressionMethod === STORED
    ? readRange(source, dataOffset, compressedSizeBytes)
    : inflateEntry(source, entry, dataOffset);
}

/** Stops at the entry's declared size, so the limits on declared sizes bound the real ones. */
function* readVerifiedChunks(source: ByteSource, entry: ZipEntry): Generator<Uint8Array> {
  // ZipPassThrough is fflate's only public access to its CRC-32.
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = () => {};
  let readByteCount = 0;
  for (const chunk of readUnverifiedChunks(source, entry)) {
    readByteCount += chunk.length;
    const isLast = readByteCount >= entry.sizeBytes;
    checksum.push(chunk, isLast);
    if (isLast && (readByteCount > entry.sizeBytes || checksum.crc >>> 0 !== entry.crc)) {
      throw createDamageError(`"${entry.path}" does not match its size and checksum`);
    }
    yield chunk;
  }
  if (readByteCount < entry.sizeBytes) {
    throw createDamageError(`"${entry.path}" is shorter than its declared size`);
  }
}

export function openZipEntry(source: ByteSource, entry: ZipEntry): InputFile {
  const { path, sizeBytes } = entry;
  return { path, sizeBytes, readChunks: () => readVerifiedChunks(source, entry) };
}
