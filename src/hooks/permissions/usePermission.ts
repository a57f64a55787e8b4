import { useState } from 'react';

import { useServices } from '@/hooks/useAppContext';
import { useAppForeground } from '@/hooks/useAppForeground';
import type { PermissionName, PermissionStatus } from '@/services/permissions';

interface PermissionState {
  /** True from a refused `request` until `dismiss`, or until a return from Settings with access. */
  isDenied: boolean;
  /** Resolves to whether the permission is granted. Never rejects. */
  request(): Promise<boolean>;
  dismiss(): void;
}

export function usePermission(name: PermissionName): PermissionState {
  const { permissions, logger } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  function handleFailure(error: unknown): PermissionStatus {
    logger.logError(`Checking the permission "${name}" failed`, error);
    return 'denied';
  }

  useAppForeground(async () => {
    if (isDenied && (await permissions.getStatus(name).catch(handleFailure)) !== 'denied') {
      setIsDenied(false);
    }
  });

  async function request(): Promise<boolean> {
    const isGranted = (await permissions.request(name).catch(handleFailure)) === 'granted';
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, request, dismiss: () => setIsDenied(false) };
}
