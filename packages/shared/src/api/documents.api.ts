import type { ServiceLocation } from '../schemas/client';
import type { DocumentReference } from '../schemas/document';
import { downloadBytes, type SendRequest } from './http';

export interface DocumentsApi {
  downloadDocument(reference: DocumentReference): Promise<Uint8Array>;
  emailDocument(reference: DocumentReference, email: string): Promise<void>;
  downloadActivityReport(location: ServiceLocation): Promise<Uint8Array>;
}

export function createDocumentsApi(sendRequest: SendRequest): DocumentsApi {
  return {
    downloadDocument: ({ orderId, type, revision }) =>
      downloadBytes(sendRequest, {
        url: `/orders/${orderId}/documents/${type}`,
        params: { revision },
      }),
    emailDocument: ({ orderId, type, revision }, email) =>
      sendRequest({
        method: 'POST',
        url: `/orders/${orderId}/documents/${type}/email`,
        data: { email, revision },
      }),
    downloadActivityReport: ({ clientId, clientSiteId }) =>
      downloadBytes(sendRequest, {
        url: `/clients/${clientId}/activity-report`,
        params: { clientSiteId },
      }),
  };
}
