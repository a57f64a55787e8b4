import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LabelledProgress } from '@/components/transfer/LabelledProgress';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { commonStrings } from '@/constants/strings/common';
import { exportStrings } from '@/constants/strings/export';
import { useStores } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';
import type { ExportKind } from '@/store/export/writeExport';

interface ExportFooterProps {
  isLocked: boolean;
  onExport(kind: ExportKind): void;
}

/** The main action, and the progress and outcome of whichever export was started. */
export function ExportFooter({ isLocked, onExport }: ExportFooterProps): ReactNode {
  const strings = useStrings(exportStrings);
  const { cancel, retry } = useStrings(commonStrings);
  const { stage, reset } = useStore(useStores().exportStore);

  if (stage.name === 'writing') {
    const label = stage.kind === 'backup' ? strings.preparingBackup : strings.preparing;
    return (
      <ScreenFooter>
        <LabelledProgress label={label} progress={stage.progress} />
        <Button variant="secondary" label={cancel} onPress={reset} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      {stage.name === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          color="danger"
          message={strings.failed}
          action={{ label: retry, onPress: () => onExport(stage.kind) }}
        />
      )}
      {stage.name === 'tooLarge' && (
        <Banner icon="alert-circle-outline" color="danger" message={strings.backupTooLarge} />
      )}
      {stage.name === 'shared' && stage.missingFileCount > 0 && (
        <Banner
          icon="file-alert-outline"
          color="warning"
          message={strings.describeMissingFiles(stage.missingFileCount)}
        />
      )}
      <Button
        icon={isLocked ? 'lock' : 'tray-arrow-up'}
        label={strings.exportAll}
        isLoading={stage.name === 'sharing'}
        onPress={() => onExport('zip')}
      />
    </ScreenFooter>
  );
}
