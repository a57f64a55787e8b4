// Usage: npm run dev [-- EXPO_START_OPTIONS]. With --lan, the emulators listen on the LAN too.
import { execa } from 'execa';

import {
  DEV_BACKEND_ENV,
  isFirebaseCliInstalled,
  startBackend,
  type RunningBackend,
} from './backend/startBackend';

const expoArguments = process.argv.slice(2);

async function startOptionalBackend(): Promise<RunningBackend | null> {
  if (!(await isFirebaseCliInstalled())) {
    console.warn('The Firebase CLI is not on PATH. The app runs as a guest, without sign-in.');
    return null;
  }
  // A phone reaches the emulators at Metro's LAN address. They have no access control, so that
  // takes an explicit flag.
  const host = expoArguments.includes('--lan') ? '0.0.0.0' : '127.0.0.1';
  try {
    return await startBackend({ mode: 'dev', host });
  } catch (error) {
    console.warn(
      `The emulators did not start. The app runs as a guest, without sign-in.\n${error}`,
    );
    return null;
  }
}

const expo = execa('expo', ['start', 'dev', '--dev-client', ...expoArguments], {
  // The app uses none of Expo's hosted services, and offline mode skips their version checks.
  env: { ...DEV_BACKEND_ENV, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  preferLocal: true,
  reject: false,
  stdio: 'inherit',
});
// A signal ends Expo first, so that the emulators save their data before this process exits.
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.once(signal, () => expo.kill(signal));
}

const backendPromise = startOptionalBackend();
process.exitCode = (await expo).exitCode;
await (await backendPromise)?.stop();
