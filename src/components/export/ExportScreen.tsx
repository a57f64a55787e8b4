import { useEffect, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { exportStrings } from '@/constants/strings/export';
import { usePremiumGate } from '@/hooks/premium/usePremiumGate';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { selectLiveCounts } from '@/store/export/exportTotals';
import type { ExportKind } from '@/store/export/writeExport';
import { sumCounts } from '@/store/import/importPlan';

import { ExportFooter } from './ExportFooter';
import { ExportOptions } from './ExportOptions';

function ExportContent(): ReactNode {
  const strings = useStrings(exportStrings);
  const { logger } = useServices();
  const { exportStore, notebookStore } = useStores();
  const { isPremium, requirePremium } = usePremiumGate();
  const historyStatus = useNotebook((notebook) => notebook.historyStatus);
  const counts = useNotebook(useShallow(selectLiveCounts));

  function handleExport(kind: ExportKind): void {
    if (requirePremium('export')) {
      void exportStore.getState().shareExport(kind);
    }
  }

  function handleRetry(): void {
    const { notebook } = notebookStore.getState();
    notebook.loadHistory().catch((error) => logger.logError('Loading the history failed', error));
  }

  if (historyStatus === 'loading') {
    return <LoadingState />;
  }
  if (historyStatus === 'failed') {
    return <ErrorState onRetry={handleRetry} />;
  }
  if (sumCounts(counts) === 0) {
    return (
      <EmptyState
        icon="tray-arrow-up"
        color="warning"
        title={strings.emptyTitle}
        message={strings.emptyMessage}
      />
    );
  }
  return (
    <>
      <ExportOptions counts={counts} isLocked={!isPremium} onExport={handleExport} />
      <ExportFooter isLocked={!isPremium} onExport={handleExport} />
    </>
  );
}

export function ExportScreen(): ReactNode {
  const strings = useStrings(exportStrings);
  const { exportStore } = useStores();

  // Leaving cancels the export, so that the share sheet never opens above another screen.
  useEffect(() => () => exportStore.getState().reset(), [exportStore]);

  return (
    <Screen>
      <Header title={strings.title} />
      <ExportContent />
    </Screen>
  );
}
