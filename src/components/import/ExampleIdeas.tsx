import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { importStrings } from '@/constants/strings/import';
import { SPACING } from '@/constants/theme';
import { URGENCY_STYLES } from '@/constants/urgency';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import type { ImportedIdea } from '@/utils/import/importedRecords';

const COMPLETED_STYLE = { icon: 'check-circle-outline', color: 'success' } as const;

interface ExampleIdeasProps {
  ideas: ImportedIdea[];
  totalCount: number;
}

/** The file's first ideas, by which the user can tell that it was read correctly. */
export function ExampleIdeas({ ideas, totalCount }: ExampleIdeasProps): ReactNode {
  const strings = useStrings(importStrings);
  const { formatNumber } = useFormatter();

  return (
    <Card style={styles.card}>
      {ideas.map(({ title, urgency, status, categoryName }, index) => {
        const { icon, color } = status === 'completed' ? COMPLETED_STYLE : URGENCY_STYLES[urgency];
        return (
          <View key={index} accessible style={styles.row}>
            <Icon name={icon} size="md" color={color} />
            <Text variant="secondary" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {categoryName !== null && (
              <View style={styles.category}>
                <Tag label={categoryName} />
              </View>
            )}
          </View>
        );
      })}
      {totalCount > ideas.length && (
        <Text variant="caption" color="textSecondary">
          {strings.describeMoreIdeas(formatNumber(totalCount - ideas.length))}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  category: { maxWidth: '35%' },
});
