import { z } from 'zod';

import { dateSchema, idSchema, isUuid } from '../../schemas/fields';
import { ROLES } from '../../schemas/member';
import { operationIdSchema } from '../../schemas/sync';
import { listPullSections } from './sections';

const countSchema = z.int().nonnegative();

/** How far a pull of several pages has read. */
const positionSchema = z.object({
  /** Fixed by the first page. Rows stamped later follow once this range is complete. */
  untilVersion: countSchema,
  today: dateSchema,
  sectionIndex: countSchema,
  lastKey: z.object({ syncVersion: countSchema, id: operationIdSchema }).nullable(),
});
export type PullPosition = z.infer<typeof positionSchema>;

const cursorSchema = z
  .object({
    syncEpoch: idSchema,
    memberId: idSchema,
    /** Only compared with the current role; a cursor grants no access. */
    role: z.enum(ROLES),
    /** The device has every row up to this version. Null during a first pull. */
    sinceVersion: countSchema.nullable(),
    position: positionSchema.nullable(),
    progress: z.object({ pulledOrderCount: countSchema, totalOrderCount: countSchema }).nullable(),
  })
  .refine(({ memberId, role, sinceVersion, position }) => {
    if (!position) return true;
    const sections = listPullSections({ id: memberId, role }, sinceVersion === null);
    const table = sections[position.sectionIndex]?.table;
    if (!table) return false;
    return !position.lastKey || table === 'heldWork' || isUuid(position.lastKey.id);
  });
export type PullCursor = z.infer<typeof cursorSchema>;

/** Base64url, so that a cursor needs no escaping in a URL. */
export function encodeCursor(cursor: PullCursor): string {
  return btoa(JSON.stringify(cursor)).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/** Returns undefined for text that `encodeCursor` could not have produced. */
export function parseCursor(text: string): PullCursor | undefined {
  try {
    return cursorSchema.parse(JSON.parse(atob(text.replace(/-/g, '+').replace(/_/g, '/'))));
  } catch {
    return undefined;
  }
}
