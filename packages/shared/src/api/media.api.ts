import { MEDIA_FORMATS, parseMediaKey } from '../schemas/media';
import { createUploadConfig, downloadBytes, type SendRequest } from './http';

export interface MediaApi {
  uploadMedia(mediaKey: string, bytes: Uint8Array): Promise<{ remoteKey: string }>;
  downloadMedia(mediaKey: string): Promise<Uint8Array>;
}

export function createMediaApi(sendRequest: SendRequest): MediaApi {
  return {
    uploadMedia(mediaKey, bytes) {
      const { kind, mediaId } = parseMediaKey(mediaKey);
      return sendRequest({
        url: `/${kind}/${mediaId}`,
        ...createUploadConfig(bytes, MEDIA_FORMATS[kind].mimeType),
      });
    },
    downloadMedia(mediaKey) {
      const { kind, mediaId } = parseMediaKey(mediaKey);
      return downloadBytes(sendRequest, { url: `/${kind}/${mediaId}` });
    },
  };
}
