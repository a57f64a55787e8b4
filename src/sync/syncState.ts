import type { NotebookContents } from '@/db/notebookContents';
import type { ValueKey } from '@/db/storageKeys';

export interface SyncState {
  /** Every server write up to this sequence number is in the notebook. */
  lastPulledSequence: number;
  lastPulledAt: number | null;
  /** The app version that skipped a malformed record. Any other version pulls from zero. */
  skippedInAppVersion: string | null;
}

export const SYNC_STATE_KEY: ValueKey<SyncState> = 'syncState';

const INITIAL_SYNC_STATE: SyncState = {
  lastPulledSequence: 0,
  lastPulledAt: null,
  skippedInAppVersion: null,
};

export function selectSyncState(notebook: NotebookContents): SyncState {
  return notebook.getValue(SYNC_STATE_KEY) ?? INITIAL_SYNC_STATE;
}

export function selectLastSyncedAt(notebook: NotebookContents): number | null {
  return selectSyncState(notebook).lastPulledAt;
}
