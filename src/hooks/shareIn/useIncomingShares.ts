import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { shareInStrings } from '@/constants/strings/shareIn';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useStrings } from '@/hooks/useStrings';
import { useToast } from '@/hooks/useToast';
import type { IncomingShare } from '@/services/shareIn';
import { selectSharedFiles } from '@/store/shareIn/shareInStore';

/** Opens each incoming share above the current screen, which keeps its state and its draft. */
export function useIncomingShares(): void {
  const { shareIn, logger } = useServices();
  const { notebookStore, shareInStore } = useStores();
  const router = useRouter();
  const { showToast } = useToast();
  const strings = useStrings(shareInStrings);

  const reportError = useEffectEvent((error: Error) => {
    logger.logError('Receiving a share failed', error);
    showToast(strings.failed);
  });

  const openShare = useEffectEvent(({ files, text }: IncomingShare) => {
    if (files.length > 0) {
      void shareInStore.getState().receiveShare({ files, text });
      Keyboard.dismiss();
      router.navigate('/share-in');
    } else if (text?.trim()) {
      // `useLocalSearchParams` decodes a value once more than the router encodes it.
      router.push({ pathname: '/idea-editor', params: { text: encodeURIComponent(text) } });
    } else {
      showToast(strings.failed);
    }
  });

  const resumeWaitingShare = useEffectEvent(() => {
    if (selectSharedFiles(notebookStore.getState().notebook).length > 0) {
      router.navigate('/share-in');
    }
  });

  useEffect(() => {
    resumeWaitingShare();
    return shareIn.subscribe({
      onShare: (share) => openShare(share),
      onError: (error) => reportError(error),
    });
  }, [shareIn]);
}
