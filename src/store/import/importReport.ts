import type {
  ImportedIdea,
  ImportedRecords,
  ImportFormat,
  ReplacedValue,
  SkippedRecord,
  SkipReason,
} from '@/utils/import/importedRecords';
import { visitInSteps, type Steps } from '@/utils/steps';

import { createZeroCounts, type ImportPlan, type RecordCounts } from './importPlan';

const EXAMPLE_COUNT = 3;

export interface SkipGroup {
  reason: SkipReason;
  count: number;
  /** The labels of the first few records. */
  examples: string[];
}

/** What an import will do, or has done. */
export interface ImportReport extends Pick<
  ImportPlan,
  'addedCounts' | 'leftOutCounts' | 'convertedIdeaCount'
> {
  skipGroups: SkipGroup[];
}

/** What a file holds, whatever the notebook has. */
export interface FileOverview {
  format: ImportFormat;
  foundCounts: RecordCounts;
  exampleIdeas: ImportedIdea[];
  replacedValueCount: number;
  exampleReplacedValues: ReplacedValue[];
}

export function* createFileOverview(records: ImportedRecords): Steps<FileOverview> {
  const foundCounts = {
    ...createZeroCounts(),
    idea: records.ideas.length,
    file: records.attachments.length,
    category: records.categories.length,
  };
  yield* visitInSteps(records.entries, ({ kind }) => {
    foundCounts[kind] += 1;
  });
  return {
    format: records.format,
    foundCounts,
    exampleIdeas: records.ideas.slice(0, EXAMPLE_COUNT),
    replacedValueCount: records.replacedValues.length,
    exampleReplacedValues: records.replacedValues.slice(0, EXAMPLE_COUNT),
  };
}

export function* createImportReport(
  { addedCounts, leftOutCounts, convertedIdeaCount }: Omit<ImportReport, 'skipGroups'>,
  skippedRecords: SkippedRecord[],
): Steps<ImportReport> {
  const groups = new Map<SkipReason, SkipGroup>();
  yield* visitInSteps(skippedRecords, ({ reason, label }) => {
    const group = groups.get(reason) ?? { reason, count: 0, examples: [] };
    group.count += 1;
    if (label !== '' && group.examples.length < EXAMPLE_COUNT && !group.examples.includes(label)) {
      group.examples.push(label);
    }
    groups.set(reason, group);
  });
  return { addedCounts, leftOutCounts, convertedIdeaCount, skipGroups: [...groups.values()] };
}
