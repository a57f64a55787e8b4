import { forEachInTimeSlices } from '@/utils/scheduling';
import { foldText } from '@/utils/search';

/** Rows that contain `foldedQuery`, with their folded texts at the same indexes. */
interface Matches<Row> {
  foldedQuery: string;
  rows: readonly Row[];
  foldedTexts: readonly string[];
}

function narrowMatches<Row>(candidates: Matches<Row>, foldedQuery: string): Matches<Row> {
  // Compacting copies in place avoids a `push` call per match, which is slow without a JIT.
  const rows = candidates.rows.slice();
  const foldedTexts = candidates.foldedTexts.slice();
  let matchCount = 0;
  for (let index = 0; index < foldedTexts.length; index += 1) {
    const foldedText = foldedTexts[index]!;
    if (foldedText.includes(foldedQuery)) {
      rows[matchCount] = rows[index]!;
      foldedTexts[matchCount] = foldedText;
      matchCount += 1;
    }
  }
  rows.length = matchCount;
  foldedTexts.length = matchCount;
  return { foldedQuery, rows, foldedTexts };
}

/**
 * Substring search over immutable arrays of immutable rows, which makes identity a safe cache
 * key. Each row is folded once, and a query that extends an earlier one scans only its matches.
 */
export class RowSearcher<Row extends object> {
  private readonly foldedTextsByRow = new WeakMap<Row, string>();
  /** Per array: the matches of the empty query, then of ever longer parts of the last query. */
  private readonly matchStacks = new WeakMap<readonly Row[], Matches<Row>[]>();

  constructor(private readonly getText: (row: Row) => string) {}

  /** Returns the matching rows in their order. Equal arguments return the same array. */
  search(rows: readonly Row[], foldedQuery: string): readonly Row[] {
    if (foldedQuery === '') {
      return rows;
    }
    const stack = this.getMatchStack(rows);
    while (!foldedQuery.includes(stack.at(-1)!.foldedQuery)) {
      stack.pop();
    }
    if (stack.at(-1)!.foldedQuery !== foldedQuery) {
      stack.push(narrowMatches(stack.at(-1)!, foldedQuery));
    }
    return stack.at(-1)!.rows;
  }

  /** Folds `rows` in the background, so that the first keystroke does not have to. */
  async prepare(rows: readonly Row[]): Promise<void> {
    if (!this.matchStacks.has(rows)) {
      const foldedTexts: string[] = [];
      await forEachInTimeSlices(rows, (row) => foldedTexts.push(this.getFoldedText(row)));
      this.getMatchStack(rows, foldedTexts);
    }
  }

  getFoldedText(row: Row): string {
    let foldedText = this.foldedTextsByRow.get(row);
    if (foldedText === undefined) {
      foldedText = foldText(this.getText(row));
      this.foldedTextsByRow.set(row, foldedText);
    }
    return foldedText;
  }

  private getMatchStack(rows: readonly Row[], preparedTexts?: string[]): Matches<Row>[] {
    let stack = this.matchStacks.get(rows);
    if (!stack) {
      const foldedTexts = preparedTexts ?? rows.map((row) => this.getFoldedText(row));
      stack = [{ foldedQuery: '', rows, foldedTexts }];
      this.matchStacks.set(rows, stack);
    }
    return stack;
  }
}
