import type { DocumentType } from '../schemas/document';
import type { IssuerSnapshot } from '../schemas/order-snapshots';
import type { CompletedOrder, ServiceOrder } from '../schemas/service-order';
import { listMissingIssuerFields, type RequiredIssuerField } from './issuer-snapshot';
import { listExpiringLicenses } from './license-expiry';

/** An item without which a document is not generated. */
export type DocumentRequirement =
  'completedOrder' | 'clientSignature' | 'product' | RequiredIssuerField;

/** The optional company fields that RDC 622/2022 asks for: articles 19 and 20. */
export const REGULATED_ISSUER_FIELDS = {
  certificate: [
    'legalName',
    'address',
    'licenseExpiryDate',
    'environmentalLicense',
    'environmentalLicenseExpiryDate',
    'techManagerName',
    'techManagerRegistry',
  ],
  proof: [],
  notice: ['environmentalLicense'],
} as const;

/** An item without which a document is generated but does not cite RDC 622/2022. */
export type RegulatedItem =
  'targetPests' | 'clientInstructions' | (typeof REGULATED_ISSUER_FIELDS)[DocumentType][number];

export function hasCleaning(order: CompletedOrder): boolean {
  return order.completionSnapshot.serviceCategories.includes('cleaning');
}

/** False only for an order with cleaning services alone and no pest marked. */
export function hasPestControl(order: CompletedOrder): boolean {
  return (
    order.completionSnapshot.serviceCategories.includes('pest_control') ||
    order.orderPests.length > 0 ||
    !hasCleaning(order)
  );
}

/** `issuer` is the order's `issuerSnapshot`, or the company while the order has none. */
export function listMissingRequirements(
  type: DocumentType,
  order: ServiceOrder,
  issuer: IssuerSnapshot,
): DocumentRequirement[] {
  const requirements: DocumentRequirement[] = order.finishedAt ? [] : ['completedOrder'];
  if (type === 'certificate') {
    if (order.signatures.length === 0) requirements.push('clientSignature');
    requirements.push(...listMissingIssuerFields(issuer));
  }
  if (type === 'notice') {
    if (order.productApplications.length === 0) requirements.push('product');
    if (!issuer.poisonCenterPhone) requirements.push('poisonCenterPhone');
  }
  return requirements;
}

export function listMissingRegulatedItems(
  type: DocumentType,
  order: CompletedOrder,
): RegulatedItem[] {
  if (!hasPestControl(order)) return [];
  const items: RegulatedItem[] = REGULATED_ISSUER_FIELDS[type].filter(
    (field) => !order.issuerSnapshot[field],
  );
  if (type === 'certificate') {
    if (order.orderPests.length === 0) items.push('targetPests');
    if (!order.clientInstructions) items.push('clientInstructions');
  }
  return items;
}

export function canCiteResolution(type: DocumentType, order: CompletedOrder): boolean {
  return hasPestControl(order) && listMissingRegulatedItems(type, order).length === 0;
}

/** The licenses whose recorded validity ended before `date`. They block nothing. */
export function listExpiredLicenses(issuer: IssuerSnapshot, date: string): RegulatedItem[] {
  return listExpiringLicenses(issuer, date)
    .filter(({ remainingDayCount }) => remainingDayCount < 0)
    .map(({ field }) => field);
}
