/**
 * Fails when a release bundle contains anything from this workspace. Run it after `npm run build`
 * and `npm run export:native -w apps/mobile`.
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listDemoLogins } from './demo/demo-logins';

const BUNDLE_DIRECTORIES = [
  'apps/server/dist',
  'apps/mobile/dist/web/_expo/static/js/web',
  'apps/mobile/dist/native/_expo/static/js/android',
  'apps/mobile/dist/native/_expo/static/js/ios',
];

/** ASCII strings of this workspace, which survive minification and Hermes compilation. */
const DEV_MARKERS = [
  '/dev/sign-in',
  '/dev/subscription',
  '/dev/inbox',
  ...listDemoLogins().map(({ name }) => name),
];

function listDevContent(filePath: string): string[] {
  const content = readFileSync(filePath, 'latin1');
  if (!filePath.endsWith('.map')) return DEV_MARKERS.filter((marker) => content.includes(marker));
  const { sources } = JSON.parse(content) as { sources: string[] };
  return sources.filter((source) => /^[./]*dev\//.test(source));
}

for (const directory of BUNDLE_DIRECTORIES) {
  const absoluteDirectory = path.join(__dirname, '..', directory);
  const fileNames = readdirSync(absoluteDirectory);
  const findings = fileNames.flatMap((name) => listDevContent(path.join(absoluteDirectory, name)));
  if (fileNames.length === 0) throw new Error(`${directory} has no bundle`);
  if (findings.length > 0) throw new Error(`${directory} contains ${findings.join(', ')}`);
  console.log(`${directory}: nothing from dev/`);
}
