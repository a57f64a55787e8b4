import type { Services } from '@/services/services';
import { clearAccountState } from '@/store/account/clearAccountState';
import { createSessionStore, type SessionStore } from '@/store/account/sessionStore';
import { createPlaybackStore, type PlaybackStore } from '@/store/attachments/playbackStore';
import { createIdeaFilterStore, type IdeaFilterStore } from '@/store/ideas/ideaFilterStore';
import { createSubscriptionStore, type SubscriptionStore } from '@/store/premium/subscriptionStore';
import { createShareInStore, type ShareInStore } from '@/store/shareIn/shareInStore';
import { createSyncStore, type SyncStore } from '@/store/sync/syncStore';

import { createDialogStore, type DialogStore } from './dialogStore';
import { createExportStore, type ExportStore } from './export/exportStore';
import { createImportStore, type ImportStore } from './import/importStore';
import { createNotebookStore, type NotebookStore } from './notebookStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createToastStore, type ToastStore } from './toastStore';

export interface Stores {
  notebookStore: NotebookStore;
  settingsStore: SettingsStore;
  dialogStore: DialogStore;
  ideaFilterStore: IdeaFilterStore;
  toastStore: ToastStore;
  playbackStore: PlaybackStore;
  syncStore: SyncStore;
  sessionStore: SessionStore;
  subscriptionStore: SubscriptionStore;
  exportStore: ExportStore;
  importStore: ImportStore;
  shareInStore: ShareInStore;
}

/** Creates the state of one app instance. Tests create several to simulate several devices. */
export function createStores(services: Services): Stores {
  const notebookStore = createNotebookStore(services);
  const toastStore = createToastStore();
  const syncStore = createSyncStore(services, { notebookStore, toastStore });
  const { downloadAttachment, syncNow } = syncStore.getState();
  const stores: Stores = {
    notebookStore,
    toastStore,
    syncStore,
    sessionStore: createSessionStore(services, notebookStore, syncStore),
    subscriptionStore: createSubscriptionStore(services, notebookStore, syncStore),
    exportStore: createExportStore({ ...services, downloadAttachment }, notebookStore),
    importStore: createImportStore({ ...services, syncNow }, notebookStore),
    shareInStore: createShareInStore(services, notebookStore),
    settingsStore: createSettingsStore(services),
    dialogStore: createDialogStore(),
    playbackStore: createPlaybackStore(services),
    ideaFilterStore: createIdeaFilterStore(),
  };
  notebookStore.subscribe(({ notebook }, { notebook: previous }) => {
    if (previous.ownerId !== null && previous.ownerId !== notebook.ownerId) {
      clearAccountState(stores);
    }
  });
  return stores;
}
