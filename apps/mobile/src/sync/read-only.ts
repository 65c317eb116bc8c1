import { getReadOnlySince } from '@suindara/shared/rules/subscription';
import type { Company } from '@suindara/shared/schemas/company';

/**
 * Since when the device refuses edits, or null. Only the server's status counts: by its dates
 * alone, an offline device would stop a technician whose company has renewed in the meantime.
 */
export function getConfirmedReadOnlySince(company: Company, now: string): string | null {
  return company.subscriptionStatus === 'expired' ? (getReadOnlySince(company, now) ?? now) : null;
}
