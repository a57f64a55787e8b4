import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

import type { Steps } from '../steps';
import { ImportError } from './importError';
import { checkLimit } from './importLimits';
import { readTextChunks, type InputFile } from './inputFile';

const STRUCTURE_CHARACTER = /["{}[\]]/g;
const STRING_DELIMITER = /["\\]/g;

function parseJsonText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError('damagedJson', `The file is not valid JSON: ${String(error)}`);
  }
}

/**
 * Divides a JSON document so that `JSON.parse` only ever receives one record. A record array is
 * the root value or a value of the root object. Everything else forms the outline, in which each
 * record array is replaced by `[index into recordArrays]`.
 */
class JsonSplitter {
  private readonly recordArrays: unknown[][] = [];
  private recordCount = 0;
  private outline = '';
  /** Text that has been received and not yet parsed or added to the outline. */
  private pendingText = '';
  /** The index in `pendingText` at which scanning continues. */
  private scanIndex = 0;
  private depth = 0;
  /** The depth inside the open record array, or null outside of one. */
  private recordArrayDepth: number | null = null;
  private isInString = false;

  push(text: string): void {
    this.pendingText += text;
    for (let character = this.scanNext(); character !== null; character = this.scanNext()) {
      if (character === '"') {
        this.isInString = !this.isInString;
      } else if (character === '\\') {
        this.scanIndex += 1;
      } else if (character === '{' || character === '[') {
        this.enterContainer(character);
      } else {
        this.leaveContainer(character);
      }
    }
    checkLimit('recordLength', this.outline.length + this.pendingText.length);
    checkLimit('recordCount', this.recordCount);
  }

  finish(): unknown {
    const root = parseJsonText(this.outline + this.pendingText);
    const restoreArray = (value: unknown): unknown =>
      Array.isArray(value) ? this.recordArrays[value[0] as number] : value;
    return isPlainObject(root)
      ? Object.fromEntries(Object.entries(root).map(([key, value]) => [key, restoreArray(value)]))
      : restoreArray(root);
  }

  private scanNext(): string | null {
    const pattern = this.isInString ? STRING_DELIMITER : STRUCTURE_CHARACTER;
    pattern.lastIndex = this.scanIndex;
    if (!pattern.test(this.pendingText)) {
      this.scanIndex = Math.max(this.scanIndex, this.pendingText.length);
      return null;
    }
    this.scanIndex = pattern.lastIndex;
    return this.pendingText[this.scanIndex - 1]!;
  }

  private enterContainer(character: string): void {
    this.depth += 1;
    if (character === '[' && this.depth <= 2 && this.recordArrayDepth === null) {
      this.outline += this.takeScannedText();
      this.recordArrayDepth = this.depth;
      this.recordArrays.push([]);
    }
  }

  private leaveContainer(character: string): void {
    if (this.depth === this.recordArrayDepth) {
      this.addRecords(this.takeScannedText().slice(0, -1));
      this.outline += `${this.recordArrays.length - 1}${character}`;
      this.recordArrayDepth = null;
    } else if (this.depth - 1 === this.recordArrayDepth) {
      this.addRecords(this.takeScannedText());
    }
    this.depth -= 1;
  }

  private addRecords(text: string): void {
    for (const record of parseJsonText(`[${text.replace(/^\s*,/, '')}]`) as unknown[]) {
      this.recordArrays.at(-1)!.push(record);
      this.recordCount += 1;
    }
  }

  private takeScannedText(): string {
    const text = this.pendingText.slice(0, this.scanIndex);
    this.pendingText = this.pendingText.slice(this.scanIndex);
    this.scanIndex = 0;
    return text;
  }
}

/** Returns the same value as `JSON.parse`, in short steps and for any whitespace layout. */
export function* readJson(file: InputFile): Steps<unknown> {
  const splitter = new JsonSplitter();
  for (const { text, progress } of readTextChunks(file)) {
    splitter.push(text);
    yield progress;
  }
  return splitter.finish();
}
