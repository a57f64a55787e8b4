import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountTiles } from '@/components/transfer/CountTiles';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { commonStrings } from '@/constants/strings/common';
import { importStrings } from '@/constants/strings/import';
import { SPACING } from '@/constants/theme';
import { useCountText } from '@/hooks/import/useCountText';
import { useFormatter } from '@/hooks/useFormatter';
import { useGoBack } from '@/hooks/useGoBack';
import { useStrings } from '@/hooks/useStrings';
import type { ImportReport } from '@/store/import/importReport';

import { SkippedRecords } from './SkippedRecords';

interface ImportSummaryProps {
  report: ImportReport;
  onPickFile(): void;
}

export function ImportSummary({ report, onPickFile }: ImportSummaryProps): ReactNode {
  const strings = useStrings(importStrings);
  const { done } = useStrings(commonStrings);
  const { formatNumber } = useFormatter();
  const describeCounts = useCountText();
  const goBack = useGoBack();
  const { addedCounts, leftOutCounts, convertedIdeaCount, skipGroups } = report;
  const leftOutText = describeCounts(leftOutCounts);

  return (
    <>
      <ScrollContent>
        <View style={styles.hero}>
          <Hero
            icon="check-circle-outline"
            color="success"
            title={strings.summaryTitle}
            message={
              convertedIdeaCount > 0
                ? strings.describeConverted(convertedIdeaCount, formatNumber(convertedIdeaCount))
                : undefined
            }
          />
        </View>
        <CountTiles counts={addedCounts} />
        {leftOutText !== '' && (
          <Banner icon="lock" color="premium" message={strings.describeLeftOut(leftOutText)} />
        )}
        <SkippedRecords title={strings.skippedSection} groups={skipGroups} />
      </ScrollContent>
      <ScreenFooter>
        <Button label={done} onPress={goBack} />
        <Button variant="secondary" label={strings.chooseAnotherFile} onPress={onPickFile} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: SPACING.sm },
});
