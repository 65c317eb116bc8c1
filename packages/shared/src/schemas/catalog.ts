import { z } from 'zod';

import {
  allowBlank,
  longTextSchema,
  requiredTextSchema,
  type RowMetadata,
  shortTextSchema,
} from './fields';
import { MAX_LIST_LENGTH, MAX_WARRANTY_DAYS } from './limits';

export const SERVICE_CATEGORIES = ['pest_control', 'cleaning'] as const;
export type ServiceCategory = (typeof SERVICE_CATEGORIES)[number];
export const serviceCategorySchema = z.enum(SERVICE_CATEGORIES);

export const warrantyDaysSchema = z.int().min(0).max(MAX_WARRANTY_DAYS);
export const cleaningIntervalMonthsSchema = z.int().min(1).max(60).nullable();

export const serviceTypeFieldsSchema = z.object({
  name: requiredTextSchema,
  category: serviceCategorySchema,
  defaultInstructions: allowBlank(longTextSchema),
  /** Months until the next cleaning is due; null when the service has no due date. */
  cleaningIntervalMonths: cleaningIntervalMonthsSchema,
});
export interface ServiceType extends z.infer<typeof serviceTypeFieldsSchema>, RowMetadata {}

export const pestFieldsSchema = z.object({
  name: requiredTextSchema,
  scientificName: allowBlank(shortTextSchema),
  defaultWarrantyDays: warrantyDaysSchema,
});
export interface Pest extends z.infer<typeof pestFieldsSchema>, RowMetadata {}

export const productFieldsSchema = z.object({
  name: requiredTextSchema,
  activeIngredient: requiredTextSchema,
  registrationNumber: requiredTextSchema,
  chemicalGroup: requiredTextSchema,
  antidote: requiredTextSchema,
  concentration: requiredTextSchema,
});
export interface Product extends z.infer<typeof productFieldsSchema>, RowMetadata {}

export const READING_KINDS = ['text', 'options', 'count'] as const;

const readingOptionSchema = z.object({
  label: requiredTextSchema,
  /** Pest activity that the reading indicates: 0 none, 1 some, 2 high, null not measurable. */
  activityLevel: z.int().min(0).max(2).nullable(),
});

export const equipmentTypeFieldsSchema = z.object({
  name: requiredTextSchema,
  valueLabel: allowBlank(shortTextSchema),
  /** Tanks are `cleaning`; bait stations and traps are `pest_control`. */
  category: serviceCategorySchema,
  readingKind: z.enum(READING_KINDS),
  readingOptions: z.array(readingOptionSchema).max(MAX_LIST_LENGTH),
});
export interface EquipmentType extends z.infer<typeof equipmentTypeFieldsSchema>, RowMetadata {}
