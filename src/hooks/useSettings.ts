import { useStore } from 'zustand';

import type { SettingsState } from '@/store/settingsStore';

import { useStores } from './useAppContext';

export function useSettings<Result>(select: (state: SettingsState) => Result): Result {
  return useStore(useStores().settingsStore, select);
}
