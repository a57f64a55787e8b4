import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type NativeStackNavigationOptions,
} from 'expo-router';
import type { ReactNode } from 'react';

import { useAppEffects } from '@/hooks/useAppEffects';
import { useTheme } from '@/hooks/useTheme';

import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

/**
 * A route's group decides its presentation. iOS pushes a card behind any open modal, so a screen
 * that can open above a sheet belongs in `(fullscreen)`.
 */
function getScreenOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  if (route.name.startsWith('(modals)')) {
    return { headerShown: false, presentation: 'transparentModal', animation: 'fade' };
  }
  if (route.name.startsWith('(fullscreen)')) {
    return { headerShown: false, presentation: 'fullScreenModal', animation: 'slide_from_bottom' };
  }
  return { headerShown: false };
}

/** A component of its own, so that a render caused by an effect's state stays here. */
function AppEffects(): null {
  useAppEffects();
  return null;
}

export function AppNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={getScreenOptions} />
      <ToastHost />
      <DialogHost />
      <AppEffects />
    </ThemeProvider>
  );
}
