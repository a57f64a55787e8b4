import type { NotebookContents } from '@/db/notebookContents';
import { selectIsPremium } from '@/db/selectors';
import { listDumpRows, type DumpDraft, type DumpRow } from '@/utils/brainDump/dumpDraft';
import { splitLines } from '@/utils/ideaLines';
import { splitAtWord, splitEntryText } from '@/utils/textLimits';
import { MAX_LENGTHS } from '@domain/limits';
import { FREE_LIMITS } from '@domain/usage';

/** The destination of the rows that exceed the free limit on active ideas. */
export type ExcessDestination = 'thoughts' | 'draft';

interface PlannedRow {
  row: DumpRow;
  /** For an idea, the text past its note's limit. Otherwise the row's lines as typed. */
  thoughtTexts: string[];
}

/** Every row of the draft is in exactly one list, in the typed order. */
export interface DumpPlan {
  ideas: (PlannedRow & { note: string })[];
  thoughts: PlannedRow[];
  remainingRows: DumpRow[];
}

/** Requires history, since thoughts count against a limit. */
export function planDump(
  notebook: NotebookContents,
  draft: DumpDraft,
  excessDestination: ExcessDestination,
  now: number,
): DumpPlan {
  const isPremium = selectIsPremium(notebook, now);
  const { activeIdeaCount, thoughtCount } = notebook.getUsage();
  const ideaCapacity = isPremium ? Infinity : FREE_LIMITS.activeIdeaCount - activeIdeaCount;
  let thoughtCapacity = isPremium ? Infinity : Math.max(0, FREE_LIMITS.thoughtCount - thoughtCount);
  const lines = splitLines(draft.text);
  const plan: DumpPlan = { ideas: [], thoughts: [], remainingRows: [] };

  for (const row of listDumpRows(draft)) {
    const [note, overflow] = splitAtWord(row.note, MAX_LENGTHS.note);
    const overflowTexts = overflow === '' ? [] : splitEntryText(overflow);
    if (plan.ideas.length < ideaCapacity && overflowTexts.length <= thoughtCapacity) {
      plan.ideas.push({ row, note, thoughtTexts: overflowTexts });
      thoughtCapacity -= overflowTexts.length;
      continue;
    }
    const rowLines = lines.slice(row.lineRange.start, row.lineRange.end);
    const thoughtTexts = splitEntryText(rowLines.join('\n').trim());
    if (excessDestination === 'thoughts' && thoughtTexts.length <= thoughtCapacity) {
      plan.thoughts.push({ row, thoughtTexts });
      thoughtCapacity -= thoughtTexts.length;
    } else {
      plan.remainingRows.push(row);
    }
  }
  return plan;
}
