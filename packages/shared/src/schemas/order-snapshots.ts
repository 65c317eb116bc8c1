import { z } from 'zod';

import { cleaningIntervalMonthsSchema, SERVICE_CATEGORIES, serviceCategorySchema } from './catalog';
import type { CompanyFields } from './company';
import { addressSchema, allowBlank, requiredTextSchema, shortTextSchema } from './fields';
import { MAX_LIST_LENGTH } from './limits';
import type { EquipmentInstall, OrderPest, ProductApplication } from './order-children';

/** The client, services and team as they were at Finish. */
export const completionSnapshotSchema = z.object({
  clientName: requiredTextSchema,
  clientDocument: allowBlank(shortTextSchema),
  address: addressSchema.min(1),
  serviceNames: z.array(shortTextSchema).max(MAX_LIST_LENGTH),
  serviceCategories: z.array(serviceCategorySchema).max(SERVICE_CATEGORIES.length),
  /** The shortest interval among the order's cleaning services. */
  cleaningIntervalMonths: cleaningIntervalMonthsSchema,
  /** The responsible technician, then the assistants. */
  teamNames: z.array(shortTextSchema).max(MAX_LIST_LENGTH + 1),
});
export type CompletionSnapshot = z.infer<typeof completionSnapshotSchema>;

/** The company block as it was at Finish. */
export type IssuerSnapshot = CompanyFields;

/** What an open order carries of the last completed order at the same location. */
export interface PreviousVisit {
  finishedAt: string;
  signerName: string | null;
  orderPests: Pick<OrderPest, 'pestId' | 'warrantyDays'>[];
  productApplications: Pick<
    ProductApplication,
    | 'productId'
    | 'quantity'
    | 'unit'
    | 'dilution'
    | 'appliedConcentration'
    | 'batch'
    | 'batchExpiry'
    | 'area'
  >[];
  /** Equipment other than station readings, without its values. */
  equipmentInstalls: Pick<EquipmentInstall, 'equipmentTypeId' | 'quantity' | 'location'>[];
}
