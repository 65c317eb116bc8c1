import type { Pest } from '@suindara/shared/schemas/catalog';
import type { OrderPest } from '@suindara/shared/schemas/order-children';

type PestFields = Pick<OrderPest, 'pestId' | 'pestName' | 'scientificName' | 'warrantyDays'>;
export type PestChoice = PestFields & { isMarked: boolean };

export function buildPestFields(pest: Pest, warrantyDays = pest.defaultWarrantyDays): PestFields {
  return {
    pestId: pest.id,
    pestName: pest.name,
    scientificName: pest.scientificName,
    warrantyDays,
  };
}

/** One choice per catalog pest, in the given order, then the marked pests that the catalog lacks. */
export function listPestChoices(
  pests: readonly Pest[],
  orderPests: readonly OrderPest[],
): PestChoice[] {
  const choices = new Map(
    pests.map((pest) => [pest.id, { ...buildPestFields(pest), isMarked: false }]),
  );
  for (const { pestId, pestName, scientificName, warrantyDays } of orderPests) {
    choices.set(pestId, { pestId, pestName, scientificName, warrantyDays, isMarked: true });
  }
  return [...choices.values()];
}
