import { useStore } from 'zustand';

import { useStores } from '@/hooks/useAppContext';
import { useNotebook } from '@/hooks/useNotebook';
import { ACCOUNT_EMAIL_KEY } from '@/store/account/accountLifecycle';
import type { SessionState } from '@/store/account/sessionStore';

export function useSessionStatus(): SessionState['status'] {
  return useStore(useStores().sessionStore, (state) => state.status);
}

/** Returns the address of the open notebook's account, or null for a guest. */
export function useAccountEmail(): string | null {
  return useNotebook((notebook) => notebook.getValue(ACCOUNT_EMAIL_KEY) ?? null);
}
