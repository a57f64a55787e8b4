import type { Stores } from '@/store/createStores';
import { DEFAULT_IDEA_FILTERS } from '@/store/ideas/ideaList';

/** Clears what the stores hold of an account's notes, so that the next user sees none of it. */
export function clearAccountState(stores: Stores): void {
  stores.ideaFilterStore.getState().updateFilters(DEFAULT_IDEA_FILTERS);
  stores.toastStore.getState().hideToast();
  stores.playbackStore.getState().unload();
  stores.exportStore.getState().reset();
  stores.importStore.getState().discardImport();
  stores.shareInStore.getState().clearRefusals();
  const { dialogs, answerDialog } = stores.dialogStore.getState();
  dialogs.forEach(() => answerDialog(null));
}
