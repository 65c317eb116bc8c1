import type { FileStore } from '../platform/storage';
import { type DatabaseOwner, getDatabaseNamespace } from './namespaces';
import { accessStorage } from './storage-error';

/** An eviction leaves room, so that the next photo does not cause another. */
const FILL_RATIO_AFTER_EVICTION = 0.8;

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

  mayExceedSize(cacheBytes: number): boolean {
    return this.estimatedByteCount > cacheBytes;
  }

  /** Keeps the files outside `keptMediaKeys` within `cacheBytes` by removing the oldest. */
  async evictFiles(cacheBytes: number, keptMediaKeys: readonly string[]): Promise<void> {
    const keptPaths = new Set(keptMediaKeys.map((mediaKey) => this.getPath(mediaKey)));
    const storedFiles = await accessStorage('read', this.directory, () =>
      this.fileStore.listFiles(this.directory),
    );
    const files = storedFiles.filter((file) => !keptPaths.has(file.path));
    let byteCount = files.reduce((total, file) => total + file.byteCount, 0);
    if (byteCount > cacheBytes) {
      const evictedPaths: string[] = [];
      for (const file of files.sort((left, right) => left.modifiedAtMs - right.modifiedAtMs)) {
        if (byteCount <= cacheBytes * FILL_RATIO_AFTER_EVICTION) break;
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
