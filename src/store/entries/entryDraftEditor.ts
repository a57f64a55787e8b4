import { Mutex } from 'es-toolkit/promise/mutex';

import type { StoredFile } from '@/db/entryRepository';
import type { Notebook } from '@/db/notebook';
import type { NotebookContents } from '@/db/notebookContents';
import type { SourceFile } from '@/services/files';
import {
  deleteStoredFiles,
  ingestFiles,
  type IngestionServices,
} from '@/store/attachments/fileIngestion';
import type { NotebookStore } from '@/store/notebookStore';
import { markPendingFiles } from '@/sync/pendingFiles';
import { runExclusively } from '@/utils/runExclusively';
import type { FileRefusal } from '@domain/fileRefusal';

import {
  applyDraftValues,
  createEntryDraft,
  getEntryDraftKey,
  isEntryDraftChanged,
  saveEntryDraft,
  selectKeptAttachments,
  type EntryDraft,
  type EntryTarget,
  type EntryValues,
} from './entryDrafts';

type AudioDetails = Partial<Pick<StoredFile, 'durationMs' | 'waveform' | 'transcript'>>;

/**
 * Changes the stored draft of one target. It holds no draft state itself, so a file or recording
 * that arrives after the editor was dismissed still reaches the draft. If storing a change
 * rejects, the change stays in memory.
 */
export class EntryDraftEditor {
  private readonly unchangedDraft: EntryDraft;
  /** Makes saving and discarding wait for the files that are still being copied. */
  private readonly fileMutex = new Mutex();

  constructor(
    private readonly target: EntryTarget,
    private readonly notebookStore: NotebookStore,
    private readonly services: IngestionServices,
  ) {
    this.unchangedDraft = createEntryDraft(target, services.clock.now());
  }

  selectDraft(notebook: NotebookContents): EntryDraft {
    return notebook.getValue(getEntryDraftKey(this.target)) ?? this.unchangedDraft;
  }

  getDraft(): EntryDraft {
    return this.selectDraft(this.getNotebook());
  }

  /** Returns how many attachments the entry has once the draft is saved. */
  countAttachments(): number {
    const draft = this.getDraft();
    const notebook = this.getNotebook();
    return selectKeptAttachments(notebook, draft).length + draft.files.length;
  }

  setValues(values: Partial<EntryValues>): Promise<void> {
    const notebook = this.getNotebook();
    return this.storeDraft(applyDraftValues(notebook, this.getDraft(), values));
  }

  /** Copies the accepted `sources` into the draft and returns why the others were refused. */
  addFiles(sources: readonly SourceFile[], details: AudioDetails = {}): Promise<FileRefusal[]> {
    return runExclusively(this.fileMutex, async () => {
      const { files, refusals } = await ingestFiles(this.services, sources, this.getNotebook());
      const draft = this.getDraft();
      const addedFiles = files.map((file) => ({ ...file, ...details }));
      await this.storeDraft({ ...draft, files: [...draft.files, ...addedFiles] });
      return refusals;
    });
  }

  async removeFile(removedFile: StoredFile): Promise<void> {
    const draft = this.getDraft();
    const files = draft.files.filter((file) => file.localUri !== removedFile.localUri);
    await this.storeDraftAndDeleteFiles({ ...draft, files }, [removedFile]);
  }

  /** The attachment stays on its entry until the draft is saved. */
  removeAttachment(id: string): Promise<void> {
    const draft = this.getDraft();
    return this.storeDraft({ ...draft, removedAttachmentIds: [...draft.removedAttachmentIds, id] });
  }

  /** Resolves once the files of earlier `addFiles` calls are in the draft. */
  waitForFiles(): Promise<void> {
    return runExclusively(this.fileMutex, async () => {});
  }

  /**
   * Returns the id of the saved entry. If it rejects, the draft and its files are unchanged.
   * @throws FreeLimitError
   */
  save(): Promise<string> {
    return runExclusively(this.fileMutex, () =>
      this.notebookStore
        .getState()
        .writeWithHistory((transaction) => saveEntryDraft(transaction, this.getDraft())),
    );
  }

  discard(): Promise<void> {
    return runExclusively(this.fileMutex, () =>
      this.storeDraftAndDeleteFiles(this.unchangedDraft, this.getDraft().files),
    );
  }

  private getNotebook(): Notebook {
    return this.notebookStore.getState().notebook;
  }

  private async storeDraftAndDeleteFiles(draft: EntryDraft, files: StoredFile[]): Promise<void> {
    // Writes run in order, so the marks are stored before the draft drops the files.
    await Promise.all([
      this.getNotebook().transact((transaction) =>
        markPendingFiles(
          transaction,
          files.map((file) => file.localUri),
        ),
      ),
      this.storeDraft(draft),
    ]);
    await deleteStoredFiles(this.services, files);
  }

  private storeDraft(draft: EntryDraft): Promise<void> {
    const notebook = this.getNotebook();
    const key = getEntryDraftKey(this.target);
    return notebook.saveDraft(key, isEntryDraftChanged(draft) ? draft : null);
  }
}
