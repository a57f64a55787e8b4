import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';

import { useSettings } from './useSettings';

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const appearance = useSettings((settings) => settings.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
