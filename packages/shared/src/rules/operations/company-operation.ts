import { companyFieldsSchema } from '../../schemas/company';
import type { SyncOperation } from '../../schemas/sync';
import {
  createAppliedEffect,
  type OperationContext,
  type OperationEffect,
  OperationRejection,
  SUPERSEDED_EFFECT,
} from './effects';
import { assertProtectedFields, assertUpsert, parseFields } from './payload';
import { resolveStamp } from './stamps';

export function applyCompanyOperation(
  operation: SyncOperation,
  { company, now }: OperationContext,
): OperationEffect {
  const { rowId, payload } = operation;
  assertUpsert(operation);
  if (rowId !== company.id) {
    throw new OperationRejection('forbidden', `companies id ${rowId} is not accessible`);
  }
  const { id, trialEndsAt, subscriptionExpiresAt, subscriptionStatus } = company;
  assertProtectedFields(payload, { id, trialEndsAt, subscriptionExpiresAt, subscriptionStatus });
  const fields = parseFields(companyFieldsSchema, { ...company, ...payload });

  const { stamp, isStale } = resolveStamp(payload, company.updatedAt, now);
  if (isStale) return SUPERSEDED_EFFECT;
  return createAppliedEffect({
    table: 'companies',
    row: { ...company, ...fields, updatedAt: stamp },
  });
}
