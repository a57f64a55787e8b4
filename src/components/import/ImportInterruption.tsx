import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { commonStrings } from '@/constants/strings/common';
import { importStrings } from '@/constants/strings/import';
import { useStores } from '@/hooks/useAppContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useStrings } from '@/hooks/useStrings';
import type { OverflowChoice } from '@/store/import/importPlan';

interface ImportInterruptionProps {
  cause: 'stopped' | 'failed';
  choice: OverflowChoice;
}

const CAUSE_STYLES = {
  stopped: { icon: 'pause-circle-outline', color: 'neutral' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
} as const;

export function ImportInterruption({ cause, choice }: ImportInterruptionProps): ReactNode {
  const strings = useStrings(importStrings);
  const { close } = useStrings(commonStrings);
  const { importStore } = useStores();
  const goBack = useGoBack();

  return (
    <>
      <EmptyState {...CAUSE_STYLES[cause]} {...strings.interruptions[cause]} />
      <ScreenFooter>
        <Button
          label={strings.continueImport}
          onPress={() => void importStore.getState().startImport(choice)}
        />
        <Button variant="secondary" label={close} onPress={goBack} />
      </ScreenFooter>
    </>
  );
}
