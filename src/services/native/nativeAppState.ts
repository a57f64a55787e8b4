import { AppState } from 'react-native';

import type { AppStateService } from '../appState';

function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const nativeAppState: AppStateService = {
  isInForeground,

  subscribe(listener) {
    let wasInForeground = isInForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isNowInForeground = state !== 'background';
      if (isNowInForeground !== wasInForeground) {
        wasInForeground = isNowInForeground;
        listener(isNowInForeground);
      }
    });
    return () => subscription.remove();
  },
};
