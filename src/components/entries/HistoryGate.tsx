import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { entryStrings } from '@/constants/strings/entries';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';

/** Renders `children` once the entries and attachments are loaded, and their state until then. */
export function HistoryGate({ children }: { children?: ReactNode }): ReactNode {
  const { logger } = useServices();
  const { notebookStore } = useStores();
  const strings = useStrings(entryStrings);
  const status = useNotebook((notebook) => notebook.historyStatus);

  function retryLoading(): void {
    const { notebook } = notebookStore.getState();
    notebook.loadHistory().catch((error: unknown) => {
      logger.logError('Loading the history failed', error);
    });
  }

  switch (status) {
    case 'loading':
      return <LoadingState message={strings.loading} />;
    case 'failed':
      return (
        <ErrorState
          title={strings.loadFailedTitle}
          message={strings.loadFailedMessage}
          onRetry={retryLoading}
        />
      );
    case 'ready':
      return children;
  }
}
