import { DEFAULT_URGENCY, type Urgency } from '@domain/records';

import { parseIdeaLinesWithSource, splitLines, type IdeaLineWithSource } from '../ideaLines';

/** An urgency that was chosen in the preview. */
interface UrgencyChoice {
  lineIndex: number;
  urgency: Urgency;
  /** The line's own urgency at that time. Typing another marker overrides the choice. */
  typedUrgency: Urgency;
}

export interface DumpDraft {
  text: string;
  urgencyChoices: UrgencyChoice[];
}

/** One idea of a draft. `urgency` includes the choice made in the preview. */
export interface DumpRow extends IdeaLineWithSource {
  typedUrgency: Urgency;
}

export const EMPTY_DUMP_DRAFT: DumpDraft = { text: '', urgencyChoices: [] };

export function listDumpRows({ text, urgencyChoices }: DumpDraft): DumpRow[] {
  const choicesByLineIndex = new Map(urgencyChoices.map((choice) => [choice.lineIndex, choice]));
  return parseIdeaLinesWithSource(text).map((line) => {
    const choice = choicesByLineIndex.get(line.lineRange.start);
    const urgency = choice?.typedUrgency === line.urgency ? choice.urgency : line.urgency;
    return { ...line, urgency, typedUrgency: line.urgency };
  });
}

export function chooseUrgency(draft: DumpDraft, row: DumpRow, urgency: Urgency): DumpDraft {
  const lineIndex = row.lineRange.start;
  const otherChoices = draft.urgencyChoices.filter((choice) => choice.lineIndex !== lineIndex);
  const choice = { lineIndex, urgency, typedUrgency: row.typedUrgency };
  return { ...draft, urgencyChoices: [...otherChoices, choice] };
}

/** Returns a draft whose first line has `urgency`, unless that line has a marker of its own. */
export function createDumpDraft(text: string, urgency = DEFAULT_URGENCY): DumpDraft {
  return { text, urgencyChoices: [{ lineIndex: 0, urgency, typedUrgency: DEFAULT_URGENCY }] };
}

function countEqualLeadingLines(first: readonly string[], second: readonly string[]): number {
  const index = first.findIndex((line, lineIndex) => line !== second[lineIndex]);
  return index === -1 ? first.length : index;
}

/** Returns `draft` with `text`. Each urgency choice follows its line, or is removed with it. */
export function replaceDumpText(draft: DumpDraft, text: string): DumpDraft {
  const oldLines = splitLines(draft.text);
  const newLines = splitLines(text);
  const start = countEqualLeadingLines(oldLines, newLines);
  const trailingLineCount = countEqualLeadingLines(
    oldLines.slice(start).reverse(),
    newLines.slice(start).reverse(),
  );
  const oldEnd = oldLines.length - trailingLineCount;
  const changedLines = newLines.slice(start, newLines.length - trailingLineCount);

  function findNewIndex(oldIndex: number): number | null {
    if (oldIndex < start) {
      return oldIndex;
    }
    if (oldIndex >= oldEnd) {
      return oldIndex + newLines.length - oldLines.length;
    }
    const offset = changedLines.indexOf(oldLines[oldIndex]!);
    if (offset !== -1) {
      return start + offset;
    }
    const isOnlyEditedLine = oldEnd - start === 1 && Boolean(changedLines[0]);
    return isOnlyEditedLine ? oldIndex : null;
  }

  const urgencyChoices = draft.urgencyChoices.flatMap((choice) => {
    const lineIndex = findNewIndex(choice.lineIndex);
    return lineIndex === null ? [] : [{ ...choice, lineIndex }];
  });
  return { text, urgencyChoices };
}

/** Removes the indentation of the first non-blank line from every line that starts with it. */
function removeLeadingIndentation(text: string): string {
  const indentation = /^[ \t]*(?=\S)/m.exec(text)?.[0] ?? '';
  return text.replace(new RegExp(`^${indentation}`, 'gm'), '');
}

/** Returns the lines of `first` followed by those of `second`, whose first line stays a title. */
export function concatenateDumpDrafts(first: DumpDraft, second: DumpDraft): DumpDraft {
  const head = first.text.trimEnd();
  if (head === '') {
    return second;
  }
  const lineCount = splitLines(head).length;
  return {
    text: `${head}\n${removeLeadingIndentation(second.text)}`,
    urgencyChoices: [
      ...first.urgencyChoices.filter(({ lineIndex }) => lineIndex < lineCount),
      ...second.urgencyChoices.map((choice) => ({
        ...choice,
        lineIndex: choice.lineIndex + lineCount,
      })),
    ],
  };
}

/** Returns a draft that holds only the lines of `rows`, which come from `draft`. */
export function extractDumpRows(draft: DumpDraft, rows: readonly DumpRow[]): DumpDraft {
  const sourceLines = splitLines(draft.text);
  const urgencyChoices: UrgencyChoice[] = [];
  let lineIndex = 0;
  const lines = rows.flatMap(({ lineRange: { start, end }, urgency, typedUrgency }) => {
    if (urgency !== typedUrgency) {
      urgencyChoices.push({ lineIndex, urgency, typedUrgency });
    }
    lineIndex += end - start;
    return sourceLines.slice(start, end);
  });
  return { text: lines.join('\n'), urgencyChoices };
}
