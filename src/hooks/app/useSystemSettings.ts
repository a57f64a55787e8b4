import { useEffect } from 'react';

import { useServices } from '@/hooks/useAppContext';
import { useAppForeground } from '@/hooks/useAppForeground';
import { useSettings } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';

/** Applies the chosen appearance to system controls, and follows changes of the device's locale. */
export function useSystemSettings(): void {
  const { logger, systemAppearance } = useServices();
  const appearance = useSettings((settings) => settings.appearance);
  const { background } = useTheme().colors;

  useAppForeground(useSettings((settings) => settings.refreshDeviceLocale));

  useEffect(() => {
    systemAppearance
      .apply(appearance, background)
      .catch((error: unknown) => logger.logError('Applying the appearance failed', error));
  }, [appearance, background, logger, systemAppearance]);
}
