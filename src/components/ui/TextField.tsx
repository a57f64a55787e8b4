import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';

import { RADIUS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  /** Shown above a boxed field. The other variants give it only to screen readers. */
  label: string;
  variant?: 'boxed' | 'plain' | 'title';
  error?: string;
  hint?: string;
  /** An `IconButton` inside the end of a boxed field. */
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  variant = 'boxed',
  error,
  hint,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isBoxed = variant === 'boxed';
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const boxStyle = {
    backgroundColor: colors.surface,
    borderColor: error ? colors.danger : validBorderColor,
  };

  return (
    <View style={styles.field}>
      {isBoxed && (
        <Text aria-hidden variant="section" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={styles.inputFrame}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            styles[variant],
            { color: colors.text },
            isBoxed && boxStyle,
            trailing !== undefined && styles.withTrailing,
            style,
          ]}
        />
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {Boolean(error || hint) && (
        <View style={variant === 'title' && styles.titleMessage}>
          {error ? (
            <FieldError message={error} />
          ) : (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  inputFrame: { justifyContent: 'center' },
  trailing: { position: 'absolute', right: 0 },
  withTrailing: { paddingRight: SIZES.touchTarget },
  input: { outlineStyle: 'solid', outlineWidth: 0 },
  boxed: {
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    // A line height shifts the text of a single-line input on iOS.
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  plain: {
    ...TYPOGRAPHY.body,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  title: {
    ...TYPOGRAPHY.titleInput,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  // Moves the title's bottom padding below its message, so the message is closest to the title.
  titleMessage: { marginTop: -SPACING.md, marginBottom: SPACING.md },
});
