import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkStatus } from '../network';

export function createNetInfoNetwork(): NetworkStatus {
  // The reachability probe polls a Google host, and a guest's app must make no request.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnlineStore = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));

  return {
    isOnline: isOnlineStore.getState,
    subscribe: (listener) => isOnlineStore.subscribe((isOnline) => listener(isOnline)),
  };
}
