import type { FileStore } from '../platform/storage';
import { type DatabaseOwner, getDatabaseNamespace } from './namespaces';
import { accessStorage } from './storage-error';

/** Above this size, the oldest files that the server also has are removed. */
export const MEDIA_CACHE_BYTES = 200 * 1024 * 1024;

/** The photos, signatures and logos of one user in one company, by media key. */
export class MediaFiles {
  private readonly fileStore: FileStore;
  private readonly directory: string;
  /** An upper bound of the evictable bytes; infinite until the directory has been listed. */
  private estimatedByteCount = Infinity;

  constructor(fileStore: FileStore, owner: DatabaseOwner) {
    this.fileStore = fileStore;
    this.directory = getDatabaseNamespace(owner);
  }

  writeFile(mediaKey: string, bytes: Uint8Array): Promise<void> {
    this.estimatedByteCount += bytes.length;
    return accessStorage('write', mediaKey, () =>
      this.fileStore.writeFile(this.getPath(mediaKey), bytes),
    );
  }

  readFile(mediaKey: string): Promise<Uint8Array | null> {
    return accessStorage('read', mediaKey, () => this.fileStore.readFile(this.getPath(mediaKey)));
  }

  getFileUri(mediaKey: string): Promise<string | null> {
    return accessStorage('read', mediaKey, () => this.fileStore.getFileUri(this.getPath(mediaKey)));
  }

  mayExceedCacheSize(): boolean {
    return this.estimatedByteCount > MEDIA_CACHE_BYTES;
  }

  /** Removes the oldest files outside `keptMediaKeys` until the others fit MEDIA_CACHE_BYTES. */
  async evictFiles(keptMediaKeys: readonly string[]): Promise<void> {
    const keptPaths = new Set(keptMediaKeys.map((mediaKey) => this.getPath(mediaKey)));
    const files = await accessStorage('read', this.directory, () =>
      this.fileStore.listFiles(this.directory),
    );
    const evictedPaths: string[] = [];
    let byteCount = 0;
    for (const file of files.sort((left, right) => right.modifiedAtMs - left.modifiedAtMs)) {
      if (keptPaths.has(file.path)) continue;
      if (byteCount + file.byteCount > MEDIA_CACHE_BYTES) evictedPaths.push(file.path);
      else byteCount += file.byteCount;
    }
    if (evictedPaths.length > 0) {
      await accessStorage('write', this.directory, () => this.fileStore.removeFiles(evictedPaths));
    }
    this.estimatedByteCount = byteCount;
  }

  private getPath(mediaKey: string): string {
    return `${this.directory}/${mediaKey}`;
  }
}
