import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  createCountReading,
  type ReadingValue,
  type StationEntry,
} from '@suindara/shared/rules/execution/station-readings';

import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';
import { useEditorActions } from '../execution/editors/editor-context';
import { getReadingTone } from './reading-tone';
import { ReadingChoices } from './ReadingChoices';
import { ReadingTag } from './ReadingTag';

const NUMBER_SIZE = 40;

interface StationCardProps extends Omit<StationEntry, 'reading'> {
  reading: ReadingValue | undefined;
  isEditable: boolean;
  /** Shows the one-tap readings in place of the recorded value. */
  isExpanded: boolean;
  onRead: (stationId: string, reading: ReadingValue) => void;
}

export const StationCard = memo(function StationCard({
  station,
  equipmentType,
  reading,
  isEditable,
  isExpanded,
  onRead,
}: StationCardProps): ReactElement {
  const { t } = useTranslation('stations');
  const styles = useStyles();
  const { fillStyles } = useTheme();
  const { openEditor } = useEditorActions();
  const { number, location } = station;
  const editStation = (): void => openEditor('station', station.id);

  return (
    <Card role="group" aria-label={t('station', { number })} style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.number, reading && fillStyles[getReadingTone(reading)]]}>
          <Text variant="heading" color={reading ? 'onFill' : 'text'}>
            {number}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{location || t('station', { number })}</Text>
          <View style={styles.description}>
            <Text variant="small" color="secondary">
              {equipmentType.name}
            </Text>
            {reading && !isExpanded && (
              <ReadingTag reading={reading} valueLabel={equipmentType.valueLabel} />
            )}
          </View>
        </View>
        {isEditable && (
          <IconButton
            icon="pencil-outline"
            label={t('edit', { number })}
            onPress={editStation}
            style={styles.editButton}
          />
        )}
      </View>
      {isExpanded && (
        <ReadingChoices
          equipmentType={equipmentType}
          selectedValue={reading?.value}
          onSelect={(value) => onRead(station.id, value)}
        >
          {equipmentType.readingKind === 'count' && (
            <Stepper
              key={station.id}
              label={equipmentType.valueLabel ?? t('count')}
              value={reading?.activity ?? null}
              onChange={(count) => onRead(station.id, createCountReading(count))}
            />
          )}
          {equipmentType.readingKind === 'text' && (
            <Button label={t('enterReading')} onPress={editStation} />
          )}
        </ReadingChoices>
      )}
    </Card>
  );
}, isDeepEqual);

const useStyles = createStyles(({ tones, spacing, radii }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.cell,
    backgroundColor: tones.neutral.tint,
  },
  texts: { flex: 1 },
  description: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  editButton: { margin: -spacing.sm },
}));
