import type { CompanyFields } from '../schemas/company';
import type { Member } from '../schemas/member';
import type { ServiceOrder } from '../schemas/service-order';
import type { RowChange } from './operations/effects';
import { listMediaKeys } from './order-keys';
import { canExecuteOrder, hasPermission } from './permissions';
import { isOrderVisible } from './visibility';

interface MediaReference {
  mediaKey: string;
  /** Null for the company's signatures and logo, current or replaced. */
  orderId: string | null;
}

/**
 * The first reference to a file decides who may access it, so naming its key in another row
 * grants nothing.
 */
export interface MediaOwner extends MediaReference {
  /** The member whose operation made the reference. */
  memberId: string | null;
}

export type MediaOrder = Pick<
  ServiceOrder,
  'technicianId' | 'formerTechnicianIds' | 'photos' | 'signatures'
>;

function listIssuerReferences(issuer: Partial<CompanyFields> | null | undefined): MediaReference[] {
  return [issuer?.repSignaturePath, issuer?.techSignaturePath, issuer?.logoPath].flatMap(
    (mediaKey) => (mediaKey ? { mediaKey, orderId: null } : []),
  );
}

export function listMediaReferences({ table, row }: RowChange): MediaReference[] {
  switch (table) {
    case 'companies':
      return listIssuerReferences(row);
    case 'heldWork':
      return listMediaKeys(row).map((mediaKey) => ({ mediaKey, orderId: row.orderId }));
    case 'serviceOrders':
      return [
        ...listMediaKeys(row).map((mediaKey) => ({ mediaKey, orderId: row.id })),
        ...listIssuerReferences(row.issuerSnapshot),
        ...row.orderCorrections.flatMap(({ values }) =>
          listIssuerReferences(values.issuerSnapshot),
        ),
      ];
    default:
      return [];
  }
}

/**
 * The author may always deliver the bytes, whatever has happened since to their role, to their
 * membership or to the order. `order` is the owner's order, if the server has it.
 */
export function canUploadMedia(
  member: Member,
  owner: MediaOwner,
  order: MediaOrder | undefined,
): boolean {
  if (owner.memberId === member.id) return true;
  if (!member.active) return false;
  if (owner.orderId === null) return hasPermission(member.role, 'manageCompany');
  return order !== undefined && canExecuteOrder(member, order);
}

/** The files of HeldWork are in no row of their order, so only the office reads them. */
export function canReadMedia(
  member: Member,
  owner: MediaOwner,
  order: MediaOrder | undefined,
): boolean {
  if (owner.orderId === null || hasPermission(member.role, 'viewAllOrders')) return true;
  return (
    order !== undefined &&
    isOrderVisible(member, order) &&
    listMediaKeys(order).includes(owner.mediaKey)
  );
}
