import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LoadStatus } from '@/db/notebook';
import { useStores } from '@/hooks/useAppContext';
import { useSettings } from '@/hooks/useSettings';

/** Loads the settings and the last notebook, and hides the splash screen when both have settled. */
export function useAppStartup(): LoadStatus {
  const { notebookStore, settingsStore } = useStores();
  const notebookStatus = useStore(notebookStore, (state) => state.status);
  const areSettingsLoaded = useSettings((settings) => settings.isLoaded);
  const status = areSettingsLoaded ? notebookStatus : 'loading';

  useEffect(() => {
    void settingsStore.getState().loadSettings();
    // The root layout mounts again after a rendering error, with the notebook still open.
    if (notebookStore.getState().status !== 'ready') {
      void notebookStore.getState().openLastNotebook();
    }
  }, [notebookStore, settingsStore]);

  useEffect(() => {
    if (status !== 'loading') {
      hideSplashScreen();
    }
  }, [status]);

  return status;
}
