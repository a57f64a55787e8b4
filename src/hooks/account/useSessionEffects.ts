import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { accountStrings } from '@/constants/strings/account';
import { useStores } from '@/hooks/useAppContext';
import { useAppForeground } from '@/hooks/useAppForeground';
import { useDialog } from '@/hooks/useDialog';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStrings } from '@/hooks/useStrings';

/** Checks the session at launch, on foreground and on reconnection, and explains a remote deletion. */
export function useSessionEffects(): void {
  const { sessionStore } = useStores();
  const hasDeletionNotice = useStore(sessionStore, (state) => state.hasDeletionNotice);
  const isOnline = useIsOnline();
  const strings = useStrings(accountStrings);
  const router = useRouter();
  const { showAlert } = useDialog();

  const showDeletionNotice = useEffectEvent(() => {
    sessionStore.getState().dismissDeletionNotice();
    // An open editor or detail screen belongs to the notebook that no longer exists.
    router.dismissTo('/');
    void showAlert({ title: strings.deleted, message: strings.deletedElsewhereMessage });
  });

  useEffect(() => {
    void sessionStore.getState().discardUnverifiedSession();
  }, [sessionStore]);

  useEffect(() => {
    void sessionStore.getState().checkSession();
  }, [sessionStore, isOnline]);

  useAppForeground(() => void sessionStore.getState().checkSession());

  useEffect(() => {
    if (hasDeletionNotice) {
      showDeletionNotice();
    }
  }, [hasDeletionNotice]);
}
