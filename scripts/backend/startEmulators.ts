import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, open, readFile } from 'node:fs/promises';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import path from 'node:path';

import { DEMO_PROJECT_ID } from '../../dev/backend/addresses';
import { LOOPBACK_HOST } from './emulatorProject';

interface EmulatorOptions {
  projectDirectory: string;
  /** Added to the environment of the CLI and of the functions. */
  env: Record<string, string>;
  /** Imported at start and exported at stop. */
  dataDirectory?: string;
}

export interface Emulators {
  logFile: string;
  stop(): Promise<void>;
}

function createCliEnv(projectDirectory: string): Record<string, string> {
  return {
    // The CLI finds its hub through one file per project id in the temporary directory.
    TMPDIR: projectDirectory,
    // Discovery through a file needs no port, and the default 10 s is short on a busy machine.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // Skips the checks for newer versions of the CLI and of firebase-functions.
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}

/**
 * Runs `firebase emulators:exec` with a command that holds a connection to this process. The
 * connection opens when the emulators are ready. When it closes, the command exits and the CLI
 * shuts them down, so they stop cleanly even if this process is killed.
 */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const { projectDirectory, env, dataDirectory } = options;
  const controlServer = createServer().listen(0, LOOPBACK_HOST).unref();
  await once(controlServer, 'listening');
  const { port } = controlServer.address() as AddressInfo;

  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
  }
  const logFile = path.join(projectDirectory, 'emulators.log');
  await using log = await open(logFile, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      ...['--only', 'auth,firestore,functions', '--project', DEMO_PROJECT_ID],
      ...(dataDirectory ? ['--import', dataDirectory, '--export-on-exit', dataDirectory] : []),
      `node -e "require('node:net').connect(${port}, '${LOOPBACK_HOST}').resume()"`,
    ],
    {
      cwd: projectDirectory,
      env: { ...process.env, ...env, ...createCliEnv(projectDirectory) },
      stdio: ['ignore', log.fd, log.fd],
      // Its own process group keeps Ctrl-C from interrupting the CLI's shutdown.
      detached: true,
    },
  );
  const exit = once(cli, 'exit');
  const connection = once(controlServer, 'connection').then(([socket]) => socket as Socket);
  const socket = await Promise.race([connection, exit.then(() => null)]);
  if (!socket) {
    const output = await readFile(logFile, 'utf8');
    throw new Error(`The Firebase CLI exited with code ${cli.exitCode}:\n${output}`);
  }
  return {
    logFile,
    async stop() {
      socket.end();
      await exit;
    },
  };
}
