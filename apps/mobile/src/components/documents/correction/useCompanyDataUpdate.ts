import { getDocumentLanguage } from '@suindara/shared/documents/texts/document-texts';
import { diffCompanyData } from '@suindara/shared/rules/correction-draft';
import { applyCorrections } from '@suindara/shared/rules/corrections';
import { isCompletedOrder } from '@suindara/shared/rules/order-status';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { useCompany } from '../../../hooks/useCompany';
import { useSaveCorrection } from './useSaveCorrection';

/** The action that brings a completed order to the current company data; null when it has them. */
export function useCompanyDataUpdate(storedOrder: ServiceOrder): (() => Promise<boolean>) | null {
  const company = useCompany();
  const saveCorrection = useSaveCorrection();
  const order = applyCorrections(storedOrder);
  if (!isCompletedOrder(order)) return null;
  const values = diffCompanyData(order, company);
  const reason = getDocumentLanguage(company.documentLocale).texts.changes.issuerUpdateReason;
  return values ? () => saveCorrection(order, reason, values) : null;
}
