import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { commonStrings } from '@/constants/strings/common';
import { dictationStrings } from '@/constants/strings/dictation';
import { usePermission } from '@/hooks/permissions/usePermission';
import { usePremiumGate } from '@/hooks/premium/usePremiumGate';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useDialog } from '@/hooks/useDialog';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import type { SpeechOptions } from '@/services/speech';
import {
  createDictationStore,
  type DictationStore,
  type DictationTarget,
} from '@/store/dictation/dictationStore';
import { resolveSpeechLocale } from '@/utils/speechLocale';

export interface Dictation {
  /** For the values that change many times a second. */
  store: DictationStore;
  /** True from `start` until the last result has reached the target. */
  isActive: boolean;
  isListening: boolean;
  isLocked: boolean;
  deniedPermission: { name: 'speech'; dismiss(): void } | null;
  /** Opens the Paywall for a free user. */
  start(): void;
  stop(): Promise<void>;
}

/** Live voice-to-text into `target`. Unmounting ends the session and keeps its results. */
export function useDictation(target: DictationTarget): Dictation {
  const services = useServices();
  const { playbackStore, settingsStore } = useStores();
  const strings = useStrings(dictationStrings);
  const { notNow } = useStrings(commonStrings);
  const locale = resolveSpeechLocale(useLanguage(), useFormatter().localeTag);
  const { confirm } = useDialog();
  const { isPremium, requirePremium } = usePremiumGate();
  const permission = usePermission('speech');
  const [store] = useState(() => createDictationStore(services));
  const status = useStore(store, (state) => state.status);

  async function confirmSpeechService(): Promise<boolean> {
    const { speechServiceConsent, updateSettings } = settingsStore.getState();
    if (speechServiceConsent === 'granted') {
      return true;
    }
    const isConfirmed = await confirm({
      title: strings.consentTitle,
      message: strings.consentMessage,
      confirmLabel: strings.consentAllow,
      cancelLabel: notNow,
    });
    if (isConfirmed) {
      await updateSettings({ speechServiceConsent: 'granted' });
    }
    return isConfirmed;
  }

  async function prepareSession(): Promise<SpeechOptions | 'unavailable' | null> {
    const support = await services.speechRecognizer.getSupport(locale);
    if (!support.isAvailable) {
      return 'unavailable';
    }
    const hasConsent = support.isOnDevice || (await confirmSpeechService());
    if (!hasConsent || !(await permission.request())) {
      return null;
    }
    Keyboard.dismiss();
    playbackStore.getState().unload();
    return {
      locale,
      requiresOnDevice: support.isOnDevice,
      persistsAudio: support.canPersistAudio && target.onAudio !== undefined,
    };
  }

  useEffect(() => () => void store.getState().stop(), [store]);

  return {
    store,
    isActive: status !== 'idle',
    isListening: status === 'listening',
    isLocked: !isPremium,
    deniedPermission: permission.isDenied ? { name: 'speech', dismiss: permission.dismiss } : null,
    start() {
      if (requirePremium('voiceToText')) {
        void store.getState().start(prepareSession, target);
      }
    },
    stop: () => store.getState().stop(),
  };
}
