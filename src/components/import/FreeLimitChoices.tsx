import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RadioCard } from '@/components/ui/RadioCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { importStrings } from '@/constants/strings/import';
import { SPACING } from '@/constants/theme';
import { useCountText } from '@/hooks/import/useCountText';
import { useOpenPaywall } from '@/hooks/premium/usePremiumGate';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import type { OverflowChoice } from '@/store/import/importPlan';
import type { ImportPreview } from '@/store/import/importSession';

interface FreeLimitChoicesProps {
  reports: ImportPreview['reports'];
  choice: OverflowChoice;
  onChoose(choice: OverflowChoice): void;
}

export function FreeLimitChoices({ reports, choice, onChoose }: FreeLimitChoicesProps): ReactNode {
  const strings = useStrings(importStrings);
  const { formatNumber } = useFormatter();
  const describeCounts = useCountText();
  const openPaywall = useOpenPaywall();
  const { convertedIdeaCount } = reports.keepAsThoughts;
  const fittingText = describeCounts({ ...reports.leaveOut.addedCounts, category: 0 });
  const remainderText = describeCounts(reports.keepAsThoughts.leftOutCounts);

  return (
    <View>
      <SectionHeader title={strings.limitTitle} icon="lock" color="premium" />
      <View style={styles.content}>
        <Text variant="secondary" color="textSecondary" style={styles.explanation}>
          {compact([
            fittingText && strings.describeFit(fittingText),
            strings.describeExcess(describeCounts(reports.leaveOut.leftOutCounts)),
          ]).join(' ')}
        </Text>
        {convertedIdeaCount > 0 && (
          <View role="radiogroup" aria-label={strings.limitTitle} style={styles.content}>
            <RadioCard
              label={strings.keepAsThoughts}
              description={compact([
                strings.describeConversion(convertedIdeaCount, formatNumber(convertedIdeaCount)),
                remainderText && strings.describeRemainder(remainderText),
              ]).join('. ')}
              isSelected={choice === 'keepAsThoughts'}
              onPress={() => onChoose('keepAsThoughts')}
            />
            <RadioCard
              label={strings.leaveOut}
              description={strings.leaveOutHint}
              isSelected={choice === 'leaveOut'}
              onPress={() => onChoose('leaveOut')}
            />
          </View>
        )}
        <Button
          variant="tinted"
          color="premium"
          icon="star-four-points"
          label={strings.goPremium}
          onPress={() => openPaywall('upgrade')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  explanation: { paddingHorizontal: SPACING.xxs },
});
