import { z } from 'zod';

import { equipmentTypeFieldsSchema } from '@suindara/shared/schemas/catalog';

import { i18n } from '../../i18n/i18n';

export type EquipmentTypeFields = z.infer<typeof equipmentTypeFieldsSchema>;

/** Options that were typed before another reading kind was chosen are neither validated nor saved. */
export const equipmentTypeFormSchema = z
  .transform((fields: EquipmentTypeFields) =>
    fields.readingKind === 'options' ? fields : { ...fields, readingOptions: [] },
  )
  .pipe(equipmentTypeFieldsSchema)
  .superRefine(({ readingOptions }, context) => {
    // A reading stores the option's label, so the label must identify the option.
    const labels = readingOptions.map(({ label }) => label.toLowerCase());
    labels.forEach((label, index) => {
      if (labels.indexOf(label) === index) return;
      context.addIssue({
        code: 'custom',
        path: ['readingOptions', index, 'label'],
        message: i18n.t('catalogs:readingOptions.duplicate'),
      });
    });
  });

const NEW_EQUIPMENT_TYPE: EquipmentTypeFields = {
  name: '',
  valueLabel: null,
  category: 'pest_control',
  readingKind: 'text',
  readingOptions: [
    { label: '', activityLevel: 0 },
    { label: '', activityLevel: 1 },
  ],
};

export function createFormValues(fields = NEW_EQUIPMENT_TYPE): EquipmentTypeFields {
  return fields.readingOptions.length > 0
    ? fields
    : { ...fields, readingOptions: NEW_EQUIPMENT_TYPE.readingOptions };
}
