import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Up to five tiles share one row, so their labels cannot follow the largest text sizes. */
const MAX_LABEL_SCALE = 1.2;

interface TileButtonProps extends Pick<TouchableProps, 'label' | 'disabled'> {
  icon: IconName;
  onPress(): void;
  iconColor?: ColorName;
  /** Makes the tile a radio button. */
  isSelected?: boolean;
}

/** An icon above a label. It shares the width of a row with the other tiles in it. */
export function TileButton({
  icon,
  iconColor,
  isSelected,
  onPress,
  ...props
}: TileButtonProps): ReactNode {
  const { colors, tints } = useTheme();
  const isRadio = isSelected !== undefined;
  const colorStyle = isSelected
    ? { backgroundColor: tints.primary, borderColor: colors.primary }
    : { backgroundColor: colors.fill, borderColor: colors.fill };

  return (
    <Touchable
      {...props}
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isRadio && styles.radioTile, colorStyle]}
    >
      <Icon name={icon} size="md" color={iconColor} />
      <View style={styles.labelFrame}>
        <Text
          variant="captionMedium"
          color={isSelected ? 'primary' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {props.label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    minHeight: SIZES.tileButton,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.selectedBorder,
  },
  // Keeps the label clear of the border that a selection shows.
  radioTile: { paddingHorizontal: SPACING.xs },
  // The icons of a row stay level when only some of its labels wrap.
  labelFrame: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%' },
});
