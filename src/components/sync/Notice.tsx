import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface NoticeProps {
  icon: IconName;
  title: string;
  /** Text buttons. */
  actions: ReactNode;
  children: ReactNode;
}

export function Notice({ icon, title, actions, children }: NoticeProps): ReactNode {
  const { tints } = useTheme();

  return (
    <View style={[styles.notice, { backgroundColor: tints.warning }]}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Icon name={icon} size="md" color="warning" />
          <Text role="heading" variant="secondaryMedium" color="warning" style={styles.title}>
            {title}
          </Text>
        </View>
        {children}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card },
  content: { gap: SPACING.sm, padding: SPACING.md, paddingBottom: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
