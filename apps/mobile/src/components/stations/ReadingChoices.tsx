import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  createCountReading,
  listOptionReadings,
  type ReadingValue,
} from '@suindara/shared/rules/execution/station-readings';
import type { EquipmentType } from '@suindara/shared/schemas/catalog';

import { useCompany } from '../../hooks/useCompany';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Chip } from '../common/Chip';
import { getReadingTone } from './reading-tone';

// The narrowest phone fits three options in a row, or a stepper between two choices.
const OPTION_WIDTH = 92;
const COUNT_CHOICE_WIDTH = 60;

interface ReadingChoicesProps {
  equipmentType: EquipmentType;
  selectedValue?: string;
  onSelect: (reading: ReadingValue) => unknown;
  /** A control for other values, placed before "No access". */
  children?: ReactNode;
}

/** The one-tap readings of an equipment type. */
export function ReadingChoices({
  equipmentType,
  selectedValue,
  onSelect,
  children,
}: ReadingChoicesProps): ReactElement {
  const { t } = useTranslation('stations');
  const styles = useStyles();
  const { documentLocale } = useCompany();
  const { fontScale } = useWindowDimensions();
  const isCount = equipmentType.readingKind === 'count';
  const readings = isCount ? [createCountReading(0)] : listOptionReadings(equipmentType);

  function renderChoice(reading: ReadingValue, label: string, key?: number): ReactElement {
    return (
      <Chip
        key={key}
        role="radio"
        label={label}
        tone={getReadingTone(reading)}
        isSelected={reading.value === selectedValue}
        onPress={() => onSelect(reading)}
        style={[
          styles.choice,
          { flexBasis: (isCount ? COUNT_CHOICE_WIDTH : OPTION_WIDTH) * fontScale },
        ]}
      />
    );
  }

  return (
    <View style={styles.choices}>
      {readings.map((reading, index) => renderChoice(reading, reading.value, index))}
      {children}
      {renderChoice(
        { value: t('noAccess', { lng: documentLocale }), activity: null },
        t('noAccess'),
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexGrow: 1,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
}));
