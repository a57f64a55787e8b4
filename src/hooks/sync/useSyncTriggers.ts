import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/hooks/useAppContext';
import { subscribeSyncTriggers } from '@/store/sync/syncTriggers';

/** Keeps the notebook in sync, and erases a guest's expired records at launch. */
export function useSyncTriggers(): void {
  const services = useServices();
  const stores = useStores();
  const notebook = useStore(stores.notebookStore, (state) => state.notebook);

  useEffect(() => subscribeSyncTriggers(services, stores), [services, stores]);

  useEffect(() => {
    stores.syncStore
      .getState()
      .eraseExpiredGuestRecords()
      .catch((error: unknown) => services.logger.logError('Erasing expired records failed', error));
  }, [notebook, services, stores]);
}
