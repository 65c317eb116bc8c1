import { randomUUID } from 'node:crypto';
import { link, mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MEDIA_FORMATS } from '@suindara/shared/schemas/media';

import { AppError } from '../errors/app-error';

/**
 * Immutable files by company. A `mediaKey` must come from `buildMediaKey` with a validated id.
 * Every method rejects with `media_unavailable` when the storage fails.
 */
export interface MediaStore {
  /**
   * Resolves once the whole file is durable. Saving the same bytes again succeeds; other bytes
   * for an existing key reject with `media_conflict`.
   */
  saveMedia(companyId: string, mediaKey: string, bytes: Uint8Array): Promise<void>;
  readMedia(companyId: string, mediaKey: string): Promise<Buffer | null>;
  listMediaKeys(companyId: string): Promise<string[]>;
  deleteCompanyMedia(companyId: string): Promise<void>;
  /** Deletes the temporary files that a process left behind when it was killed during a save. */
  deleteTemporaryFiles(modifiedBefore: Date): Promise<void>;
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

function mapStorageErrors<Arguments extends unknown[], Result>(
  method: (...methodArguments: Arguments) => Promise<Result>,
): (...methodArguments: Arguments) => Promise<Result> {
  return (...methodArguments) =>
    method(...methodArguments).catch((cause: unknown) => {
      if (cause instanceof AppError) throw cause;
      throw new AppError('media_unavailable', 'MEDIA_DIRECTORY is not accessible', { cause });
    });
}

/** Unlike rename, link fails when the target exists, so concurrent uploads cannot overwrite it. */
async function publishFile(sourcePath: string, filePath: string, bytes: Uint8Array): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await link(sourcePath, filePath).catch(async (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EEXIST') throw error;
    if ((await readFile(filePath)).equals(bytes)) return;
    throw new AppError('media_conflict', `${path.basename(filePath)} already has other content`);
  });
  const directory = await open(path.dirname(filePath));
  await directory.sync().finally(() => directory.close());
}

/** Stores each file at `<rootDirectory>/<companyId>/<mediaKey>`. */
export function createFileMediaStore(rootDirectory: string): MediaStore {
  const temporaryDirectory = path.join(rootDirectory, 'tmp');

  return {
    saveMedia: mapStorageErrors(async (companyId, mediaKey, bytes) => {
      await mkdir(temporaryDirectory, { recursive: true });
      const temporaryPath = path.join(temporaryDirectory, randomUUID());
      try {
        await writeFile(temporaryPath, bytes, { flush: true, mode: 0o640 });
        await publishFile(temporaryPath, path.join(rootDirectory, companyId, mediaKey), bytes);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    }),

    readMedia: mapStorageErrors((companyId, mediaKey) =>
      readFile(path.join(rootDirectory, companyId, mediaKey)).catch(ignoreMissingFile),
    ),

    listMediaKeys: mapStorageErrors(async (companyId) => {
      const keysByKind = Object.keys(MEDIA_FORMATS).map(async (kind) => {
        const directory = path.join(rootDirectory, companyId, kind);
        const fileNames = await readdir(directory).catch(ignoreMissingFile);
        return (fileNames ?? []).map((fileName) => `${kind}/${fileName}`);
      });
      return (await Promise.all(keysByKind)).flat();
    }),

    deleteCompanyMedia: mapStorageErrors((companyId) =>
      rm(path.join(rootDirectory, companyId), { recursive: true, force: true }),
    ),

    deleteTemporaryFiles: mapStorageErrors(async (modifiedBefore) => {
      for (const fileName of (await readdir(temporaryDirectory).catch(ignoreMissingFile)) ?? []) {
        const filePath = path.join(temporaryDirectory, fileName);
        const stats = await stat(filePath).catch(ignoreMissingFile);
        if (stats && stats.mtime < modifiedBefore) await rm(filePath, { force: true });
      }
    }),
  };
}
