import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { brainDumpStrings } from '@/constants/strings/brainDump';
import { commonStrings } from '@/constants/strings/common';
import { SIZES, SPACING } from '@/constants/theme';
import { URGENCY_STYLES } from '@/constants/urgency';
import { useStrings } from '@/hooks/useStrings';
import type { DumpRow } from '@/utils/brainDump/dumpDraft';
import { MAX_LENGTHS } from '@domain/limits';
import type { Category } from '@domain/records';

interface DumpPreviewRowProps {
  row: DumpRow;
  /** The existing category that the row names. Without it, saving creates one. */
  category: Category | undefined;
  onPress(): void;
}

export function DumpPreviewRow({ row, category, onPress }: DumpPreviewRowProps): ReactNode {
  const strings = useStrings(brainDumpStrings);
  const { urgencies } = useStrings(commonStrings);
  const { title, note, urgency, categoryName } = row;
  const categoryLabel = category?.name ?? (categoryName && strings.newCategory(categoryName));

  return (
    <Touchable
      label={compact([title, urgencies[urgency], categoryLabel]).join(', ')}
      accessibilityHint={strings.changeUrgency}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={URGENCY_STYLES[urgency].icon} color={URGENCY_STYLES[urgency].color} size="md" />
      <View style={styles.text}>
        <Text variant="secondary" numberOfLines={2}>
          {title}
        </Text>
        {note !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {note.slice(0, MAX_LENGTHS.title).replaceAll('\n', ' · ')}
          </Text>
        )}
        {note.length > MAX_LENGTHS.note && (
          <Text variant="caption" color="thought">
            {strings.noteContinues}
          </Text>
        )}
      </View>
      {categoryName !== null && (
        <View style={styles.category}>
          {category ? (
            <Tag label={category.name} dotColor={category.color} />
          ) : (
            <Tag label={categoryName} icon="plus" />
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  category: { maxWidth: '40%' },
});
