import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { importStrings } from '@/constants/strings/import';
import { noteLabels } from '@/constants/strings/noteLabels';
import { useStores } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';

import { ImportFailure } from './ImportFailure';
import { ImportInterruption } from './ImportInterruption';
import { ImportPreviewView } from './ImportPreviewView';
import { ImportProgress } from './ImportProgress';
import { ImportStart } from './ImportStart';
import { ImportSummary } from './ImportSummary';

function ImportStageView(): ReactNode {
  const labels = useStrings(noteLabels);
  const { importStore } = useStores();
  const stage = useStore(importStore, (state) => state.stage);
  const fileName = useStore(importStore, (state) => state.fileName);

  function handlePickFile(): void {
    void importStore.getState().pickFile(labels);
  }

  switch (stage.name) {
    case 'start':
      return <ImportStart onPickFile={handlePickFile} />;
    case 'reading':
    case 'importing':
      return <ImportProgress stageName={stage.name} />;
    case 'unreadable':
      return <ImportFailure error={stage.error} onPickFile={handlePickFile} />;
    case 'preview':
      return (
        <ImportPreviewView
          fileName={fileName}
          preview={stage.preview}
          onPickFile={handlePickFile}
        />
      );
    case 'interrupted':
      return <ImportInterruption cause={stage.cause} choice={stage.choice} />;
    case 'summary':
      return <ImportSummary report={stage.report} onPickFile={handlePickFile} />;
  }
}

export function ImportScreen(): ReactNode {
  const strings = useStrings(importStrings);
  const { importStore } = useStores();

  useEffect(() => () => importStore.getState().reset(), [importStore]);

  return (
    <Screen>
      <Header title={strings.title} />
      <ImportStageView />
    </Screen>
  );
}
