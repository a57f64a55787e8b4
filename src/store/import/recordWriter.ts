import { getCategoryNameKey } from '@/db/categoryRepository';
import { restoreRecord, type StoredFile } from '@/db/entryRepository';
import type { Transaction } from '@/db/transaction';
import type {
  ImportedCategory,
  ImportedEntry,
  ImportedIdea,
  ImportedTimestamps,
} from '@/utils/import/importedRecords';
import { CATEGORY_COLORS, type CollectionName } from '@domain/records';

import {
  createZeroCounts,
  type AttachmentOperation,
  type ImportOperation,
  type ImportPlan,
  type PackedAttachment,
  type RecordCounts,
} from './importPlan';

type EntryOperation = Extract<ImportOperation, { type: 'saveEntry' }>;
export type UnpackedFiles = ReadonlyMap<PackedAttachment, StoredFile>;

/** Lets sync merge the new record into one that the account turns out to have. */
function setImportSource(
  transaction: Transaction,
  collection: CollectionName,
  id: string,
  key: string | null,
  { updatedAt }: ImportedTimestamps,
): void {
  const importSource = { key, updatedAt };
  transaction.putRow(collection, { ...transaction.requireRow(collection, id), importSource });
}

/** Writes the operations of one plan, in order, over any number of transactions. */
export class RecordWriter {
  readonly addedCounts: RecordCounts = createZeroCounts();

  /** Decreases with each undated record, so that newest-first lists keep the file's order. */
  private fallbackTime: number;

  /** Adds the ids of the records that it creates to the maps of `plan`. */
  constructor(
    private readonly plan: ImportPlan,
    now: number,
  ) {
    this.fallbackTime = now;
  }

  write(transaction: Transaction, operation: ImportOperation, files: UnpackedFiles): void {
    switch (operation.type) {
      case 'createCategory':
        return this.createCategory(transaction, operation.category);
      case 'restoreCategory':
        this.addedCounts.category += 1;
        return transaction.updateRecord('categories', operation.id, {
          deleted: false,
          deletedAt: null,
        });
      case 'createIdea':
        return this.createIdea(transaction, operation.idea);
      case 'restoreIdea':
        this.addedCounts.idea += 1;
        return restoreRecord(transaction, 'ideas', operation.id);
      case 'convertIdea':
        return this.createThoughts(transaction, operation.idea, operation.texts);
      case 'saveEntry':
        return this.saveEntry(transaction, operation, files);
    }
  }

  private resolveTimestamps(source: ImportedTimestamps): { createdAt: number; updatedAt: number } {
    const createdAt = source.createdAt ?? this.fallbackTime--;
    return { createdAt, updatedAt: source.updatedAt ?? createdAt };
  }

  private createCategory(transaction: Transaction, category: ImportedCategory): void {
    const { categoryIdsByNameKey } = this.plan;
    const { id } = transaction.createRecord('categories', {
      name: category.name,
      color: category.color ?? CATEGORY_COLORS[categoryIdsByNameKey.size % CATEGORY_COLORS.length]!,
      mergedIntoId: null,
      ...this.resolveTimestamps(category),
    });
    setImportSource(transaction, 'categories', id, category.sourceId, category);
    categoryIdsByNameKey.set(getCategoryNameKey(category.name), id);
    this.addedCounts.category += 1;
  }

  private createIdea(transaction: Transaction, idea: ImportedIdea): void {
    const { title, note, urgency, status, importKey } = idea;
    const { createdAt, updatedAt } = this.resolveTimestamps(idea);
    const categoryNameKey = getCategoryNameKey(idea.categoryName ?? '');
    const { id } = transaction.createRecord('ideas', {
      title,
      note,
      categoryId: this.plan.categoryIdsByNameKey.get(categoryNameKey) ?? null,
      urgency,
      status,
      completedAt: status === 'completed' ? (idea.completedAt ?? updatedAt) : null,
      importKey,
      createdAt,
      updatedAt,
    });
    setImportSource(transaction, 'ideas', id, idea.key, idea);
    this.plan.ideaIdsByKey.set(idea.key, id);
    this.addedCounts.idea += 1;
  }

  /** The first thought takes the idea's `importKey`, so that a later import skips the idea. */
  private createThoughts(transaction: Transaction, idea: ImportedIdea, texts: string[]): void {
    const timestamps = this.resolveTimestamps(idea);
    texts.forEach((text, index) => {
      const { id } = transaction.createRecord('entries', {
        kind: 'thought',
        ideaId: null,
        text,
        occurredAt: timestamps.updatedAt + texts.length - index,
        importKey: index === 0 ? idea.importKey : null,
        ...timestamps,
      });
      setImportSource(transaction, 'entries', id, idea.key, idea);
    });
    this.addedCounts.thought += texts.length;
  }

  private saveEntry(
    transaction: Transaction,
    operation: EntryOperation,
    files: UnpackedFiles,
  ): void {
    const { entry, existingId } = operation;
    const attachments = operation.attachments.filter(
      ({ source }) => source === null || files.has(source),
    );
    if (existingId === null && entry.text.trim() === '' && attachments.length === 0) {
      return;
    }
    const entryId = existingId ?? this.createEntry(transaction, entry);
    const { deleted, kind } = transaction.requireRow('entries', entryId).record;
    if (deleted) {
      restoreRecord(transaction, 'entries', entryId);
    }
    if (deleted || existingId === null) {
      this.addedCounts[kind] += 1;
    }
    for (const attachment of attachments) {
      this.saveAttachment(transaction, entryId, attachment, files);
    }
  }

  private createEntry(transaction: Transaction, entry: ImportedEntry): string {
    const { kind, text, importKey } = entry;
    const { createdAt, updatedAt } = this.resolveTimestamps(entry);
    const { id } = transaction.createRecord('entries', {
      kind,
      ideaId: this.plan.ideaIdsByKey.get(entry.ideaKey ?? '') ?? null,
      text,
      occurredAt: entry.occurredAt ?? createdAt,
      importKey,
      createdAt,
      updatedAt,
    });
    setImportSource(transaction, 'entries', id, entry.key, entry);
    return id;
  }

  private saveAttachment(
    transaction: Transaction,
    entryId: string,
    { existingId, source }: AttachmentOperation,
    files: UnpackedFiles,
  ): void {
    this.addedCounts.file += 1;
    if (existingId !== null) {
      restoreRecord(transaction, 'attachments', existingId);
    }
    if (source === null) {
      return;
    }
    const { localUri, ...content } = files.get(source)!;
    const id =
      existingId ??
      transaction.createRecord('attachments', {
        ...content,
        entryId,
        remoteKey: null,
        ...this.resolveTimestamps(source),
      }).id;
    if (existingId === null) {
      setImportSource(transaction, 'attachments', id, source.sourceId, source);
    }
    const row = transaction.requireRow('attachments', id);
    const uploadState = row.record.remoteKey === null ? 'pending' : 'uploaded';
    transaction.putRow('attachments', { ...row, localUri, uploadState });
  }
}
