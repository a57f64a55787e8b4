import type { StoredFile } from '@/db/entryRepository';
import type { Notebook } from '@/db/notebook';
import { deleteStoredFiles, type IngestionServices } from '@/store/attachments/fileIngestion';
import { markPendingFiles } from '@/sync/pendingFiles';
import type { SkippedRecord } from '@/utils/import/importedRecords';
import type { ByteSource } from '@/utils/import/inputFile';
import type { Task } from '@/utils/task';

import type { NotebookState } from '../notebookStore';
import type { ImportOperation, ImportPlan, PackedAttachment, RecordCounts } from './importPlan';
import { RecordWriter } from './recordWriter';
import { unpackAttachment } from './unpackAttachment';

// An operation's cost is its share of a batch, in rows of ordinary size. A batch stays well below
// one time slice, and holds few files, since a crash before its commit leaves them unreferenced.
const BATCH_COST = 150;
const FILE_COST = 25;
const CODE_UNITS_PER_ROW = 2_000;
/** Each sort copies whole groups, so one per batch would take quadratic time. */
const MAX_SORT_COUNT = 100;

export interface ImportTarget {
  services: IngestionServices;
  notebook: Notebook;
  write: NotebookState['write'];
}

export interface ImportOutcome {
  addedCounts: RecordCounts;
  /** The files that turned out to be unusable once they were unpacked. */
  skippedFiles: SkippedRecord[];
}

function listPackedAttachments(operation: ImportOperation): PackedAttachment[] {
  return operation.type === 'saveEntry'
    ? operation.attachments.flatMap(({ source }) => source ?? [])
    : [];
}

function estimateCost(operation: ImportOperation): number {
  switch (operation.type) {
    case 'createIdea':
    case 'convertIdea':
      return 1 + operation.idea.note.length / CODE_UNITS_PER_ROW;
    case 'saveEntry':
      return (
        1 +
        operation.entry.text.length / CODE_UNITS_PER_ROW +
        operation.attachments.length * FILE_COST
      );
    default:
      return 1;
  }
}

function* divideIntoBatches(operations: ImportOperation[]): Generator<ImportOperation[]> {
  let batch: ImportOperation[] = [];
  let cost = 0;
  for (const operation of operations) {
    batch.push(operation);
    cost += estimateCost(operation);
    if (cost >= BATCH_COST || operation === operations.at(-1)) {
      yield batch;
      batch = [];
      cost = 0;
    }
  }
}

/**
 * Stores `plan` in atomic batches. If it rejects, the earlier batches stay, and a new plan for the
 * same file holds exactly the remaining records.
 */
export async function applyImport(
  plan: ImportPlan,
  source: ByteSource,
  { services, notebook, write }: ImportTarget,
  task: Task,
): Promise<ImportOutcome> {
  const writer = new RecordWriter(plan, services.clock.now());
  const skippedFiles: SkippedRecord[] = [];
  let appliedCount = 0;
  let sortedCount = 0;
  for (const batch of divideIntoBatches(plan.operations)) {
    await task.pause();
    const files = new Map<PackedAttachment, StoredFile>();
    try {
      for (const attachment of batch.flatMap(listPackedAttachments)) {
        const result = await unpackAttachment(services, source, attachment, task);
        if (typeof result === 'string') {
          skippedFiles.push({ reason: result, label: attachment.fileName });
        } else {
          files.set(attachment, result);
          await notebook.transact((transaction) =>
            markPendingFiles(transaction, [result.localUri]),
          );
        }
      }
      await write((transaction) => {
        if (transaction.committed !== notebook) {
          throw new Error('Another notebook was opened during the import');
        }
        batch.forEach((operation) => writer.write(transaction, operation, files));
      });
    } catch (error) {
      await deleteStoredFiles(services, [...files.values()]);
      throw error;
    }
    appliedCount += batch.length;
    if (appliedCount - sortedCount >= plan.operations.length / MAX_SORT_COUNT) {
      notebook.sortIndexes();
      sortedCount = appliedCount;
    }
    task.reportProgress(appliedCount / plan.operations.length);
  }
  return { addedCounts: writer.addedCounts, skippedFiles };
}
