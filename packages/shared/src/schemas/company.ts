import { z } from 'zod';

import { isTimeZone } from '../formats/time-zone';
import {
  addressSchema,
  allowBlank,
  dateSchema,
  requiredTextSchema,
  shortTextSchema,
} from './fields';
import { logoKeySchema, signatureKeySchema } from './media';

export const LOCALES = ['pt-BR', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export type SubscriptionStatus = 'trial' | 'active' | 'expired';

export const companyFieldsSchema = z.object({
  /** Trade name. */
  name: requiredTextSchema,
  legalName: allowBlank(shortTextSchema),
  taxId: requiredTextSchema,
  address: allowBlank(addressSchema),
  phone: requiredTextSchema,
  /** Sanitary license number. */
  license: requiredTextSchema,
  licenseExpiryDate: dateSchema.nullable(),
  environmentalLicense: allowBlank(shortTextSchema),
  environmentalLicenseExpiryDate: dateSchema.nullable(),
  poisonCenterPhone: allowBlank(shortTextSchema),
  techManagerName: allowBlank(shortTextSchema),
  techManagerRegistry: allowBlank(shortTextSchema),
  representativeName: allowBlank(shortTextSchema),
  repSignaturePath: signatureKeySchema.nullable(),
  techSignaturePath: signatureKeySchema.nullable(),
  logoPath: logoKeySchema.nullable(),
  timeZone: z.stringFormat('timeZone', isTimeZone),
  documentLocale: z.enum(LOCALES),
});
export type CompanyFields = z.infer<typeof companyFieldsSchema>;

export interface Company extends CompanyFields {
  id: string;
  trialEndsAt: string;
  subscriptionExpiresAt: string | null;
  /** The value of `getSubscriptionStatus` at the time of the server's response. */
  subscriptionStatus: SubscriptionStatus;
  updatedAt: string;
}
