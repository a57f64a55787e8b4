import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { RADIUS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** The width that the longest `label` needs as a placeholder, at a `fontScale` of 1. */
const LABEL_MIN_WIDTH = 300;

interface SearchFieldProps {
  /** Also the placeholder, where it fits. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const strings = useStrings(commonStrings);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.field, { backgroundColor: colors.fill }]}
    >
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={label}
        placeholder={width < LABEL_MIN_WIDTH * fontScale ? strings.search : label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        numberOfLines={1}
        style={[styles.input, { color: colors.text }]}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          size="md"
          color="textSecondary"
          label={strings.clearSearch}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.searchField,
    paddingLeft: SPACING.sm,
    paddingRight: 0,
    paddingVertical: SPACING.sm,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
