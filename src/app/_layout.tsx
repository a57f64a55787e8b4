import { preventAutoHideAsync } from 'expo-splash-screen';

export { AppRoot as default } from '@/components/app/AppRoot';
export { RecoveryScreen as ErrorBoundary } from '@/components/app/RecoveryScreen';

/** Puts the tabs below a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();
