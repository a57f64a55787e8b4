import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { appStrings } from '@/constants/strings/app';
import type { Notebook } from '@/db/notebook';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useDialog } from '@/hooks/useDialog';
import { useStrings } from '@/hooks/useStrings';
import { prepareSearch } from '@/store/search';
import { deleteAbandonedFiles } from '@/sync/pendingFiles';

/** For each notebook that opens, does the work that the Ideas list does not wait for. */
export function useNotebookPreparation(): void {
  const { clock, files, logger } = useServices();
  const { notebookStore, toastStore } = useStores();
  const notebook = useStore(notebookStore, (state) => state.notebook);
  const strings = useStrings(appStrings);
  const { showAlert } = useDialog();

  const reportUnreadableRows = useEffectEvent(({ unreadableKeys }: Notebook) => {
    if (unreadableKeys.size > 0) {
      const title = strings.unreadableTitle(unreadableKeys.size);
      void showAlert({ title, message: strings.unreadableMessage });
    }
  });

  useEffect(() => {
    // Screens that need the history show its failure, from `historyStatus`.
    notebook
      .loadHistory()
      .finally(() => reportUnreadableRows(notebook))
      .then(() => prepareSearch(notebook))
      .catch((error: unknown) => logger.logError('Loading the history failed', error));
    deleteAbandonedFiles({ clock, files }, notebook).catch((error: unknown) =>
      logger.logError('Deleting abandoned files failed', error),
    );
    notebookStore
      .getState()
      .refreshEntitlement()
      .catch((error: unknown) => logger.logError('Refreshing the entitlement failed', error));

    // An Undo belongs to the notebook in which its action ran.
    return () => {
      if (toastStore.getState().toast?.undo) {
        toastStore.getState().hideToast();
      }
    };
  }, [clock, files, logger, notebook, notebookStore, toastStore]);
}
