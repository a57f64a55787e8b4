import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useAppContext';

/** Replaces the app after a rendering error. The stores, and so the drafts, stay in memory. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logger } = useServices();

  useEffect(() => {
    logger.logError('Rendering failed', error);
    hideSplashScreen();
  }, [error, logger]);

  return (
    <Screen>
      <ErrorState onRetry={retry} />
    </Screen>
  );
}
