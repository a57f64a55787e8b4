import * as SecureStore from 'expo-secure-store';

import { MemoryStorage } from '@test/fakes/memoryStorage';

import { SecureSessionStorage } from './secureSessionStorage';

const mockKeychain = new Map<string, string>();

// The key pattern is the module's own; the size limit is that of older iOS versions.
jest.mock('expo-secure-store', () => {
  function checkKey(key: string) {
    if (!/^[\w.-]+$/.test(key)) {
      throw new Error(`Invalid key "${key}"`);
    }
  }
  return {
    async getItemAsync(key: string) {
      checkKey(key);
      return mockKeychain.get(key) ?? null;
    },
    setItemAsync: jest.fn(async (key: string, value: string) => {
      checkKey(key);
      if (Buffer.byteLength(value) > 2048) {
        throw new Error(`The value of key "${key}" exceeds 2048 bytes`);
      }
      mockKeychain.set(key, Buffer.from(value).toString());
    }),
    async deleteItemAsync(key: string) {
      checkKey(key);
      mockKeychain.delete(key);
    },
  };
});

const KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = `a${'🚲'.repeat(2000)}`;

/** Simulates an installation: the keychain is shared and the device database is new. */
function createStorage() {
  return new SecureSessionStorage(new MemoryStorage().openDatabase('device'));
}

beforeEach(() => mockKeychain.clear());

test('stores a value under a key with characters that SecureStore refuses', async () => {
  const storage = createStorage();

  await storage.setItem(KEY, 'session');

  expect(await storage.getItem(KEY)).toBe('session');
});

test('keeps keys apart that differ only in encoded characters', async () => {
  const storage = createStorage();

  await storage.setItem('a:b', 'first');
  await storage.setItem('a_3a_b', 'second');

  expect(await storage.getItem('a:b')).toBe('first');
});

test('stores a value above 2 KB without splitting a surrogate pair', async () => {
  const storage = createStorage();

  await storage.setItem(KEY, LONG_VALUE);

  expect(await storage.getItem(KEY)).toBe(LONG_VALUE);
});

test('keeps the previous value when a write fails', async () => {
  const storage = createStorage();
  await storage.setItem(KEY, LONG_VALUE);
  jest
    .mocked(SecureStore.setItemAsync)
    .mockImplementationOnce(async (key, value) => void mockKeychain.set(key, value))
    .mockRejectedValueOnce(new Error('Keychain unavailable'));

  await expect(storage.setItem(KEY, 'b'.repeat(2000))).rejects.toThrow('Keychain unavailable');

  expect(await storage.getItem(KEY)).toBe(LONG_VALUE);
});

test('applies overlapping writes in order', async () => {
  const storage = createStorage();

  await Promise.all([storage.setItem(KEY, LONG_VALUE), storage.setItem(KEY, 'second')]);

  expect(await storage.getItem(KEY)).toBe('second');
});

test('leaves no chunk behind after a replacement and a removal', async () => {
  const storage = createStorage();
  await storage.setItem(KEY, LONG_VALUE);
  await storage.setItem(KEY, 'short');

  await storage.removeItem(KEY);

  expect(mockKeychain.size).toBe(0);
});

test('removes the session of an earlier installation', async () => {
  await createStorage().setItem(KEY, LONG_VALUE);

  const value = await createStorage().getItem(KEY);

  expect(value).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
