import { basename, join } from 'node:path';

import { build } from 'esbuild';

import manifest from '../../package.json' with { type: 'json' };

/** The output directory is one level below the package, like the real bundle's, so that the migrations are found. */
export const getBundlePath = (entryPoint: string) =>
  join(import.meta.dirname, '../../test-results', `${basename(entryPoint, '.ts')}.js`);

/** Compiles a child process's entry point once, so that each process starts quickly and loads no compiler. */
export const bundleEntryPoint = (entryPoint: string) =>
  build({
    entryPoints: [entryPoint],
    outfile: getBundlePath(entryPoint),
    bundle: true,
    format: 'esm',
    platform: 'node',
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@kkachi/')),
  });
