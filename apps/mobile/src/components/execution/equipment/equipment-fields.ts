import type { EquipmentType } from '@suindara/shared/schemas/catalog';
import type { EquipmentInstall } from '@suindara/shared/schemas/order-children';

/** The fields that an EquipmentInstall copies from its type when it is recorded. */
export function buildEquipmentTypeFields({
  id,
  name,
  valueLabel,
  category,
}: EquipmentType): Pick<EquipmentInstall, 'equipmentTypeId' | 'equipmentSnapshot'> {
  return { equipmentTypeId: id, equipmentSnapshot: { name, valueLabel, category } };
}
