import { z } from 'zod';

import { emailSchema } from './fields';

export const DOCUMENT_TYPES = ['certificate', 'proof', 'notice'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** An absent `revision` selects the current one. */
export const documentQuerySchema = z.object({
  revision: z.coerce.number().int().min(0).optional(),
});

export const emailDocumentSchema = documentQuerySchema.extend({ email: emailSchema });
