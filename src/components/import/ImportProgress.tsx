import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LabelledProgress } from '@/components/transfer/LabelledProgress';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { commonStrings } from '@/constants/strings/common';
import { importStrings } from '@/constants/strings/import';
import { useStores } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';

export function ImportProgress({ stageName }: { stageName: 'reading' | 'importing' }): ReactNode {
  const strings = useStrings(importStrings);
  const { cancel } = useStrings(commonStrings);
  const { fileName, progress, reset, stopImport } = useStore(useStores().importStore);
  const isReading = stageName === 'reading';

  return (
    <>
      <EmptyState
        icon={isReading ? 'file-search-outline' : 'tray-arrow-down'}
        color="success"
        title={strings[stageName]}
        message={isReading ? strings.introduction : strings.importingMessage}
      />
      <ScreenFooter>
        <LabelledProgress label={fileName || strings[stageName]} progress={progress} />
        <Button
          variant="secondary"
          label={isReading ? cancel : strings.stop}
          onPress={isReading ? reset : stopImport}
        />
      </ScreenFooter>
    </>
  );
}
