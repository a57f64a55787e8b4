import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemAppearance } from '../systemAppearance';

export function createSystemAppearance(): SystemAppearance {
  return {
    async apply(appearance, backgroundColor) {
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
      await setBackgroundColorAsync(backgroundColor);
    },
  };
}
