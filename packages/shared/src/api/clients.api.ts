import type { ImportField, ImportPreview } from '../schemas/client-import';
import { createUploadConfig, type SendRequest } from './http';

export interface ClientsApi {
  /** `mapping` lists the field of each column; without it the server detects them. */
  previewImport(
    fileName: string,
    bytes: Uint8Array,
    mapping?: (ImportField | null)[],
  ): Promise<ImportPreview>;
}

export function createClientsApi(sendRequest: SendRequest): ClientsApi {
  return {
    previewImport: (fileName, bytes, mapping) =>
      sendRequest({
        url: '/clients/import-preview',
        params: { fileName, mapping: mapping?.join(',') },
        ...createUploadConfig(bytes, 'application/octet-stream'),
      }),
  };
}
