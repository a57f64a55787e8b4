import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, type AccentColor } from '@/constants/theme';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface HeroProps {
  icon: IconName;
  color?: AccentColor;
  title: string;
  /** Inside a sheet, use `sheetTitle`. */
  titleVariant?: 'heading' | 'sheetTitle';
  message?: string;
  /** Shows the small icon, as a short layout always does. */
  isCompact?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

/** A large icon above a centred title and message. */
export function Hero({
  icon,
  color,
  title,
  titleVariant = 'heading',
  message,
  isCompact,
  children,
}: HeroProps): ReactNode {
  const isShort = useIsShortLayout();

  return (
    <View style={styles.hero}>
      <IconTile icon={icon} color={color} size={isShort || isCompact ? 'medium' : 'large'} />
      <Text role="heading" variant={titleVariant} align="center" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: SIZES.messageMaxWidth,
  },
  title: { alignSelf: 'stretch', marginTop: SPACING.sm },
  message: { alignSelf: 'stretch' },
  actions: {
    gap: SPACING.sm,
    minWidth: SIZES.heroActionMinWidth,
    maxWidth: '100%',
    marginTop: SPACING.lg,
  },
});
