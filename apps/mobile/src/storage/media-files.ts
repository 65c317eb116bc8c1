import type { FileStore } from '../platform/storage';
import { type DatabaseOwner, getDatabaseNamespace } from './namespaces';
import { accessStorage } from './storage-error';

/** Above this size, the oldest files that the server also has are removed. */
export const MEDIA_CACHE_BYTES = 200 * 1024 * 1024;
/** An eviction leaves room, so that the next photo does not cause another. */
const BYTES_AFTER_EVICTION = MEDIA_CACHE_BYTES * 0.8;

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

  /** Keeps the files outside `keptMediaKeys` within MEDIA_CACHE_BYTES by removing the oldest. */
  async evictFiles(keptMediaKeys: readonly string[]): Promise<void> {
    const keptPaths = new Set(keptMediaKeys.map((mediaKey) => this.getPath(mediaKey)));
    const storedFiles = await accessStorage('read', this.directory, () =>
      this.fileStore.listFiles(this.directory),
    );
    const files = storedFiles.filter((file) => !keptPaths.has(file.path));
    let byteCount = files.reduce((total, file) => total + file.byteCount, 0);
    if (byteCount > MEDIA_CACHE_BYTES) {
      const evictedPaths: string[] = [];
      for (const file of files.sort((left, right) => left.modifiedAtMs - right.modifiedAtMs)) {
        if (byteCount <= BYTES_AFTER_EVICTION) break;
        evictedPaths.push(file.path);
        byteCount -= file.byteCount;
      }
      await accessStorage('write', this.directory, () => this.fileStore.removeFiles(evictedPaths));
    }
    this.estimatedByteCount = byteCount;
  }

  private getPath(mediaKey: string): string {
    return `${this.directory}/${mediaKey}`;
  }
}
