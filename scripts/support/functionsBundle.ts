import type { BuildOptions } from 'esbuild';

import functionsPackage from '@/functions/package.json';

import { fromRoot } from './paths';

/** Bundles an entry with everything but the packages that functions/package.json has the runtime install. */
export function functionsBundle(entry: string, folder: string): BuildOptions {
  return {
    entryPoints: [fromRoot(entry)],
    outfile: fromRoot(folder, functionsPackage.main),
    tsconfig: fromRoot('tsconfig.json'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(functionsPackage.dependencies),
    logLevel: 'error',
  };
}
