import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { readReleaseSettings } from './releaseSettings';

const VARIABLE_NAMES = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')));

function setVariables(overrides: Record<string, string | undefined> = {}) {
  const variables = Object.fromEntries(VARIABLE_NAMES.map((name) => [name, `value of ${name}`]));
  jest.replaceProperty(process, 'env', { ...process.env, ...variables, ...overrides });
}

afterEach(() => jest.restoreAllMocks());

test('needs only the variables that .env.example lists', () => {
  setVariables();

  const settings = readReleaseSettings();

  expect(settings.firebaseOptions.projectId).toBe('value of EXPO_PUBLIC_FIREBASE_PROJECT_ID');
});

test.each(VARIABLE_NAMES)('names %s when it is missing', (name) => {
  setVariables({ [name]: undefined });

  expect(readReleaseSettings).toThrow(name);
});

test('treats a blank value as missing', () => {
  setVariables({ EXPO_PUBLIC_FIREBASE_API_KEY: ' ' });

  expect(readReleaseSettings).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY');
});
