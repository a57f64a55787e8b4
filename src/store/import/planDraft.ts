import type { NotebookContents } from '@/db/notebookContents';
import type { ImportedRecords, SkipReason } from '@/utils/import/importedRecords';
import { createLabel } from '@/utils/import/recordCollector';
import { FREE_LIMITS, type Usage, type UsageCounter } from '@domain/usage';

import { ExistingRecords } from './existingRecords';
import { createZeroCounts, type ImportPlan, type OverflowChoice } from './importPlan';

export interface PlanOptions {
  isPremium: boolean;
  overflowChoice: OverflowChoice;
  /** The ids of the attachments whose file is on this device. */
  localFileIds: { has(id: string): boolean };
}

/** A plan under construction, with the state that the planners of each record type share. */
export class PlanDraft {
  readonly plan: ImportPlan;
  readonly existingRecords: ExistingRecords;
  /** The usage once the operations planned so far are applied. */
  readonly usage: Usage;
  readonly leftOutIdeaKeys = new Set<string>();
  readonly plannedCategoryNameKeys = new Set<string>();
  readonly visitedKeys = { ideas: new Set<string>(), entries: new Set<string>() };

  constructor(
    records: ImportedRecords,
    readonly notebook: NotebookContents,
    readonly options: PlanOptions,
  ) {
    this.existingRecords = new ExistingRecords(notebook);
    this.usage = notebook.getUsage();
    this.plan = {
      operations: [],
      ideaIdsByKey: new Map(),
      categoryIdsByNameKey: new Map(),
      addedCounts: createZeroCounts(),
      leftOutCounts: createZeroCounts(),
      convertedIdeaCount: 0,
      skippedRecords: records.skippedRecords.slice(),
    };
  }

  hasCapacity(counter: UsageCounter, count: number): boolean {
    return (
      this.options.isPremium || count === 0 || this.usage[counter] + count <= FREE_LIMITS[counter]
    );
  }

  /** Returns true, and skips the record, if the file has already held one with `key`. */
  skipRepetition(collection: 'ideas' | 'entries', key: string, text: string): boolean {
    const isRepeated = this.visitedKeys[collection].has(key);
    this.visitedKeys[collection].add(key);
    if (isRepeated) {
      this.skip('repeated', text);
    }
    return isRepeated;
  }

  skip(reason: SkipReason, text: string): void {
    this.plan.skippedRecords.push({ reason, label: createLabel(text) });
  }
}
