import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card, SelectionOutline } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ENTRY_KIND_ICONS, ENTRY_SIZES } from '@/constants/entries';
import { OPACITY, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { EntryKind } from '@domain/records';

interface EntryCardFrameProps {
  kind: EntryKind;
  caption: string;
  /** What a screen reader announces for the card, before `hint`. */
  label: string;
  hint: string;
  /** Shown below `caption`. It must hold no control. */
  summary: ReactNode;
  /** Draws the line to the next card's marker. */
  hasConnector: boolean;
  isSelected?: boolean;
  onPress(): void;
  /** May hold controls, which screen readers reach separately from the card. */
  children?: ReactNode;
}

/** A timeline marker beside a pressable card. */
export function EntryCardFrame({
  kind,
  caption,
  label,
  hint,
  summary,
  hasConnector,
  isSelected,
  onPress,
  children,
}: EntryCardFrameProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.marker}>
        <IconTile icon={ENTRY_KIND_ICONS[kind]} color={kind} size="small" />
        {hasConnector && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={({ pressed }) => [styles.cardArea, pressed && styles.pressed]}
      >
        <Card style={styles.card}>
          <Touchable
            label={label}
            accessibilityHint={hint}
            onPress={onPress}
            style={styles.summary}
          >
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
            {summary}
          </Touchable>
          {children}
          {isSelected && <SelectionOutline />}
        </Card>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm + SPACING.xxs },
  marker: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  connector: {
    flex: 1,
    width: ENTRY_SIZES.timelineConnector,
    marginBottom: -SPACING.xs,
    borderRadius: RADIUS.full,
  },
  cardArea: { flex: 1, marginBottom: SPACING.sm },
  pressed: { opacity: OPACITY.pressed },
  card: { gap: SPACING.sm },
  summary: { gap: SPACING.xs },
});
