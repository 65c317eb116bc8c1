import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { countDaysBetween } from '../formats/calendar-date';
import type { CompanyFields } from '../schemas/company';
import { dateSchema } from '../schemas/fields';
import {
  equipmentInstallFieldsSchema,
  orderPestFieldsSchema,
  productApplicationFieldsSchema,
  signatureFieldsSchema,
} from '../schemas/order-children';
import { type CorrectedValues, orderCorrectionFieldsSchema } from '../schemas/order-correction';
import { completionSnapshotSchema } from '../schemas/order-snapshots';
import { type CompletedOrder, executionFieldsSchema } from '../schemas/service-order';
import { parseReading } from './execution/station-readings';
import { buildIssuerSnapshot, listMissingIssuerFields } from './issuer-snapshot';
import type { RowLookup } from './row-set';
import { getExecutionDate } from './warranty';

const DAY_MS = 86_400_000;

/** The correctable values of an order, whole. Child rows keep the index that they have in it. */
export const correctionDraftSchema = z.object({
  reason: orderCorrectionFieldsSchema.shape.reason,
  executionDate: dateSchema,
  clientInstructions: executionFieldsSchema.shape.clientInstructions,
  completionSnapshot: completionSnapshotSchema,
  orderPests: z.array(orderPestFieldsSchema),
  productApplications: z.array(productApplicationFieldsSchema.omit({ productId: true })),
  equipmentInstalls: z.array(
    equipmentInstallFieldsSchema.pick({ quantity: true, location: true, value: true }),
  ),
  signatures: z.array(signatureFieldsSchema.pick({ signerName: true })),
});
export type CorrectionDraft = z.infer<typeof correctionDraftSchema>;

/** The fields of `edited` that differ from `current`; undefined when none does. */
function pickChanges<Fields extends object>(
  current: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> | undefined {
  const entries = Object.entries(edited).filter(
    ([field, value]) => value !== undefined && !isEqual(value, current[field as keyof Fields]),
  );
  return entries.length > 0 ? (Object.fromEntries(entries) as Partial<Fields>) : undefined;
}

function pickRowChanges<Fields extends object>(
  rows: (NoInfer<Fields> & { id: string })[],
  editedRows: Fields[],
): (Partial<Fields> & { id: string })[] | undefined {
  const patches = rows.flatMap((row, index) => {
    const changes = pickChanges<Fields>(row, editedRows[index] ?? row);
    return changes ? [{ ...changes, id: row.id }] : [];
  });
  return patches.length > 0 ? patches : undefined;
}

/** What `draft` changes in `order`; undefined when it changes nothing. */
export function diffCorrectionDraft(
  order: CompletedOrder,
  draft: CorrectionDraft,
  rows: RowLookup,
): CorrectedValues | undefined {
  const offsetMs = countDaysBetween(getExecutionDate(order), draft.executionDate) * DAY_MS;
  const shiftInstant = (instant: string): string =>
    new Date(Date.parse(instant) + offsetMs).toISOString();
  const editedInstalls = order.equipmentInstalls.map((install, index) => {
    const editedInstall = { ...install, ...draft.equipmentInstalls[index] };
    if (editedInstall.value === install.value) return editedInstall;
    const equipmentType = rows.getRow('equipmentTypes', install.equipmentTypeId);
    // The activity trend follows the corrected reading.
    const activity = equipmentType
      ? parseReading(editedInstall.value, equipmentType).activity
      : null;
    return { ...editedInstall, activity };
  });
  const targetPests = correctionDraftSchema.shape.orderPests.parse(order.orderPests);
  return pickChanges<CorrectedValues>(
    { ...order, targetPests },
    {
      startedAt: shiftInstant(order.startedAt),
      finishedAt: shiftInstant(order.finishedAt),
      clientInstructions: draft.clientInstructions,
      completionSnapshot: pickChanges(order.completionSnapshot, draft.completionSnapshot),
      targetPests: draft.orderPests,
      productApplications: pickRowChanges(order.productApplications, draft.productApplications),
      equipmentInstalls: pickRowChanges(order.equipmentInstalls, editedInstalls),
      signatures: pickRowChanges(order.signatures, draft.signatures),
    },
  );
}

/** What brings `order` to the current company data; undefined when it already has them. */
export function diffCompanyData(
  order: CompletedOrder,
  company: CompanyFields,
): CorrectedValues | undefined {
  const issuer = buildIssuerSnapshot(company);
  // A signature that the company has removed since must not block a certificate already issued.
  for (const field of listMissingIssuerFields(issuer)) issuer[field] = order.issuerSnapshot[field];
  const issuerSnapshot = pickChanges(order.issuerSnapshot, issuer);
  return issuerSnapshot && { issuerSnapshot };
}
