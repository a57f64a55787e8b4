import { noop } from 'es-toolkit/function/noop';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../haptics';

/** Rejections are ignored, because a device without a vibrator needs no error. */
export function createHaptics(): Haptics {
  return {
    playImpact: () => void impactAsync(ImpactFeedbackStyle.Light).catch(noop),
    playSelection: () => void selectionAsync().catch(noop),
  };
}
