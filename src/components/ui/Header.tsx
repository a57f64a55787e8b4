import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { SIZES, SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useStrings } from '@/hooks/useStrings';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** A detail pane has `none`. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces closing the screen. */
  onBack?(): void;
  /** Actions. */
  children?: ReactNode;
}

export function Header({ title, leading = 'back', onBack, children }: HeaderProps): ReactNode {
  const strings = useStrings(commonStrings);
  const goBack = useGoBack();

  return (
    <View style={styles.header}>
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? 'arrow-left' : 'close'}
          label={strings[leading]}
          onPress={onBack ?? goBack}
        />
      )}
      <View style={[styles.title, leading === 'none' && styles.titleAtGutter]}>
        {title !== undefined && (
          <Text role="heading" variant="sheetTitle" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, paddingHorizontal: SPACING.sm },
  titleAtGutter: { paddingLeft: SPACING.md },
});
