import { applyCorrections } from '@suindara/shared/rules/corrections';
import {
  listExpiredLicenses,
  listMissingRegulatedItems,
  type RegulatedItem,
} from '@suindara/shared/rules/document-requirements';
import { getExecutionDate } from '@suindara/shared/rules/warranty';

import { useTranslation } from '../../hooks/useTranslation';
import type { OrderDocument } from './useOrderDocument';

interface ComplianceWarning {
  title: string;
  description: string;
  items: RegulatedItem[];
}

/** The missing RDC 622 items and the expired licenses of the order's current revision. */
export function useComplianceWarnings({ storedOrder, type }: OrderDocument): ComplianceWarning[] {
  const { t } = useTranslation('documents');
  const order = applyCorrections(storedOrder);
  const itemsByKind = [
    ['regulated', listMissingRegulatedItems(type, order)],
    ['expiredLicense', listExpiredLicenses(order.issuerSnapshot, getExecutionDate(order))],
  ] as const;
  return itemsByKind
    .filter(([, items]) => items.length > 0)
    .map(([kind, items]) => ({
      title: t(`${kind}.title`, { count: items.length }),
      description: t(`${kind}.hint`),
      items,
    }));
}
