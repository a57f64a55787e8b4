import { usePathname, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { shareInStrings } from '@/constants/strings/shareIn';
import { SPACING } from '@/constants/theme';
import { useNotebook } from '@/hooks/useNotebook';
import { useStrings } from '@/hooks/useStrings';
import { selectSharedFiles } from '@/store/shareIn/shareInStore';

/** The way back to shared files whose sheet was dismissed. */
export function WaitingShareBanner(): ReactNode {
  const router = useRouter();
  const isSheetOpen = usePathname() === '/share-in';
  const fileCount = useNotebook((notebook) => selectSharedFiles(notebook).length);
  const strings = useStrings(shareInStrings);

  if (fileCount === 0 || isSheetOpen) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        icon="tray-arrow-down"
        message={strings.waiting(fileCount)}
        action={{ label: strings.review, onPress: () => router.navigate('/share-in') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
