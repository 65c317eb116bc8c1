import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { extractPdfText } from '../../test/pdf-text';
import { createLogger } from '../logger';
import { findChromium } from './find-chromium';
import { createPdfRenderer } from './pdf-renderer';

const directory = await mkdtemp(path.join(tmpdir(), 'suindara-chromium-'));
const chromiumPath = path.join(directory, 'chromium');
const pidPath = path.join(directory, 'pid');
const renderer = createPdfRenderer({ chromiumPath, logger: createLogger('silent') });

afterAll(async () => {
  await renderer.close();
  await rm(directory, { recursive: true });
});

it('recovers from a failed launch and from a killed Chromium, and runs no script', async () => {
  await expect(renderer.renderPdf('<p>first</p>')).rejects.toThrow(chromiumPath);

  const executable = findChromium(process.env.CHROMIUM_PATH);
  await writeFile(chromiumPath, `#!/bin/sh\necho $$ > "${pidPath}"\nexec "${executable}" "$@"\n`, {
    mode: 0o755,
  });
  const scriptedPage = '<p>second</p><script>document.write("scripted")</script>';
  expect(await extractPdfText(await renderer.renderPdf(scriptedPage))).toBe('second');

  process.kill(Number(await readFile(pidPath, 'utf8')), 'SIGKILL');
  const pdfs = await Promise.all(['third', 'fourth'].map((text) => renderer.renderPdf(text)));
  expect(await Promise.all(pdfs.map(extractPdfText))).toEqual(['third', 'fourth']);
});

it('launches no Chromium after close', async () => {
  const closedRenderer = createPdfRenderer({ logger: createLogger('silent') });
  await closedRenderer.close();

  await expect(closedRenderer.renderPdf('<p>late</p>')).rejects.toThrow('closed');
});
