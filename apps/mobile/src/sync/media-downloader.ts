import { ApiError } from '@suindara/shared/api/api-error';
import type { MediaApi } from '@suindara/shared/api/media.api';

import type { MediaFiles } from '../storage/media-files';

export class MediaDownloader {
  private readonly api: MediaApi;
  private readonly files: MediaFiles;
  private readonly downloadsByMediaKey = new Map<string, Promise<string | null>>();
  private isStopped = false;

  constructor(api: MediaApi, files: MediaFiles) {
    this.api = api;
    this.files = files;
  }

  /** The file's URI, after downloading it if need be; null when the server answers with an error. */
  async fetchFileUri(mediaKey: string): Promise<string | null> {
    const uri = await this.files.getFileUri(mediaKey);
    if (uri) return uri;
    let download = this.downloadsByMediaKey.get(mediaKey);
    if (!download) {
      download = this.downloadFile(mediaKey).finally(() =>
        this.downloadsByMediaKey.delete(mediaKey),
      );
      this.downloadsByMediaKey.set(mediaKey, download);
    }
    return download;
  }

  /** A download that ends later is not stored, because the user's files may have been erased. */
  stop(): void {
    this.isStopped = true;
  }

  private async downloadFile(mediaKey: string): Promise<string | null> {
    try {
      const bytes = await this.api.downloadMedia(mediaKey);
      if (!this.isStopped) await this.files.writeFile(mediaKey, bytes);
    } catch (error) {
      if (error instanceof ApiError && error.code !== 'unreachable') return null;
      throw error;
    }
    return this.files.getFileUri(mediaKey);
  }
}
