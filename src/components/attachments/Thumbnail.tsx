import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ANIMATION_DURATION_MS, RADIUS, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useServices } from '@/hooks/useAppContext';
import { useTheme } from '@/hooks/useTheme';

interface ThumbnailProps {
  /** Absent for a picture that is not on this device. */
  localUri: string | undefined;
  size: number;
}

/** Decorative: the control or view around it names the picture. */
export function Thumbnail({ localUri, size }: ThumbnailProps): ReactNode {
  const { files } = useServices();
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.fill }]}
    >
      <Icon name={localUri ? 'image-outline' : 'cloud-download-outline'} color="textSecondary" />
      {localUri && (
        <Image
          source={{ uri: files.resolveUri(localUri) }}
          recyclingKey={localUri}
          transition={ANIMATION_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface ThumbnailButtonProps {
  icon: IconName;
  color?: ColorName;
  label: string;
  onPress(): void;
}

/** A round button in the top right corner of the view that also holds a `Thumbnail`. */
export function ThumbnailButton({ icon, color, ...props }: ThumbnailButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  return (
    <Touchable {...props} style={styles.button}>
      <View style={[styles.badge, { backgroundColor: colors.surface, boxShadow: shadows.card }]}>
        <Icon name={icon} size="sm" color={color} allowFontScaling={false} />
      </View>
    </Touchable>
  );
}

export function ThumbnailGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: SPACING.xs,
  },
  badge: { padding: SPACING.xxs, borderRadius: RADIUS.full },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
