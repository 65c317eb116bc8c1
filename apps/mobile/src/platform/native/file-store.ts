import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, StoredFile } from '../storage';
import { writeTemporaryFile } from './temporary-files';

const ROOT_DIRECTORY = 'files';

function resolveFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY, path);
}

function findFile(path: string): File | null {
  const file = resolveFile(path);
  return file.exists ? file : null;
}

function listFilesRecursively(directoryPath: string): StoredFile[] {
  const directory = new Directory(Paths.document, ROOT_DIRECTORY, directoryPath);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = Paths.join(directoryPath, entry.name);
    return entry instanceof Directory
      ? listFilesRecursively(path)
      : { path, byteCount: entry.size, modifiedAtMs: entry.lastModified ?? 0 };
  });
}

/** Turns an exception of expo-file-system's synchronous API into a rejection. */
function runAsync<Result>(task: () => Result): Promise<Result> {
  return Promise.resolve().then(task);
}

export const fileStore: FileStore = {
  async writeFile(path, bytes) {
    const file = resolveFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await writeTemporaryFile(bytes).move(file, { overwrite: true });
  },
  readFile: async (path) => (await findFile(path)?.bytes()) ?? null,
  getFileUri: (path) => runAsync(() => findFile(path)?.uri ?? null),
  listFiles: (directory) => runAsync(() => listFilesRecursively(directory)),
  removeFiles: (paths) => runAsync(() => paths.forEach((path) => findFile(path)?.delete())),
};
