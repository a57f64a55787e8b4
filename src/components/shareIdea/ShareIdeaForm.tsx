import { countBy } from 'es-toolkit/array/countBy';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RadioCard } from '@/components/ui/RadioCard';
import { SheetActions } from '@/components/ui/SheetActions';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { shareIdeaStrings } from '@/constants/strings/shareIdea';
import { SPACING } from '@/constants/theme';
import { useShareIdea, type ShareOptions } from '@/hooks/shareIdea/useShareIdea';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import type { Idea } from '@domain/records';

const FORMATS = [
  { format: 'text', icon: 'text' },
  { format: 'pdf', icon: 'file-pdf-box' },
] as const;

/** Requires history. */
export function ShareIdeaForm({ idea }: { idea: Idea }): ReactNode {
  const strings = useStrings(shareIdeaStrings);
  const goBack = useGoBack();
  const isShort = useIsShortLayout();
  const [options, setOptions] = useState<ShareOptions>({ format: 'text', includesThoughts: false });
  const { share, isSharing, progress, hasFailed } = useShareIdea(idea);
  const entryRows = useNotebook((notebook) => notebook.indexes.entriesByIdea.get(idea.id));
  const { event: eventCount = 0, thought: thoughtCount = 0 } = countBy(
    entryRows,
    ({ record }) => record.kind,
  );
  const describeThoughts = options.includesThoughts
    ? strings.describeSharedThoughts
    : strings.describePrivateThoughts;
  const formatCards = FORMATS.map(({ format, icon }) => (
    <RadioCard
      key={format}
      label={strings.formats[format].name}
      description={strings.formats[format].description}
      isSelected={format === options.format}
      onPress={() => !isSharing && setOptions({ ...options, format })}
      trailing={!isShort && <Icon name={icon} color="textSecondary" />}
    />
  ));

  return (
    <>
      <Card variant="inset" style={styles.summary}>
        <Icon name="lightbulb-outline" color="primary" />
        <View style={styles.labels}>
          <Text variant="secondaryMedium" numberOfLines={2}>
            {idea.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {strings.describeEvents(eventCount)}
          </Text>
        </View>
      </Card>
      <View role="radiogroup" style={styles.group}>
        {isShort ? <ButtonRow>{formatCards}</ButtonRow> : formatCards}
      </View>
      {thoughtCount > 0 && (
        <SwitchRow
          label={strings.includeThoughts}
          description={describeThoughts(thoughtCount)}
          value={options.includesThoughts}
          disabled={isSharing}
          onChange={(includesThoughts) => setOptions({ ...options, includesThoughts })}
        />
      )}
      {isSharing && options.format === 'pdf' && (
        <View style={styles.group}>
          <Text variant="caption" color="textSecondary">
            {strings.preparing}
          </Text>
          <ProgressBar label={strings.preparing} progress={progress} />
        </View>
      )}
      {hasFailed && <Banner icon="alert-circle-outline" color="danger" message={strings.failed} />}
      <SheetActions
        confirmLabel={strings.share}
        isLoading={isSharing}
        onCancel={goBack}
        onConfirm={() => share(options)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  group: { gap: SPACING.sm },
});
