import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { paywallStrings } from '@/constants/strings/paywall';
import { SPACING } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinity' },
  { name: 'attachments', icon: 'paperclip' },
  { name: 'voiceToText', icon: 'microphone-outline' },
  { name: 'archive', icon: 'image-multiple-outline' },
  { name: 'shareOut', icon: 'tray-arrow-up' },
] as const;

export function BenefitList(): ReactNode {
  const { benefits } = useStrings(paywallStrings);

  return (
    <Card style={styles.card}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon name={icon} size="md" color="primary" />
          <Text variant="secondary" style={styles.text}>
            {benefits[name]}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
