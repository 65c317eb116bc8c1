import { z } from 'zod';

import { emailSchema, idSchema } from './fields';

export const PDF_MIME_TYPE = 'application/pdf';

export const DOCUMENT_TYPES = ['certificate', 'proof', 'notice'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const documentReferenceSchema = z.object({
  orderId: idSchema,
  type: z.enum(DOCUMENT_TYPES),
  /** Absent for the current revision. */
  revision: z.coerce.number().int().min(0).optional(),
});
export type DocumentReference = z.infer<typeof documentReferenceSchema>;

export const documentMailSchema = documentReferenceSchema.extend({ email: emailSchema });
