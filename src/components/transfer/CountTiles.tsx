import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { selectPlural } from '@/constants/strings/catalog';
import { recordCountStrings } from '@/constants/strings/recordCounts';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import { RECORD_KINDS, type RecordCounts } from '@/store/import/importPlan';

/** One tile per count above zero. Categories get one only if there is nothing else. */
export function CountTiles({ counts }: { counts: RecordCounts }): ReactNode {
  const { nouns } = useStrings(recordCountStrings);
  const { formatNumber } = useFormatter();
  const presentKinds = RECORD_KINDS.filter((kind) => counts[kind] > 0);
  const kinds = presentKinds.filter((kind) => kind !== 'category' || presentKinds.length === 1);

  return (
    <View style={styles.tiles}>
      {kinds.map((kind) => (
        <Card key={kind} accessible style={styles.tile}>
          <Text variant="heading">{formatNumber(counts[kind])}</Text>
          <Text variant="caption" color="textSecondary">
            {upperFirst(selectPlural(counts[kind], nouns[kind].one, nouns[kind].other))}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1 },
});
