import { z } from 'zod';

import { companyFieldsSchema } from './company';
import { allowBlank, longTextSchema, requiredTextSchema, timestampSchema } from './fields';
import { MAX_CHILD_ROWS_PER_TABLE } from './limits';
import {
  type ChildMetadata,
  equipmentInstallFieldsSchema,
  orderPestFieldsSchema,
  productApplicationFieldsSchema,
  signatureFieldsSchema,
} from './order-children';
import { completionSnapshotSchema } from './order-snapshots';

/** The child tables whose rows a correction patches by `id`. */
export const PATCHED_TABLES = ['productApplications', 'equipmentInstalls', 'signatures'] as const;

const rowReference = { id: requiredTextSchema };

/** New values by field. A child entry names its row by `id`; absent fields keep their value. */
const correctedValuesSchema = z
  .object({
    startedAt: timestampSchema,
    finishedAt: timestampSchema,
    clientInstructions: allowBlank(longTextSchema),
    completionSnapshot: completionSnapshotSchema.partial(),
    issuerSnapshot: companyFieldsSchema.partial(),
    /** Replaces the whole list, so that a forgotten pest can be added. */
    targetPests: z.array(orderPestFieldsSchema).max(MAX_CHILD_ROWS_PER_TABLE),
    productApplications: z
      .array(
        productApplicationFieldsSchema.omit({ productId: true }).partial().extend(rowReference),
      )
      .max(MAX_CHILD_ROWS_PER_TABLE),
    equipmentInstalls: z
      .array(
        equipmentInstallFieldsSchema
          .pick({ quantity: true, location: true, value: true, activity: true })
          .partial()
          .extend(rowReference),
      )
      .max(MAX_CHILD_ROWS_PER_TABLE),
    signatures: z
      .array(signatureFieldsSchema.pick({ signerName: true }).partial().extend(rowReference))
      .max(MAX_CHILD_ROWS_PER_TABLE),
  })
  .partial()
  .refine((values) => Object.keys(values).length > 0, 'values must name at least one field');
export type CorrectedValues = z.infer<typeof correctedValuesSchema>;

export const orderCorrectionFieldsSchema = z.object({
  reason: longTextSchema.min(1),
  values: correctedValuesSchema,
});

/** An append-only amendment of a completed order; `updatedAt` is when it was made. */
export interface OrderCorrection
  extends z.infer<typeof orderCorrectionFieldsSchema>, ChildMetadata {
  memberName: string;
}
