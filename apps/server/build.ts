import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

const outdir = join(import.meta.dirname, 'dist');
await rm(outdir, { recursive: true, force: true });

const { metafile } = await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/ops.ts', 'src/ocr/recogniser.ts'],
  entryNames: '[name]',
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // The workspace's packages are TypeScript, so they are compiled in.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@kkachi/')),
  sourcemap: true,
  metafile: true,
  logLevel: 'warning',
});

// Anything else is from dev/, test/ or another of the workspace's tools.
const SHIPPED = /^(\.\.\/\.\.\/packages\/[\w-]+\/)?src\/|(^|\/)node_modules\//;
const strays = Object.keys(metafile.inputs).filter((file) => !SHIPPED.test(file));
if (strays.length > 0) {
  await rm(outdir, { recursive: true });
  console.error(['The server imports modules that must not ship:', ...strays].join('\n  '));
  process.exitCode = 1;
}
