import { z } from 'zod';

import type { RepeatProposal } from '@suindara/shared/rules/execution/repeat-visit';
import { productFieldsSchema } from '@suindara/shared/schemas/catalog';
import {
  buildOrderPestId,
  productApplicationFieldsSchema,
} from '@suindara/shared/schemas/order-children';

import { i18n } from '../../../i18n/i18n';
import { buildEquipmentTypeFields } from '../equipment/equipment-fields';
import { buildPestFields } from '../pests/pest-choices';
import type { RowWrite } from '../useOrderWriter';

export const BATCH_DECISIONS = ['confirm', 'skip'] as const;

/** Each product needs a decision, and only a confirmed one needs valid fields. */
export const repeatFormSchema = z.object({
  products: z.array(
    z.discriminatedUnion(
      'decision',
      [
        productApplicationFieldsSchema.extend({ decision: z.literal('confirm') }),
        z.object({ decision: z.literal('skip') }),
      ],
      { error: () => i18n.t('execution:repeat.undecided') },
    ),
  ),
});

export type ProposedProduct = z.infer<typeof productApplicationFieldsSchema>;

export function listProposedProducts({ products }: RepeatProposal): ProposedProduct[] {
  return products.map(({ product, use }) => ({
    ...use,
    productSnapshot: productFieldsSchema.parse(product),
  }));
}

export function listRepeatWrites(
  orderId: string,
  { pests, equipment }: RepeatProposal,
  { products }: z.infer<typeof repeatFormSchema>,
): RowWrite[] {
  return [
    ...pests.map(({ pest, warrantyDays }): RowWrite => ({
      table: 'orderPests',
      rowId: buildOrderPestId(orderId, pest.id),
      fields: buildPestFields(pest, warrantyDays),
    })),
    ...products.flatMap(({ decision, ...fields }): RowWrite[] =>
      decision === 'confirm' ? [{ table: 'productApplications', fields }] : [],
    ),
    ...equipment.map(({ equipmentType, ...fields }): RowWrite => ({
      table: 'equipmentInstalls',
      fields: { ...fields, ...buildEquipmentTypeFields(equipmentType) },
    })),
  ];
}
