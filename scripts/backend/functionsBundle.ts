import type { BuildOptions } from 'esbuild';
import path from 'node:path';

import functionsPackage from '../../functions/package.json' with { type: 'json' };

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

/** Inlines `domain/` and its libraries, since a deployment uploads only `functions/`. */
export function getBundleOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: `node${functionsPackage.engines.node}`,
    external: Object.keys(functionsPackage.dependencies),
    sourcemap: true,
  };
}
