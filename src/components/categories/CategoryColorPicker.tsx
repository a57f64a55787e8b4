import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { categoryStrings } from '@/constants/strings/categories';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';
import { CATEGORY_COLORS, type CategoryColor } from '@domain/records';

interface CategoryColorPickerProps {
  value: CategoryColor;
  onChange(color: CategoryColor): void;
}

export function CategoryColorPicker({ value, onChange }: CategoryColorPickerProps): ReactNode {
  const { categoryColors, colors } = useTheme();
  const strings = useStrings(categoryStrings);

  return (
    <View role="radiogroup" aria-label={strings.color}>
      <Text variant="section" color="textSecondary">
        {strings.color}
      </Text>
      <View style={styles.grid}>
        {CATEGORY_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            label={strings.colors[color]}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.cell}
          >
            <View
              style={[styles.ring, { borderColor: color === value ? colors.text : colors.surface }]}
            >
              <View style={[styles.swatch, { backgroundColor: categoryColors[color] }]} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: SPACING.xs },
  cell: { width: '20%', alignItems: 'center', paddingVertical: SPACING.xs },
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: SIZES.ringBorder,
  },
  swatch: { flex: 1, borderRadius: RADIUS.full },
});
