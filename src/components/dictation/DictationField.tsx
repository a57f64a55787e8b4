import { useRef, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { dictationStrings } from '@/constants/strings/dictation';
import { SIZES, SPACING } from '@/constants/theme';
import type { Dictation } from '@/hooks/dictation/useDictation';
import { useStrings } from '@/hooks/useStrings';
import { appendText } from '@/utils/dictatedText';

interface DictationFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  dictation: Dictation;
  /** False while another field of the form receives the dictated text. */
  isTarget?: boolean;
  /** What precedes each dictated segment. */
  separator?: string;
}

function LiveText({ value, dictation, separator, variant, style }: DictationFieldProps): ReactNode {
  const { listening } = useStrings(dictationStrings);
  const interimText = useStore(dictation.store, (state) => state.interimText);
  const scrollView = useRef<ScrollViewInstance>(null);
  const textVariant = variant === 'title' ? 'titleInput' : 'body';
  const suffix = appendText(value, interimText || listening, separator).slice(value.length);

  return (
    <ScrollView
      ref={scrollView}
      nestedScrollEnabled
      tabIndex={0}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      style={[styles.liveText, style]}
    >
      <Text variant={textVariant} style={variant === 'title' && styles.title}>
        {value}
        <Text variant={textVariant} color="textSecondary">
          {suffix}
        </Text>
      </Text>
    </ScrollView>
  );
}

/** A text field that, during dictation, shows the words not yet final after its text, in grey. */
export function DictationField(props: DictationFieldProps): ReactNode {
  const { dictation, isTarget = true, separator: _separator, ...fieldProps } = props;
  const isLive = dictation.isListening && isTarget;

  // The field stays mounted, so that `autoFocus` does not open the keyboard afterwards.
  return (
    <>
      {isLive && <LiveText {...props} />}
      <View style={isLive && styles.hidden}>
        <TextField {...fieldProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  liveText: { flexGrow: 0, minHeight: SIZES.touchTarget },
  title: { paddingVertical: SPACING.sm },
});
