import type { TFunction } from 'i18next';

import { joinValues } from '@suindara/shared/documents/printed-values';

import type { EquipmentTypeFields } from './equipment-type-form';

export function describeReading(
  { readingKind, readingOptions, valueLabel }: EquipmentTypeFields,
  t: TFunction<'catalogs'>,
): string {
  return readingKind === 'options'
    ? readingOptions.map(({ label }) => label).join(', ')
    : joinValues(t(`equipmentTypes.readingKinds.${readingKind}`), valueLabel);
}
