import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hero } from '@/components/ui/Hero';
import type { IconName } from '@/components/ui/Icon';
import { SheetActions } from '@/components/ui/SheetActions';
import { commonStrings } from '@/constants/strings/common';
import { permissionStrings } from '@/constants/strings/permissions';
import { SPACING } from '@/constants/theme';
import { useOpenSettings } from '@/hooks/permissions/useOpenSettings';
import { useStrings } from '@/hooks/useStrings';
import type { PermissionName } from '@/services/permissions';

const ICONS: Record<PermissionName, IconName> = {
  camera: 'camera-lock-outline',
  microphone: 'microphone-off',
  speech: 'microphone-off',
  calendar: 'calendar-lock-outline',
};

interface PermissionExplanationProps {
  name: PermissionName;
  onDismiss(): void;
}

/** The content of a sheet, buttons included, while `usePermission(name).isDenied`. */
export function PermissionExplanation({ name, onDismiss }: PermissionExplanationProps): ReactNode {
  const { title, message } = useStrings(permissionStrings)[name];
  const common = useStrings(commonStrings);
  const openSettings = useOpenSettings();

  return (
    <View aria-live="polite" style={styles.container}>
      <Hero
        icon={ICONS[name]}
        color="warning"
        title={title}
        titleVariant="sheetTitle"
        message={message}
      />
      <SheetActions
        cancelLabel={common.notNow}
        confirmLabel={common.openSettings}
        onCancel={onDismiss}
        onConfirm={openSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg },
});
