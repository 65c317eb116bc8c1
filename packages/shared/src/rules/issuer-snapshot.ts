import { type CompanyFields, companyFieldsSchema } from '../schemas/company';
import type { IssuerSnapshot } from '../schemas/order-snapshots';

export const REQUIRED_ISSUER_FIELDS = [
  'repSignaturePath',
  'techSignaturePath',
  'poisonCenterPhone',
] as const;
export type RequiredIssuerField = (typeof REQUIRED_ISSUER_FIELDS)[number];

/** The company fields whose absence blocks the certificate. */
export function listMissingIssuerFields(issuer: CompanyFields): RequiredIssuerField[] {
  return REQUIRED_ISSUER_FIELDS.filter((field) => !issuer[field]);
}

export function isIssuerComplete(issuer: CompanyFields): boolean {
  return listMissingIssuerFields(issuer).length === 0;
}

export function buildIssuerSnapshot(company: CompanyFields): IssuerSnapshot {
  return companyFieldsSchema.parse(company);
}

/** A snapshot that blocks the certificate is replaced whole once the company has every item. */
export function resolveIssuerSnapshot(
  snapshot: IssuerSnapshot,
  company: CompanyFields,
): IssuerSnapshot {
  return !isIssuerComplete(snapshot) && isIssuerComplete(company)
    ? buildIssuerSnapshot(company)
    : snapshot;
}
