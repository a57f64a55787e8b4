import getPort from 'get-port';
import { mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BackendPorts } from '../../dev/backend/addresses';
import firebaseConfig from '../../firebase.json' with { type: 'json' };
import functionsPackage from '../../functions/package.json' with { type: 'json' };
import { REPOSITORY_ROOT } from './functionsBundle';

export const LOOPBACK_HOST = '127.0.0.1';

/** get-port does not return one port twice in a row, even before it is bound. */
export function getFreePort(): Promise<number> {
  return getPort({ host: LOOPBACK_HOST });
}

/**
 * Writes a Firebase project for the emulators into `directory`, and returns the path at which it
 * expects the functions bundle. The CLI reads ports only from `firebase.json`, so each run needs
 * its own.
 */
export async function writeEmulatorProject(
  directory: string,
  host: string,
  ports: BackendPorts,
): Promise<string> {
  const config = {
    firestore: { rules: path.join(REPOSITORY_ROOT, firebaseConfig.firestore.rules) },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: await getFreePort() },
      functions: { host, port: ports.functions },
      // The CLI always starts these three with the functions emulator.
      hub: { host: LOOPBACK_HOST, port: await getFreePort() },
      eventarc: { host: LOOPBACK_HOST, port: await getFreePort() },
      tasks: { host: LOOPBACK_HOST, port: await getFreePort() },
      ui: { enabled: false },
    },
  };
  const functionsDirectory = path.join(directory, config.functions.source);
  await mkdir(functionsDirectory);
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config));
  await writeFile(path.join(functionsDirectory, 'package.json'), JSON.stringify(functionsPackage));
  await symlink(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  return path.join(functionsDirectory, functionsPackage.main);
}
