import { ImportError } from './importError';

/** Small enough that decoding and parsing one chunk takes a few milliseconds without a JIT. */
export const CHUNK_SIZE_BYTES = 16 * 1024;

/** Random access to the bytes of the picked file. */
export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the source. */
  read(offset: number, length: number): Uint8Array;
}

/** The picked file, or one file in the picked archive. */
export interface InputFile {
  /** The file name, or the path within the archive. Nothing is ever written to it. */
  path: string;
  sizeBytes: number;
  /** Reads the file from its start, in non-empty chunks of at most `CHUNK_SIZE_BYTES`. */
  readChunks(): Iterable<Uint8Array>;
}

export interface TextChunk {
  text: string;
  /** The fraction of the file that is read once this chunk is. */
  progress: number;
  isLast: boolean;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    read: (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function* readRange(
  source: ByteSource,
  start: number,
  length: number,
  chunkSize = CHUNK_SIZE_BYTES,
): Generator<Uint8Array> {
  for (let offset = 0; offset < length; offset += chunkSize) {
    yield source.read(start + offset, Math.min(chunkSize, length - offset));
  }
}

export function splitIntoChunks(bytes: Uint8Array): Generator<Uint8Array> {
  return readRange(createByteSource(bytes), 0, bytes.length);
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the extension in lower case without its dot, or "" if there is none. */
export function getPathExtension(path: string): string {
  return /\.([^./]*)$/.exec(path)?.[1]?.toLowerCase() ?? '';
}

export function removeExtension(path: string): string {
  return path.replace(/\.[^./]*$/, '');
}

function createDecoder([first, second]: Uint8Array): TextDecoder {
  if (first === 0xff && second === 0xfe) {
    return new TextDecoder('utf-16le', { fatal: true });
  }
  return new TextDecoder(first === 0xfe && second === 0xff ? 'utf-16be' : 'utf-8', { fatal: true });
}

function decodeChunk(decoder: TextDecoder, bytes: Uint8Array, isLast: boolean): string {
  try {
    return decoder.decode(bytes, { stream: !isLast });
  } catch {
    throw new ImportError('unsupportedEncoding', `The file is not valid ${decoder.encoding}`);
  }
}

/** Decodes UTF-8, or UTF-16 with a byte-order mark, and converts every line end to "\n". */
export function* readTextChunks(file: InputFile): Generator<TextChunk> {
  let decoder: TextDecoder | undefined;
  let readByteCount = 0;
  let isAfterCarriageReturn = false;
  for (const bytes of file.readChunks()) {
    decoder ??= createDecoder(bytes);
    readByteCount += bytes.length;
    const isLast = readByteCount === file.sizeBytes;
    const decoded = decodeChunk(decoder, bytes, isLast);
    const text = isAfterCarriageReturn && decoded.startsWith('\n') ? decoded.slice(1) : decoded;
    isAfterCarriageReturn = decoded.endsWith('\r');
    yield { text: text.replace(/\r\n?/g, '\n'), progress: readByteCount / file.sizeBytes, isLast };
  }
}
