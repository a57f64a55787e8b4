import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { appStrings } from '@/constants/strings/app';
import { useStores } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';

export function LoadFailureScreen(): ReactNode {
  const { notebookStore } = useStores();
  const strings = useStrings(appStrings);

  return (
    <Screen>
      <ErrorState
        title={strings.loadFailedTitle}
        message={strings.loadFailedMessage}
        onRetry={() => notebookStore.getState().openLastNotebook()}
      />
    </Screen>
  );
}
