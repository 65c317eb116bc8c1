import { listMediaKeys } from '@suindara/shared/rules/order-keys';
import type { CompanyFields } from '@suindara/shared/schemas/company';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

export function listCompanyMediaKeys(company: CompanyFields | null): string[] {
  return [company?.repSignaturePath, company?.techSignaturePath, company?.logoPath].flatMap(
    (mediaKey) => mediaKey ?? [],
  );
}

/** The files that the order's documents print. */
export function listOrderMediaKeys(order: ServiceOrder): string[] {
  return [...listMediaKeys(order), ...listCompanyMediaKeys(order.issuerSnapshot)];
}
