import type { EquipmentType, Pest, Product } from '../../schemas/catalog';
import type { ServiceOrder } from '../../schemas/service-order';
import type { RootRows } from '../../schemas/tables';
import type { RowLookup } from '../row-set';
import type { ProductUse, UsageDefaults } from './usage-defaults';

export interface RepeatProposal {
  finishedAt: string;
  pests: { pest: Pest; warrantyDays: number }[];
  products: { product: Product; use: ProductUse }[];
  equipment: { equipmentType: EquipmentType; quantity: number; location: string }[];
}

/**
 * The entries of the previous visit that `order` still lacks and the catalogs still have, or null
 * when there are none. Each product carries its most recently used batch.
 */
export function buildRepeatProposal(
  order: Pick<
    ServiceOrder,
    'previousVisit' | 'orderPests' | 'productApplications' | 'equipmentInstalls'
  >,
  rows: RowLookup,
  { lastUseByProductId }: UsageDefaults,
): RepeatProposal | null {
  const { previousVisit } = order;
  if (!previousVisit) return null;

  function findLiveRow<Table extends 'pests' | 'products' | 'equipmentTypes'>(
    table: Table,
    id: string,
  ): RootRows[Table] | undefined {
    const row = rows.getRow(table, id);
    return row?.deletedAt ? undefined : row;
  }

  const pests = previousVisit.orderPests.flatMap(({ pestId, warrantyDays }) => {
    const pest = findLiveRow('pests', pestId);
    const isRecorded = order.orderPests.some((row) => row.pestId === pestId);
    return pest && !isRecorded ? [{ pest, warrantyDays }] : [];
  });
  const products = previousVisit.productApplications.flatMap((use) => {
    const product = findLiveRow('products', use.productId);
    const isRecorded = order.productApplications.some((row) => row.productId === use.productId);
    const { batch, batchExpiry } = lastUseByProductId.get(use.productId) ?? use;
    return product && !isRecorded ? [{ product, use: { ...use, batch, batchExpiry } }] : [];
  });
  const equipment = previousVisit.equipmentInstalls.flatMap(
    ({ equipmentTypeId, quantity, location }) => {
      const equipmentType = findLiveRow('equipmentTypes', equipmentTypeId);
      const isRecorded = order.equipmentInstalls.some(
        (row) => row.equipmentTypeId === equipmentTypeId && row.stationId === null,
      );
      return equipmentType && !isRecorded ? [{ equipmentType, quantity, location }] : [];
    },
  );

  return pests.length + products.length + equipment.length > 0
    ? { finishedAt: previousVisit.finishedAt, pests, products, equipment }
    : null;
}
