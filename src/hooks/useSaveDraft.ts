import { commonStrings } from '@/constants/strings/common';
import type { ValueKey } from '@/db/storageKeys';

import { useServices, useStores } from './useAppContext';
import { useStrings } from './useStrings';

type SaveDraft = <Draft>(key: ValueKey<Draft>, draft: NoInfer<Draft> | null) => void;

/** Returns a function that logs and shows a failure to store a draft. */
export function useReportDraftFailure(): (error: unknown) => void {
  const { logger } = useServices();
  const { toastStore } = useStores();
  const strings = useStrings(commonStrings);

  return (error) => {
    logger.logError('Storing a draft failed', error);
    toastStore.getState().showToast({ message: strings.draftSaveFailed });
  };
}

/** Returns a function that stores a draft, or removes a null one, and reports a failure. */
export function useSaveDraft(): SaveDraft {
  const { notebookStore } = useStores();
  const reportDraftFailure = useReportDraftFailure();

  return (key, draft) => {
    notebookStore.getState().notebook.saveDraft(key, draft).catch(reportDraftFailure);
  };
}
