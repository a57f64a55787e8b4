import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { Mutex } from 'es-toolkit/promise/mutex';
import * as SecureStore from 'expo-secure-store';

import { runExclusively } from '@/utils/runExclusively';

import type { KeyValueDatabase } from '../storage';

/** At most 2,000 bytes of UTF-8. Some iOS versions refuse a value above 2 KB. */
const CODE_POINTS_PER_CHUNK = 500;

const WRITE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Writes alternate between two generations, so an interrupted write keeps the previous value. */
interface Manifest {
  generation: 0 | 1;
  chunkCount: number;
}

/** SecureStore keys allow only letters, digits, ".", "_" and "-". Firebase's contain ":[]". */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function getChunkKey(key: string, { generation }: Manifest, index: number): string {
  return `${encodeKey(key)}.${generation}.${index}`;
}

function listChunkKeys(key: string, manifest: Manifest | null): string[] {
  return manifest
    ? range(manifest.chunkCount).map((index) => getChunkKey(key, manifest, index))
    : [];
}

function getMarkerKey(key: string): string {
  return `secureStoreMarkers/${key}`;
}

async function readManifest(key: string): Promise<Manifest | null> {
  return JSON.parse((await SecureStore.getItemAsync(encodeKey(key))) ?? 'null');
}

async function deleteItems(itemKeys: string[]): Promise<void> {
  await Promise.all(itemKeys.map((itemKey) => SecureStore.deleteItemAsync(itemKey)));
}

async function readValue(key: string): Promise<string | null> {
  const chunkKeys = listChunkKeys(key, await readManifest(key));
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey)));
  return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
}

async function writeValue(key: string, value: string): Promise<void> {
  const previousManifest = await readManifest(key);
  const chunks = chunk([...value], CODE_POINTS_PER_CHUNK).map((codePoints) => codePoints.join(''));
  const manifest: Manifest = {
    generation: previousManifest?.generation === 0 ? 1 : 0,
    chunkCount: chunks.length,
  };
  for (const [index, text] of chunks.entries()) {
    await SecureStore.setItemAsync(getChunkKey(key, manifest, index), text, WRITE_OPTIONS);
  }
  await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(manifest), WRITE_OPTIONS);
  await deleteItems(listChunkKeys(key, previousManifest));
}

async function removeValue(key: string): Promise<void> {
  await deleteItems(listChunkKeys(key, await readManifest(key)));
  await SecureStore.deleteItemAsync(encodeKey(key));
}

/**
 * Firebase Auth's storage in the keychain or keystore. The iOS keychain outlives uninstalling, so
 * each value has a marker in `deviceDatabase`, and a value without one is removed when it is read.
 */
export class SecureSessionStorage {
  private readonly mutex = new Mutex();

  constructor(private readonly deviceDatabase: KeyValueDatabase) {}

  getItem(key: string): Promise<string | null> {
    return runExclusively(this.mutex, async () => {
      const markers = await this.deviceDatabase.getMany([getMarkerKey(key)]);
      if (!markers[getMarkerKey(key)]) {
        await removeValue(key);
        return null;
      }
      return readValue(key);
    });
  }

  setItem(key: string, value: string): Promise<void> {
    return runExclusively(this.mutex, async () => {
      await writeValue(key, value);
      await this.deviceDatabase.setMany({ [getMarkerKey(key)]: 'true' });
    });
  }

  removeItem(key: string): Promise<void> {
    return runExclusively(this.mutex, () => removeValue(key));
  }
}
