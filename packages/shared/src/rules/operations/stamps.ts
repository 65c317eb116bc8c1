import { z } from 'zod';

import { timestampSchema } from '../../schemas/fields';
import type { Payload } from '../../schemas/sync';
import { parseFields } from './payload';

const stampFieldSchema = z.object({ updatedAt: timestampSchema.nullish() });

export function getLaterStamp(stamp: string, otherStamp: string | null | undefined): string {
  return otherStamp && otherStamp > stamp ? otherStamp : stamp;
}

/**
 * The time of an edit, and whether `currentStamp` is newer. A future stamp is clamped, so a fast
 * clock cannot win later conflicts. A tie goes to the edit, so clamped edits keep their order.
 */
export function resolveStamp(
  payload: Payload,
  currentStamp: string | null | undefined,
  now: string,
): { stamp: string; isStale: boolean } {
  const { updatedAt } = parseFields(stampFieldSchema, payload);
  const ceiling = getLaterStamp(now, currentStamp);
  const stamp = updatedAt && updatedAt < ceiling ? updatedAt : ceiling;
  return { stamp, isStale: getLaterStamp(stamp, currentStamp) !== stamp };
}
