import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type NativeStackNavigationOptions,
} from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppEffects } from '@/hooks/app/useAppEffects';
import { useTheme } from '@/hooks/useTheme';

import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

interface RouteProps {
  route: { name: string };
}

function isSheetRoute(name: string): boolean {
  return name.startsWith('(modals)');
}

function isFullScreenRoute(name: string): boolean {
  return name.startsWith('(fullscreen)');
}

/**
 * A route's group decides its presentation. iOS cannot push a card above a modal, so a screen that
 * can open above a sheet belongs in `(fullscreen)`.
 */
function getScreenOptions({ route }: RouteProps): NativeStackNavigationOptions {
  if (isSheetRoute(route.name)) {
    return { headerShown: false, presentation: 'transparentModal', animation: 'fade' };
  }
  if (isFullScreenRoute(route.name)) {
    return { headerShown: false, presentation: 'fullScreenModal', animation: 'slide_from_bottom' };
  }
  return { headerShown: false };
}

/** iOS detaches the root view below a full-screen modal, so the root's insets miss a rotation. */
function renderScreen({ route, children }: RouteProps & { children: ReactElement }): ReactElement {
  if (Platform.OS === 'ios' && isFullScreenRoute(route.name)) {
    return <SafeAreaProvider>{children}</SafeAreaProvider>;
  }
  return children;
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

  // iOS presents a modal above the window's overlays. Mounting them again puts them back on top.
  const [overlayKey, setOverlayKey] = useState(0);

  function raiseOverlays(routeName: string, isClosing: boolean): void {
    if (!isClosing && (isSheetRoute(routeName) || isFullScreenRoute(routeName))) {
      setOverlayKey((key) => key + 1);
    }
  }

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={getScreenOptions}
        screenLayout={renderScreen}
        screenListeners={({ route }) => ({
          transitionEnd: ({ data }) => raiseOverlays(route.name, data.closing),
        })}
      />
      <ToastHost overlayKey={overlayKey} />
      <DialogHost overlayKey={overlayKey} />
      <AppEffects />
    </ThemeProvider>
  );
}
