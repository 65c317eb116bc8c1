import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY = 'temporary';

/** The file lasts until the next launch, because a share target may read it at any later time. */
export function writeTemporaryFile(bytes: Uint8Array, fileName = randomUUID()): File {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  // Android issues a single write(2), which stores a prefix without an error on a full disk.
  if (file.size !== bytes.length) {
    throw new Error(`ENOSPC: wrote ${file.size} of ${bytes.length} bytes to ${file.uri}`);
  }
  return file;
}

/** Reads and deletes a file that an Expo module left in the cache directory. */
export async function consumeCacheFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

export function removeTemporaryFiles(): void {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY);
  if (directory.exists) directory.delete();
}
