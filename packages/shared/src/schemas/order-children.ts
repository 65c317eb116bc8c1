import { z } from 'zod';

import { productFieldsSchema, serviceCategorySchema, warrantyDaysSchema } from './catalog';
import {
  allowBlank,
  batchExpirySchema,
  idSchema,
  positiveDecimalSchema,
  requiredTextSchema,
  shortTextSchema,
  timestampSchema,
} from './fields';
import { MAX_EQUIPMENT_QUANTITY } from './limits';
import { signatureKeySchema } from './media';
import { stationNumberSchema } from './monitoring-station';

export interface ChildMetadata {
  id: string;
  orderId: string;
  updatedAt: string;
}

export const orderPestFieldsSchema = z.object({
  pestId: idSchema,
  pestName: requiredTextSchema,
  scientificName: allowBlank(shortTextSchema),
  warrantyDays: warrantyDaysSchema,
});
export interface OrderPest extends z.infer<typeof orderPestFieldsSchema>, ChildMetadata {}

export function buildOrderPestId(orderId: string, pestId: string): string {
  return `${orderId}:${pestId}`;
}

export const QUANTITY_UNITS = ['ml', 'L', 'g', 'kg', 'unit'] as const;
export type QuantityUnit = (typeof QUANTITY_UNITS)[number];

export const productApplicationFieldsSchema = z.object({
  productId: idSchema,
  productSnapshot: productFieldsSchema,
  quantity: positiveDecimalSchema,
  unit: z.enum(QUANTITY_UNITS),
  dilution: requiredTextSchema,
  /** Concentration of use as the technician confirmed it; null when none was entered. */
  appliedConcentration: allowBlank(shortTextSchema),
  batch: requiredTextSchema,
  batchExpiry: batchExpirySchema,
  area: requiredTextSchema,
});
export interface ProductApplication
  extends z.infer<typeof productApplicationFieldsSchema>, ChildMetadata {}

export const equipmentInstallFieldsSchema = z.object({
  equipmentTypeId: idSchema,
  equipmentSnapshot: z.object({
    name: requiredTextSchema,
    valueLabel: allowBlank(shortTextSchema).default(null),
    category: serviceCategorySchema.default('pest_control'),
  }),
  quantity: z.int().min(1).max(MAX_EQUIPMENT_QUANTITY),
  location: shortTextSchema,
  value: shortTextSchema,
  /** Set when the row is the reading of a MonitoringStation. */
  stationId: idSchema.nullable(),
  stationNumber: stationNumberSchema.nullable(),
  /** The chosen option's `activityLevel`, or the count. Null for free text and for no access. */
  activity: z.int().min(0).max(MAX_EQUIPMENT_QUANTITY).nullable(),
});
export interface EquipmentInstall
  extends z.infer<typeof equipmentInstallFieldsSchema>, ChildMetadata {}

export const photoFieldsSchema = z.object({ caption: allowBlank(shortTextSchema) });
export interface Photo extends z.infer<typeof photoFieldsSchema>, ChildMetadata {
  /** Set by the server when it has the bytes. */
  remoteKey: string | null;
}

export const signatureFieldsSchema = z.object({
  signerName: requiredTextSchema,
  imagePath: signatureKeySchema,
  signedAt: timestampSchema,
});
export interface Signature extends z.infer<typeof signatureFieldsSchema>, ChildMetadata {}

interface ChildRows {
  orderPests: OrderPest;
  productApplications: ProductApplication;
  equipmentInstalls: EquipmentInstall;
  photos: Photo;
  signatures: Signature;
}
export type ChildTable = keyof ChildRows;
export type ChildRow = ChildRows[ChildTable];

export const CHILD_TABLES = [
  'orderPests',
  'productApplications',
  'equipmentInstalls',
  'photos',
  'signatures',
] as const satisfies ChildTable[];

/** The field work recorded on an order. */
export type OrderChildren = { [Table in ChildTable]: ChildRows[Table][] };
