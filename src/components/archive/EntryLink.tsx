import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ENTRY_KIND_ICONS } from '@/constants/entries';
import { archiveStrings } from '@/constants/strings/archive';
import { entryStrings } from '@/constants/strings/entries';
import { SIZES, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useStrings } from '@/hooks/useStrings';
import { splitAtLength } from '@/utils/textLimits';
import type { Entry } from '@domain/records';

const MAX_EXCERPT_LENGTH = 120;

/** Names the entry that a file belongs to, by its kind, date and first words. */
export function EntryLink({ entry, onPress }: { entry: Entry; onPress(): void }): ReactNode {
  const strings = useStrings(archiveStrings);
  const kindName = useStrings(entryStrings)[entry.kind].name;
  const date = useFormatter().formatDayAndTime(entry.occurredAt);
  const [excerpt] = splitAtLength(entry.text.trim(), MAX_EXCERPT_LENGTH);

  return (
    <Touchable
      label={strings.openEntry[entry.kind]}
      accessibilityHint={`${date}. ${excerpt}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconTile icon={ENTRY_KIND_ICONS[entry.kind]} color={entry.kind} size="small" />
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {kindName} · {date}
        </Text>
        {excerpt !== '' && (
          <Text variant="secondary" numberOfLines={1}>
            {excerpt}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.sm,
  },
  labels: { flex: 1 },
});
