import { range } from 'es-toolkit/math/range';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { signInStrings } from '@/constants/strings/signIn';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import type { FieldProps } from '@/hooks/account/useServerForm';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';
import { EMAIL_CODE_LENGTH } from '@domain/callables';

/** iOS sends no touches to a view below this opacity, and the paste menu needs them. */
const INPUT_OPACITY = 0.02;
/** Larger digits would not fit their boxes at 320 dp. */
const MAX_FONT_SCALE = 1.5;

/** Keeps the digits of `text`. Digits added to a complete `previousCode` start a new code. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isRestart = previousCode.length === EMAIL_CODE_LENGTH && digits.length > EMAIL_CODE_LENGTH;
  const start = isRestart ? EMAIL_CODE_LENGTH : 0;
  return digits.slice(start, start + EMAIL_CODE_LENGTH);
}

/** One input covers the boxes, so that paste and the system's code autofill fill all of them. */
export function CodeField({ value, error, onChangeText }: FieldProps): ReactNode {
  const strings = useStrings(signInStrings);
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (error) {
      return colors.danger;
    }
    return isFocused && index === value.length ? colors.primary : colors.border;
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(EMAIL_CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={strings.code}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={(text) => onChangeText(parseCode(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldError message={error} align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.codeBox,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.selectedBorder,
  },
  input: {
    ...StyleSheet.absoluteFill,
    opacity: INPUT_OPACITY,
    color: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
