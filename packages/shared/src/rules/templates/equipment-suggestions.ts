import type { z } from 'zod';

import type { equipmentTypeFieldsSchema } from '../../schemas/catalog';
import type { Locale } from '../../schemas/company';

type SuggestionKey = 'baitStation' | 'glueBoard' | 'lightTrap' | 'snapTrap' | 'waterTank';

/** Common equipment with its usual readings. A company adds the ones that it uses. */
export function getEquipmentSuggestions(
  locale: Locale,
): Record<SuggestionKey, z.infer<typeof equipmentTypeFieldsSchema>> {
  const selectText = (portuguese: string, english: string): string =>
    ({ 'pt-BR': portuguese, en: english })[locale];

  return {
    baitStation: {
      name: selectText('Porta-isca', 'Bait station'),
      valueLabel: selectText('Isca', 'Bait'),
      category: 'pest_control',
      readingKind: 'options',
      readingOptions: [
        { label: selectText('Intacta', 'Intact'), activityLevel: 0 },
        { label: selectText('Consumo parcial', 'Partly consumed'), activityLevel: 1 },
        { label: selectText('Consumo total', 'Fully consumed'), activityLevel: 2 },
        { label: selectText('Ausente', 'Missing'), activityLevel: null },
        { label: selectText('Substituída', 'Replaced'), activityLevel: 0 },
      ],
    },
    glueBoard: {
      name: selectText('Placa adesiva', 'Glue trap'),
      valueLabel: selectText('Capturas', 'Captures'),
      category: 'pest_control',
      readingKind: 'count',
      readingOptions: [],
    },
    lightTrap: {
      name: selectText('Armadilha luminosa', 'Light trap'),
      valueLabel: selectText('Insetos', 'Insects'),
      category: 'pest_control',
      readingKind: 'count',
      readingOptions: [],
    },
    snapTrap: {
      name: selectText('Armadilha mecânica', 'Snap trap'),
      valueLabel: selectText('Estado', 'State'),
      category: 'pest_control',
      readingKind: 'options',
      readingOptions: [
        { label: selectText('Armada', 'Set'), activityLevel: 0 },
        { label: selectText('Disparada', 'Triggered'), activityLevel: 1 },
        { label: selectText('Com captura', 'With capture'), activityLevel: 2 },
      ],
    },
    waterTank: {
      name: selectText('Reservatório', 'Water tank'),
      valueLabel: selectText(
        'Volume (L), cloro residual (mg/L)',
        'Volume (L), residual chlorine (mg/L)',
      ),
      category: 'cleaning',
      readingKind: 'text',
      readingOptions: [],
    },
  };
}
