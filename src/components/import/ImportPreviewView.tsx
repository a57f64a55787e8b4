import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CountTiles } from '@/components/transfer/CountTiles';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { importStrings } from '@/constants/strings/import';
import { useCountText } from '@/hooks/import/useCountText';
import { useStores } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsPremium, useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { sumCounts, type OverflowChoice } from '@/store/import/importPlan';
import type { ImportPreview } from '@/store/import/importSession';

import { ExampleIdeas } from './ExampleIdeas';
import { FORMAT_STYLES } from './formatStyles';
import { FreeLimitChoices } from './FreeLimitChoices';
import { SkippedRecords } from './SkippedRecords';

interface ImportPreviewViewProps {
  fileName: string;
  preview: ImportPreview;
  onPickFile(): void;
}

export function ImportPreviewView(props: ImportPreviewViewProps): ReactNode {
  const { fileName, preview, onPickFile } = props;
  const strings = useStrings(importStrings);
  const { formatNumber } = useFormatter();
  const describeCounts = useCountText();
  const { importStore } = useStores();
  const isPremium = useIsPremium();
  const ownerId = useNotebook((notebook) => notebook.ownerId);
  const isRestore = preview.format === 'brainDumpNotes';
  // An idea that becomes a thought loses its history for good, which a restore must not default to.
  const [choice, setChoice] = useState<OverflowChoice>(isRestore ? 'leaveOut' : 'keepAsThoughts');
  const { addedCounts, skipGroups } = preview.reports[choice];
  const exceedsFreeLimits = sumCounts(preview.reports.leaveOut.leftOutCounts) > 0;
  const isStale = preview.isPremium !== isPremium || preview.ownerId !== ownerId;
  const addedText = describeCounts({ ...addedCounts, category: 0 }) || describeCounts(addedCounts);

  useEffect(() => {
    if (isStale) {
      void importStore.getState().refreshPreview();
    }
  }, [isStale, importStore]);

  return (
    <>
      <ScrollContent>
        <SettingsGroup>
          <SettingsRow
            {...FORMAT_STYLES[preview.format]}
            label={strings.formats[preview.format].name}
            description={fileName}
          />
        </SettingsGroup>
        {sumCounts(preview.foundCounts) > 0 && (
          <View>
            <SectionHeader title={strings.foundSection} />
            <CountTiles counts={preview.foundCounts} />
          </View>
        )}
        {preview.exampleIdeas.length > 0 && (
          <ExampleIdeas ideas={preview.exampleIdeas} totalCount={preview.foundCounts.idea} />
        )}
        {exceedsFreeLimits && (
          <FreeLimitChoices reports={preview.reports} choice={choice} onChoose={setChoice} />
        )}
        <SkippedRecords title={strings.willSkipSection} groups={skipGroups} />
        {preview.replacedValueCount > 0 && (
          <SettingsGroup title={strings.replacedSection}>
            <SettingsRow
              icon="help-circle-outline"
              color="warning"
              label={strings.replacedValues}
              description={preview.exampleReplacedValues
                .map(({ label, field, value }) => `${label}: ${field} = ${value}`)
                .concat(strings.replacedValuesHint)
                .join('\n')}
              value={formatNumber(preview.replacedValueCount)}
            />
          </SettingsGroup>
        )}
      </ScrollContent>
      <ScreenFooter>
        {addedText === '' && !exceedsFreeLimits && (
          <Banner icon="information-outline" message={strings.nothingNew} />
        )}
        {addedText === '' ? (
          <Button variant="secondary" label={strings.chooseAnotherFile} onPress={onPickFile} />
        ) : (
          <Button
            label={strings.describeImport(addedText)}
            onPress={() => void importStore.getState().startImport(choice)}
          />
        )}
      </ScreenFooter>
    </>
  );
}
