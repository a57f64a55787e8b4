import { useServices } from '@/hooks/useAppContext';

/** Returns a function that opens this app's page in the system settings. */
export function useOpenSettings(): () => void {
  const { permissions, logger } = useServices();

  return () => {
    permissions
      .openSettings()
      .catch((error: unknown) => logger.logError('Opening the system settings failed', error));
  };
}
