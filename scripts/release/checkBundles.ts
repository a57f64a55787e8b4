import assert from 'node:assert/strict';
import { glob, mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

const OUTPUT_DIRECTORY = '.cache/release/export';
/** Metro caches inlined settings, so a real release must never share this check's cache. */
const METRO_CACHE_DIRECTORY = path.resolve('.cache/release/tmp');
const ANDROID_BYTECODE_TARGET_MB = 6.5;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

function isDevelopmentFile(filePath: string): boolean {
  const [directory = ''] = filePath.split(path.sep);
  return DEVELOPMENT_DIRECTORIES.includes(directory) || /\.test\.tsx?$/.test(filePath);
}

/** `sourceRoot` is the directory that the paths in the source map start from. */
async function checkSources(mapPath: string, sourceRoot: string, entryPath: string): Promise<void> {
  const { sources } = JSON.parse(await readFile(mapPath, 'utf8')) as { sources: string[] };
  const filePaths = sources.map((source) => path.join(sourceRoot, source));
  // Without this, a change in the format of the paths would make the next assertion always pass.
  assert(filePaths.includes(path.normalize(entryPath)), `${mapPath} does not list ${entryPath}`);
  assert.deepEqual(filePaths.filter(isDevelopmentFile), [], `${mapPath} lists development files`);
}

async function findBundle(platform: string): Promise<string> {
  const pattern = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.{hbc,js}`;
  const [bundlePath] = await Array.fromAsync(glob(pattern));
  assert(bundlePath, `No file matches ${pattern}`);
  return bundlePath;
}

export async function checkAppBundles(env: Record<string, string>): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(METRO_CACHE_DIRECTORY, { recursive: true });
  // React Native ships its bytecode compiler for Linux only as an x64 binary.
  const hasBytecodeCompiler = process.platform !== 'linux' || process.arch === 'x64';
  await execa(
    'expo',
    [
      ...['export', '--platform', 'android', '--platform', 'ios', '--source-maps'],
      ...['--output-dir', OUTPUT_DIRECTORY],
      ...(hasBytecodeCompiler ? [] : ['--no-bytecode']),
    ],
    { env: { ...env, TMPDIR: METRO_CACHE_DIRECTORY }, preferLocal: true },
  );

  for (const platform of ['android', 'ios']) {
    await checkSources(`${await findBundle(platform)}.map`, '.', 'src/startApp.tsx');
    console.log(`The ${platform} bundle holds no development code.`);
  }
  if (hasBytecodeCompiler) {
    const sizeMb = (await stat(await findBundle('android'))).size / 1e6;
    const comparison = sizeMb <= ANDROID_BYTECODE_TARGET_MB ? 'within' : 'above';
    console.log(
      `Android bytecode: ${sizeMb.toFixed(2)} MB, ${comparison} the target of ${ANDROID_BYTECODE_TARGET_MB} MB.`,
    );
  }
}

export async function checkFunctionsBundle(): Promise<void> {
  await execa('npm', ['run', 'build', '--workspace', 'functions']);
  await checkSources('functions/lib/index.js.map', 'functions/lib', 'functions/src/index.ts');
  console.log('The functions bundle holds no development code.');
}
