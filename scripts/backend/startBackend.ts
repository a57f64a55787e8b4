import { context as createBuildContext } from 'esbuild';
import { execa } from 'execa';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  DEMO_PROJECT_ID,
  DEV_PORTS,
  getBackendAddresses,
  type BackendPorts,
} from '../../dev/backend/addresses';
import type { ReceivedEmail } from '../../dev/backend/mailInbox';
import { getFreePort, LOOPBACK_HOST, writeEmulatorProject } from './emulatorProject';
import { getBundleOptions, REPOSITORY_ROOT } from './functionsBundle';
import { startMailServer } from './mailServer';
import { seedTestLogins } from './seedTestLogins';
import { startEmulators } from './startEmulators';

type BackendEnv = Record<string, string>;

interface BackendOptions {
  mode: 'dev' | 'test';
  /** The address that the emulators and the mail inbox listen on. */
  host?: string;
}

export interface RunningBackend {
  /** The variables through which the app, the tests and firebase-admin find this backend. */
  env: BackendEnv;
  stop(): Promise<void>;
}

const DEV_DATA_DIRECTORY = path.join(REPOSITORY_ROOT, '.emulator-data');

function createEnv(ports: BackendPorts): BackendEnv {
  return {
    EXPO_PUBLIC_AUTH_EMULATOR_PORT: String(ports.auth),
    EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT: String(ports.firestore),
    EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT: String(ports.functions),
    EXPO_PUBLIC_MAIL_INBOX_PORT: String(ports.mailInbox),
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    GCLOUD_PROJECT: DEMO_PROJECT_ID,
    // Keeps Google's client libraries from probing for a metadata server.
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** Known before the emulators are ready, so the app can start without waiting for them. */
export const DEV_BACKEND_ENV = createEnv(DEV_PORTS);

async function getFreePorts(): Promise<BackendPorts> {
  return {
    auth: await getFreePort(),
    firestore: await getFreePort(),
    functions: await getFreePort(),
    mailInbox: await getFreePort(),
  };
}

function printEmail({ to, subject, text }: ReceivedEmail): void {
  console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
}

export async function isFirebaseCliInstalled(): Promise<boolean> {
  const result = await execa('firebase', ['--version'], { reject: false });
  return !result.failed;
}

/**
 * Starts the Auth, Firestore and Functions emulators and the mail server, and resolves when they
 * are ready. `dev` uses fixed ports, saves its data, seeds the test logins, prints each e-mail and
 * rebuilds the functions on change. `test` uses free ports and keeps nothing.
 */
export async function startBackend({
  mode,
  host = LOOPBACK_HOST,
}: BackendOptions): Promise<RunningBackend> {
  const isDev = mode === 'dev';
  const ports = isDev ? DEV_PORTS : await getFreePorts();

  // Releases what has started so far if a later step throws.
  await using resources = new AsyncDisposableStack();
  const directory = resources.use(await mkdtempDisposable(path.join(tmpdir(), 'brain-dump-')));
  const env = { ...createEnv(ports), FAKE_MEDIA_DIRECTORY: path.join(directory.path, 'media') };

  const bundleFile = await writeEmulatorProject(directory.path, host, ports);
  const bundler = await createBuildContext(getBundleOptions('dev/functions/index.ts', bundleFile));
  resources.defer(() => bundler.dispose());
  await bundler.rebuild();

  const mailServer = await startMailServer({
    inboxHost: host,
    inboxPort: ports.mailInbox,
    onEmail: isDev ? printEmail : undefined,
  });
  resources.defer(() => mailServer.stop());

  const emulators = await startEmulators({
    projectDirectory: directory.path,
    env: { ...env, LOOPBACK_SMTP_PORT: String(mailServer.smtpPort) },
    dataDirectory: isDev ? DEV_DATA_DIRECTORY : undefined,
  });
  resources.defer(() => emulators.stop());

  if (isDev) {
    await bundler.watch();
    await seedTestLogins(getBackendAddresses());
    console.log(`The emulators are ready. Their log is ${emulators.logFile}`);
  }
  const startedResources = resources.move();
  return { env, stop: () => startedResources.disposeAsync() };
}

/** Runs `task` with a test backend, or with the one that the environment already names. */
export async function runWithBackend<T>(task: (env: BackendEnv) => Promise<T>): Promise<T> {
  if (process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT) {
    return task({});
  }
  const backend = await startBackend({ mode: 'test' });
  try {
    return await task(backend.env);
  } finally {
    await backend.stop();
  }
}
