import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';

import { execa } from 'execa';

import { checkAppBundles, checkFunctionsBundle } from './release/checkBundles';
import { checkNativeConfig } from './release/checkNativeConfig';

const EXPO_ENV = { EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

const settingNames = Object.keys(parseEnv(await readFile('.env.example', 'utf8')));

function createEnv(settingValue: string): Record<string, string> {
  return { ...EXPO_ENV, ...Object.fromEntries(settingNames.map((name) => [name, settingValue])) };
}

async function checkMissingSettings(): Promise<void> {
  const { failed, all } = await execa(
    'expo',
    ['export', '--platform', 'android', '--output-dir', '.cache/release/without-settings'],
    { env: createEnv(''), preferLocal: true, reject: false, all: true },
  );
  assert(failed, 'The export succeeded without the settings of .env.example');
  const unnamedSettings = settingNames.filter((name) => !all.includes(name));
  assert.deepEqual(unnamedSettings, [], `The error does not name every missing setting:\n${all}`);
  console.log('A build without its settings fails and names them.');
}

const exampleEnv = createEnv('example');
await checkNativeConfig(exampleEnv);
await checkFunctionsBundle();
await checkAppBundles(exampleEnv);
await checkMissingSettings();
