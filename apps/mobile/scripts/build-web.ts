/**
 * Exports the Expo project in the working directory to dist/web as an installable web app that
 * starts offline. `--server-path` names a further path that the server answers.
 */
import { execFileSync } from 'node:child_process';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { generateSW } from 'workbox-build';

import { createServerPathPattern } from './server-paths';

const OUTPUT_DIRECTORY = 'dist/web';
const PUBLIC_DIRECTORY = path.join(__dirname, '../public');
const MAX_PRECACHED_FILE_BYTES = 20 * 1024 * 1024;

// The last two values give the page the safe-area insets and keep forms above the keyboard.
const VIEWPORT =
  'width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content';

const HEAD_TAGS = `<meta name="viewport" content="${VIEWPORT}" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <script type="module" src="/register-service-worker.js"></script>`;

function exportBundle(): void {
  // Metro's default on two cores is a single worker.
  const options = ['--output-dir', OUTPUT_DIRECTORY, '--max-workers', `${availableParallelism()}`];
  execFileSync('expo', ['export', '--platform', 'web', ...options], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: '/',
      BUILD_TARGET: 'web',
    },
  });
}

/** The tags stay out of Expo's template, because its development server has no service worker. */
async function insertHeadTags(): Promise<void> {
  const indexPath = path.join(OUTPUT_DIRECTORY, 'index.html');
  const exportedHtml = await readFile(indexPath, 'utf8');
  const html = exportedHtml.replace(/<meta name="viewport"[^>]*>/, HEAD_TAGS);
  if (html === exportedHtml) throw new Error(`${indexPath} has no viewport tag to replace`);
  await writeFile(indexPath, html);
}

async function generateServiceWorker(additionalServerPaths?: string[]): Promise<void> {
  const { count, size, warnings } = await generateSW({
    swDest: path.join(OUTPUT_DIRECTORY, 'service-worker.js'),
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    // A name with a content hash needs no revision, so the HTTP cache can supply the file.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [createServerPathPattern(additionalServerPaths)],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  // A warning means that a file is not precached, and the app would not start offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`Service worker: ${count} files precached, ${(size / 1e6).toFixed(1)} MB`);
}

async function buildWebApp(): Promise<void> {
  const { values } = parseArgs({ options: { 'server-path': { type: 'string', multiple: true } } });
  exportBundle();
  // Expo copies only a public directory that lies inside the exported project.
  await cp(PUBLIC_DIRECTORY, OUTPUT_DIRECTORY, { recursive: true });
  await insertHeadTags();
  await generateServiceWorker(values['server-path']);
}

void buildWebApp();
