import type { HeldWork } from '../schemas/held-work';
import { CHILD_TABLES } from '../schemas/order-children';

/** True once a retry has moved everything that was held onto the order. */
export function isHeldWorkEmpty(heldWork: HeldWork): boolean {
  const { finishedAt, technicianNotes, clientInstructions, visitAttempts } = heldWork;
  return (
    !(finishedAt ?? technicianNotes ?? clientInstructions) &&
    visitAttempts.length === 0 &&
    CHILD_TABLES.every((table) => heldWork[table].length === 0)
  );
}
