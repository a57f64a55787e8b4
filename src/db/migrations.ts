import type { KeyValueDatabase } from '@/services/storage';

import { FORMAT_VERSION_KEY } from './storageKeys';

/** Rewrites a database to the next format version. It must be safe to repeat after a crash. */
export type Migration = (database: KeyValueDatabase) => Promise<void>;

/** The migration at index `n` upgrades format version `n + 1` to `n + 2`. */
const MIGRATIONS: readonly Migration[] = [];

export class UnsupportedFormatError extends Error {
  constructor(storedVersion: string, latestVersion: number) {
    super(`Stored format version ${storedVersion} is not in the range 1 to ${latestVersion}`);
    this.name = 'UnsupportedFormatError';
  }
}

export function getLatestFormatVersion(migrations: readonly Migration[] = MIGRATIONS): number {
  return migrations.length + 1;
}

/** Upgrades `database` to the latest format. A database without a version has no data yet. */
export async function migrateDatabase(
  database: KeyValueDatabase,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const storedVersion = (await database.getMany([FORMAT_VERSION_KEY]))[FORMAT_VERSION_KEY];
  if (!storedVersion) {
    return;
  }
  let version = Number(storedVersion);
  const latestVersion = getLatestFormatVersion(migrations);
  if (!(version >= 1 && version <= latestVersion)) {
    throw new UnsupportedFormatError(storedVersion, latestVersion);
  }
  for (const migrate of migrations.slice(version - 1)) {
    await migrate(database);
    version += 1;
    await database.setMany({ [FORMAT_VERSION_KEY]: String(version) });
  }
}
