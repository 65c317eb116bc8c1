import type { DocumentType } from '@suindara/shared/schemas/document';

export type DocumentsRouteParams = {
  Documents: { orderId: string; type?: DocumentType };
};
