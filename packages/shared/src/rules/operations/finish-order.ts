import { z } from 'zod';

import { companyFieldsSchema } from '../../schemas/company';
import { timestampSchema } from '../../schemas/fields';
import { completionSnapshotSchema } from '../../schemas/order-snapshots';
import {
  type CompletedOrder,
  executionFieldsSchema,
  type ServiceOrder,
} from '../../schemas/service-order';
import type { Payload } from '../../schemas/sync';
import {
  buildCompletionSnapshot,
  buildDefaultInstructions,
  listOrderServices,
} from '../completion-snapshot';
import { listMissingFinishRequirements } from '../finish-requirements';
import { resolveIssuerSnapshot } from '../issuer-snapshot';
import { assertPhotoCount } from './child-rows';
import {
  createAppliedEffect,
  type OperationContext,
  type OperationEffect,
  OperationRejection,
} from './effects';
import { resolveFinishConflicts } from './finish-conflicts';
import { holdDisplacedRows } from './held-work';
import { parseNestedChildren } from './parse-child-row';
import { mergeFields, parseFields } from './payload';
import { resolveStamp } from './stamps';
import { createOrderChange } from './target-order';

const finishFieldsSchema = executionFieldsSchema.extend({
  finishedAt: timestampSchema,
  completionSnapshot: z.looseObject({}).nullable(),
  issuerSnapshot: z.looseObject({}).nullable(),
});

/** Completes `order`. Nested child rows replace the stored ones: they are what the client signed. */
export function finishOrder(
  order: ServiceOrder,
  payload: Payload,
  context: OperationContext,
): OperationEffect {
  const { actor, company, rows } = context;
  const { completionSnapshot, issuerSnapshot, ...execution } = parseFields(
    finishFieldsSchema,
    mergeFields(order, payload),
  );
  const { stamp } = resolveStamp(payload, order.updatedAt, context.now);

  const signedOrder = mergeFields(
    resolveFinishConflicts(order, payload, actor),
    parseNestedChildren(payload, { orderId: order.id, updatedAt: stamp }, order, context),
  );
  assertPhotoCount(signedOrder);
  const missingRequirements = listMissingFinishRequirements(signedOrder);
  if (missingRequirements.length > 0) {
    throw new OperationRejection(
      'finish_incomplete',
      `finishedAt requires ${missingRequirements.join(' and ')}`,
    );
  }

  // A device that sends its snapshot may have printed already, so its empty guidance stays empty.
  const isPrintable = completionSnapshot !== null && 'clientInstructions' in payload;
  const defaultInstructions = isPrintable
    ? null
    : buildDefaultInstructions(listOrderServices(order, rows));
  const completedOrder: CompletedOrder = {
    ...signedOrder,
    ...execution,
    startedAt: execution.startedAt ?? order.startedAt ?? execution.finishedAt,
    clientInstructions: execution.clientInstructions ?? defaultInstructions,
    completionSnapshot: parseFields(completionSnapshotSchema, {
      ...buildCompletionSnapshot(signedOrder, rows),
      ...completionSnapshot,
    }),
    issuerSnapshot: resolveIssuerSnapshot(
      parseFields(companyFieldsSchema, mergeFields(company, issuerSnapshot ?? {})),
      company,
    ),
    executionUpdatedAt: stamp,
    childTombstones: {},
    previousVisit: null,
  };
  return createAppliedEffect(
    createOrderChange(completedOrder, stamp),
    ...holdDisplacedRows(order, completedOrder, context),
  );
}
