// Bundles the entry points into the directory given as the argument, dist by default.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

const packageDirectory = path.join(import.meta.dirname, '..');
const outputDirectory = path.resolve(packageDirectory, process.argv[2] ?? 'dist');
const { dependencies } = JSON.parse(await readFile(path.join(packageDirectory, 'package.json')));

await build({
  absWorkingDir: packageDirectory,
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/operator.ts'],
  outdir: outputDirectory,
  bundle: true,
  // The shared workspace is TypeScript source, so it is bundled; packages load from node_modules.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@suindara/')),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  logLevel: 'info',
});
