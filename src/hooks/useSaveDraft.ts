import { commonStrings } from '@/constants/strings/common';
import type { ValueKey } from '@/db/storageKeys';

import { useServices, useStores } from './useAppContext';
import { useStrings } from './useStrings';

type SaveDraft = <Draft>(key: ValueKey<Draft>, draft: NoInfer<Draft> | null) => void;

/** Returns a function that stores a draft, or removes a null one, and reports a failure. */
export function useSaveDraft(): SaveDraft {
  const { logger } = useServices();
  const { notebookStore, toastStore } = useStores();
  const strings = useStrings(commonStrings);

  return (key, draft) => {
    const { notebook } = notebookStore.getState();
    notebook.saveDraft(key, draft).catch((error: unknown) => {
      logger.logError('Storing a draft failed', error);
      toastStore.getState().showToast({ message: strings.draftSaveFailed });
    });
  };
}
