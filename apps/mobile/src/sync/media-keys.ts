import { listMediaKeys } from '@suindara/shared/rules/order-keys';
import type { CompanyFields } from '@suindara/shared/schemas/company';
import { parseMediaKey } from '@suindara/shared/schemas/media';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import type { OperationDraft } from './operation-draft';

export function listCompanyMediaKeys(company: CompanyFields | null): string[] {
  return [company?.repSignaturePath, company?.techSignaturePath, company?.logoPath].flatMap(
    (mediaKey) => mediaKey ?? [],
  );
}

/** The files that the order's documents print. */
export function listOrderMediaKeys(order: ServiceOrder): string[] {
  return [...listMediaKeys(order), ...listCompanyMediaKeys(order.issuerSnapshot)];
}

/** A photo row has its file's id, and other rows hold a key that contains that id. */
export function refersToMedia({ rowId, payload }: OperationDraft, mediaKey: string): boolean {
  return `${rowId} ${JSON.stringify(payload)}`.includes(parseMediaKey(mediaKey).mediaId);
}
