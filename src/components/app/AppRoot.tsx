import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LoadingState } from '@/components/ui/LoadingState';
import { useAppStartup } from '@/hooks/app/useAppStartup';
import { useSystemSettings } from '@/hooks/app/useSystemSettings';
import { useTheme } from '@/hooks/useTheme';

import { AppNavigator } from './AppNavigator';
import { LoadFailureScreen } from './LoadFailureScreen';

export function AppRoot(): ReactNode {
  const { colors, isDark } = useTheme();
  const status = useAppStartup();
  useSystemSettings();

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {status === 'loading' && <LoadingState />}
          {status === 'failed' && <LoadFailureScreen />}
          {status === 'ready' && <AppNavigator />}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
