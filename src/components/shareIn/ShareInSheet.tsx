import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { LoadingState } from '@/components/ui/LoadingState';
import { Sheet } from '@/components/ui/Sheet';
import { commonStrings } from '@/constants/strings/common';
import { fileStrings } from '@/constants/strings/files';
import { shareInStrings } from '@/constants/strings/shareIn';
import { useShareInActions } from '@/hooks/shareIn/useShareInActions';
import { useStores } from '@/hooks/useAppContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';

import { EntryChoiceSheet } from './EntryChoiceSheet';
import { SharedFiles } from './SharedFiles';

export function ShareInSheet(): ReactNode {
  const { copyingFileCount, refusals, refusedText, clearRefusals } = useStore(
    useStores().shareInStore,
  );
  const router = useRouter();
  const actions = useShareInActions();
  const goBack = useGoBack();
  const strings = useStrings(shareInStrings);
  const common = useStrings(commonStrings);
  const { describeRefusal } = useStrings(fileStrings);
  const hasNoEntries = useNotebook(
    ({ historyStatus, indexes }) =>
      historyStatus === 'ready' && indexes.allEntries.getSize('live') === 0,
  );

  useEffect(() => clearRefusals, [clearRefusals]);

  if (copyingFileCount > 0) {
    return (
      <Sheet title={strings.title}>
        <LoadingState message={strings.copying(copyingFileCount)} />
      </Sheet>
    );
  }

  if (actions.files.length === 0) {
    return (
      <Sheet title={strings.title} footer={<Button label={common.close} onPress={goBack} />}>
        <Hero
          icon="file-cancel-outline"
          color="warning"
          title={strings.nothingToSave}
          titleVariant="sheetTitle"
          message={refusals.map(describeRefusal).join('\n\n') || strings.howToShare}
        />
        {refusedText !== null && (
          <Button
            variant="tinted"
            icon="lightbulb-outline"
            label={strings.keepTextAsIdea}
            onPress={() =>
              router.replace({ pathname: '/idea-editor', params: { text: refusedText } })
            }
          />
        )}
      </Sheet>
    );
  }

  if (hasNoEntries) {
    const footer = <Button variant="secondary" label={common.cancel} onPress={actions.cancel} />;
    return (
      <Sheet title={strings.title} footer={footer}>
        <SharedFiles actions={actions} refusals={refusals} />
      </Sheet>
    );
  }

  return (
    <EntryChoiceSheet actions={actions}>
      <SharedFiles actions={actions} refusals={refusals} />
    </EntryChoiceSheet>
  );
}
