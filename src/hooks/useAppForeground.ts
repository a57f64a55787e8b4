import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useAppContext';

/** Calls `onForeground` each time the app returns from the background. */
export function useAppForeground(onForeground: () => void): void {
  const { appState } = useServices();
  const handleChange = useEffectEvent((isInForeground: boolean) => {
    if (isInForeground) {
      onForeground();
    }
  });

  useEffect(() => appState.subscribe((isInForeground) => handleChange(isInForeground)), [appState]);
}
