import type { DocumentType } from '@suindara/shared/schemas/document';

export type DocumentsRouteParams = {
  /** Defaults to the certificate at the current revision. */
  Documents: { orderId: string; type?: DocumentType; revision?: string };
  /** `group` starts expanded. */
  OrderCorrection: { orderId: string; group?: 'targetPests' | 'clientInstructions' };
};
