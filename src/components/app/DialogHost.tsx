import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Scrim } from '@/components/ui/Scrim';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { ANIMATION_DURATION_MS, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useStores } from '@/hooks/useAppContext';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';
import type { DialogRequest } from '@/store/dialogStore';

interface DialogProps {
  dialog: DialogRequest;
  onAnswer(value: string | null): void;
}

function Dialog({ dialog, onAnswer }: DialogProps): ReactNode {
  const { colors, shadows } = useTheme();
  const strings = useStrings(commonStrings);
  const isShort = useIsShortLayout();
  const buttonStyle = isShort && styles.shortButton;

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.container}>
      <Scrim onPress={() => onAnswer(null)} />
      <View
        role="alertdialog"
        aria-label={dialog.title}
        onAccessibilityEscape={() => onAnswer(null)}
        style={[
          styles.panel,
          isShort && styles.shortPanel,
          { backgroundColor: colors.surface, boxShadow: shadows.floating },
        ]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text variant="sheetTitle" role="heading">
            {dialog.title}
          </Text>
          {dialog.message !== undefined && <Text color="textSecondary">{dialog.message}</Text>}
          <View style={[styles.choices, isShort && styles.shortChoices]}>
            {dialog.choices.map(({ value, label, variant }, index) => (
              <Button
                key={value}
                label={label}
                variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
                style={buttonStyle}
                onPress={() => onAnswer(value)}
              />
            ))}
            <Button
              label={dialog.cancelLabel ?? strings.cancel}
              variant={dialog.choices.length === 0 ? 'primary' : 'secondary'}
              style={buttonStyle}
              onPress={() => onAnswer(null)}
            />
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

export function DialogHost({ overlayKey }: { overlayKey: number }): ReactNode {
  const { dialogs, answerDialog } = useStore(useStores().dialogStore);
  const [dialog] = dialogs;
  if (!dialog) {
    return null;
  }

  const content = <Dialog dialog={dialog} onAnswer={answerDialog} />;
  // iOS cannot present a Modal from the root while a modal route is open.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay key={overlayKey}>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialog.title}
      onRequestClose={() => answerDialog(null)}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  panel: {
    width: '100%',
    maxWidth: SIZES.dialogMaxWidth,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
  },
  content: { padding: SPACING.xl, gap: SPACING.sm },
  choices: { marginTop: SPACING.md, gap: SPACING.sm },
  // A short window has no room for four stacked buttons, so they form two columns.
  // The first choice is on the right, like the confirm button of a sheet.
  shortPanel: { maxWidth: SIZES.sheetMaxWidth },
  shortChoices: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  shortButton: { flexGrow: 1, flexBasis: '40%' },
});
