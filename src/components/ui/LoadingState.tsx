import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { SPACING } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { colors } = useTheme();
  const strings = useStrings(commonStrings);

  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={strings.loading} size="large" color={colors.primary} />
      {message !== undefined && (
        <Text variant="secondary" color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
