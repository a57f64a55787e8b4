import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useAppContext';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStrings } from '@/hooks/useStrings';
import { LEGAL_DOCUMENTS } from '@/services/legalUrls';

export function LegalLinks(): ReactNode {
  const { legalUrls } = useServices();
  const { legalDocuments } = useStrings(commonStrings);
  const openLink = useOpenLink();

  return (
    <View style={styles.row}>
      {LEGAL_DOCUMENTS.map((name) => (
        <Touchable
          key={name}
          role="link"
          label={legalDocuments[name]}
          onPress={() => openLink(legalUrls[name])}
          style={styles.link}
        >
          <Text variant="captionMedium" color="primary">
            {legalDocuments[name]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the gaps above and below the row.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  link: { justifyContent: 'center', minHeight: SIZES.touchTarget },
});
