import { useMemo } from 'react';

import type { DocumentImages } from '@suindara/shared/documents/document-images';
import { createOrderDocument } from '@suindara/shared/documents/order-document';
import type { PrintableDocument } from '@suindara/shared/documents/printable-document';
import { applyCorrections } from '@suindara/shared/rules/corrections';
import {
  type DocumentRequirement,
  listMissingRequirements,
} from '@suindara/shared/rules/document-requirements';
import { resolveIssuerSnapshot } from '@suindara/shared/rules/issuer-snapshot';
import { isCompletedOrder } from '@suindara/shared/rules/order-status';
import type { DocumentType } from '@suindara/shared/schemas/document';
import type { CompletedOrder, ServiceOrder } from '@suindara/shared/schemas/service-order';

import { useCompany } from '../../hooks/useCompany';
import { usePublicUrl } from '../../hooks/usePublicUrl';
import { usePreviewImages } from './usePreviewImages';

export interface DocumentSelection {
  /** Without its corrections applied. */
  storedOrder: ServiceOrder;
  type: DocumentType;
  revision: number;
}

export interface OrderDocument extends DocumentSelection {
  storedOrder: CompletedOrder;
  /** As it reads at `revision`. */
  order: CompletedOrder;
  document: PrintableDocument;
  /** For the preview; null while they load. */
  images: DocumentImages | null;
}

/** `orderDocument` is null while a requirement is missing. */
export function useOrderDocument({ storedOrder: row, type, revision }: DocumentSelection): {
  missingRequirements: DocumentRequirement[];
  orderDocument: OrderDocument | null;
} {
  const company = useCompany();
  const publicUrl = usePublicUrl();
  const { missingRequirements, source } = useMemo(() => {
    if (!isCompletedOrder(row)) {
      return { missingRequirements: listMissingRequirements(type, row, company) };
    }
    // The server completes an incomplete snapshot at the next sync; an offline admin cannot wait.
    const issuerSnapshot = resolveIssuerSnapshot(row.issuerSnapshot, company);
    const storedOrder = { ...row, issuerSnapshot };
    const order = applyCorrections(storedOrder, revision);
    const requirements = listMissingRequirements(type, order, order.issuerSnapshot);
    if (requirements.length > 0) return { missingRequirements: requirements };
    const document = createOrderDocument({ type, storedOrder, revision, publicUrl });
    return { missingRequirements: [], source: { storedOrder, order, document } };
  }, [row, type, revision, company, publicUrl]);
  const images = usePreviewImages(source?.document.mediaKeys ?? []);

  return {
    missingRequirements,
    orderDocument: source ? { ...source, type, revision, images } : null,
  };
}
