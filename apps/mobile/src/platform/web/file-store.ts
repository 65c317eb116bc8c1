import type { FileStore } from '../storage';
import { commitWrites, createPrefixRange, openDatabase } from './database';

async function readBlob(path: string): Promise<Blob | undefined> {
  const database = await openDatabase();
  return (await database.get('files', path))?.blob;
}

export function createFileStore(): FileStore {
  const objectUrlsByPath = new Map<string, string>();

  function revokeObjectUrl(path: string): void {
    const objectUrl = objectUrlsByPath.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlsByPath.delete(path);
  }

  return {
    async writeFile(path, bytes) {
      const blob = new Blob([new Uint8Array(bytes)]);
      await commitWrites('files', (store) => [store.put({ path, blob, modifiedAtMs: Date.now() })]);
      revokeObjectUrl(path);
    },
    async readFile(path) {
      const blob = await readBlob(path);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async getFileUri(path) {
      const blob = await readBlob(path);
      if (!blob) return null;
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },
    async listFiles(directory) {
      const database = await openDatabase();
      const prefix = directory.replace(/[^/]$/, '$&/');
      const files = await database.getAll('files', createPrefixRange(prefix));
      return files.map(({ blob, ...file }) => ({ ...file, byteCount: blob.size }));
    },
    async removeFiles(paths) {
      await commitWrites('files', (store) => paths.map((path) => store.delete(path)));
      paths.forEach(revokeObjectUrl);
    },
  };
}
