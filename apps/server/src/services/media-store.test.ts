import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { createFileMediaStore } from './media-store';

const MEDIA_KEY = `photos/${randomUUID()}.jpg`;

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'suindara-media-'));
const store = createFileMediaStore(rootDirectory);
afterAll(() => rm(rootDirectory, { recursive: true }));

test('keeps the files of each company apart', async () => {
  const [companyId, otherCompanyId] = [randomUUID(), randomUUID()];
  await store.saveMedia(companyId, MEDIA_KEY, Buffer.from('first'));
  await store.saveMedia(otherCompanyId, MEDIA_KEY, Buffer.from('second'));
  await store.deleteCompanyMedia(otherCompanyId);

  expect(await store.readMedia(companyId, MEDIA_KEY)).toEqual(Buffer.from('first'));
  expect(await store.listMediaKeys(companyId)).toEqual([MEDIA_KEY]);
  expect(await store.readMedia(otherCompanyId, MEDIA_KEY)).toBeNull();
  expect(await store.listMediaKeys(otherCompanyId)).toEqual([]);
});

test('stores one of several contents saved in parallel and accepts only that one again', async () => {
  const companyId = randomUUID();
  const contents = [1, 2, 3, 1, 2, 3].map((byte) => Buffer.alloc(100_000, byte));

  const results = await Promise.allSettled(
    contents.map((bytes) => store.saveMedia(companyId, MEDIA_KEY, bytes)),
  );

  const storedBytes = await store.readMedia(companyId, MEDIA_KEY);
  expect(results.map(({ reason }) => reason?.code)).toEqual(
    contents.map((bytes) => (bytes.equals(storedBytes) ? undefined : 'media_conflict')),
  );
});

test('deletes only the temporary files older than modifiedBefore', async () => {
  const temporaryDirectory = path.join(rootDirectory, 'tmp');
  await store.saveMedia(randomUUID(), MEDIA_KEY, Buffer.from('complete'));
  for (const [fileName, year] of [
    ['abandoned', 2020],
    ['in-progress', 2022],
  ]) {
    const filePath = path.join(temporaryDirectory, fileName);
    await writeFile(filePath, 'partial');
    await utimes(filePath, new Date(year, 0), new Date(year, 0));
  }

  await store.deleteTemporaryFiles(new Date(2021, 0));

  expect(await readdir(temporaryDirectory)).toEqual(['in-progress']);
});
