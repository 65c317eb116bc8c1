import { listMediaReferences } from '@suindara/shared/rules/media-access';
import type { Company } from '@suindara/shared/schemas/company';
import { parseMediaKey } from '@suindara/shared/schemas/media';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import type { OperationDraft } from './operation-draft';

export function listCompanyMediaKeys(row: Company | null): string[] {
  return row
    ? listMediaReferences({ table: 'companies', row }).map(({ mediaKey }) => mediaKey)
    : [];
}

/** The files that the order's documents print. */
export function listOrderMediaKeys(row: ServiceOrder): string[] {
  return listMediaReferences({ table: 'serviceOrders', row }).map(({ mediaKey }) => mediaKey);
}

/** A photo row has its file's id, and other rows hold a key that contains that id. */
export function refersToMedia({ rowId, payload }: OperationDraft, mediaKey: string): boolean {
  return `${rowId} ${JSON.stringify(payload)}`.includes(parseMediaKey(mediaKey).mediaId);
}
