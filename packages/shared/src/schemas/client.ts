import { z } from 'zod';

import {
  addressSchema,
  allowBlank,
  emailSchema,
  idSchema,
  longTextSchema,
  requiredTextSchema,
  type RowMetadata,
  shortTextSchema,
} from './fields';
import { MAX_LIST_LENGTH } from './limits';

export const clientContactSchema = z.object({
  name: requiredTextSchema,
  jobTitle: allowBlank(shortTextSchema),
  phone: allowBlank(shortTextSchema),
  email: allowBlank(emailSchema),
});
export type ClientContact = z.infer<typeof clientContactSchema>;

export const clientFieldsSchema = z.object({
  name: requiredTextSchema,
  /** CPF or CNPJ. */
  document: allowBlank(shortTextSchema),
  phone: allowBlank(shortTextSchema),
  email: allowBlank(emailSchema),
  address: addressSchema.min(1),
  /** Access notes of the main address. */
  accessNotes: allowBlank(longTextSchema),
  notes: allowBlank(longTextSchema),
  contacts: z.array(clientContactSchema).max(MAX_LIST_LENGTH),
});
export type ClientFields = z.infer<typeof clientFieldsSchema>;
export interface Client extends ClientFields, RowMetadata {}

/** An address of a client other than the main one. */
export const clientSiteFieldsSchema = z.object({
  clientId: idSchema,
  name: requiredTextSchema,
  address: addressSchema.min(1),
  accessNotes: allowBlank(longTextSchema),
});
export interface ClientSite extends z.infer<typeof clientSiteFieldsSchema>, RowMetadata {}

/** Where a service takes place. A null `clientSiteId` is the client's main address. */
export const serviceLocationSchema = z.object({
  clientId: idSchema,
  clientSiteId: idSchema.nullable(),
});
export type ServiceLocation = z.infer<typeof serviceLocationSchema>;

export function isSameLocation(location: ServiceLocation, otherLocation: ServiceLocation): boolean {
  return (
    location.clientId === otherLocation.clientId &&
    location.clientSiteId === otherLocation.clientSiteId
  );
}
