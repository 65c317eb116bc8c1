import type { ReactElement } from 'react';

import {
  findInactiveReading,
  type StationEntry,
} from '@suindara/shared/rules/execution/station-readings';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCompany } from '../../hooks/useCompany';
import { useTranslation } from '../../hooks/useTranslation';
import { PrimaryAction } from '../common/PrimaryAction';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import type { RowWrite } from '../execution/useOrderWriter';
import { buildReadingWrite } from './reading-writes';
import { ReadingChoices } from './ReadingChoices';

interface MarkRestSheetProps {
  /** The stations without a reading. */
  entries: StationEntry[];
  onMark: (writes: RowWrite[]) => Promise<void>;
  onClose: () => void;
}

/** Gives one reading to the stations of a type, or each type's inactive reading to all of them. */
export function MarkRestSheet({ entries, onMark, onClose }: MarkRestSheetProps): ReactElement {
  const { t } = useTranslation('stations');
  const { documentLocale } = useCompany();
  const { run: markStations, isSlow } = useAsyncAction(onMark);
  const equipmentTypes = [...new Set(entries.map((entry) => entry.equipmentType))];

  function markInactive(): void {
    const textReading = { value: t('markRest.noActivity', { lng: documentLocale }), activity: 0 };
    markStations(
      entries.map((entry) =>
        buildReadingWrite(entry, findInactiveReading(entry.equipmentType) ?? textReading),
      ),
    );
  }

  return (
    <Sheet
      title={t('markRest.action')}
      onClose={onClose}
      footer={
        <PrimaryAction
          icon="check-all"
          label={t('markRest.noActivity')}
          isLoading={isSlow}
          onPress={markInactive}
        />
      }
    >
      {equipmentTypes.map((equipmentType) => {
        const typeEntries = entries.filter((entry) => entry.equipmentType === equipmentType);
        return (
          <Section
            key={equipmentType.id}
            title={t('markRest.group', { name: equipmentType.name, count: typeEntries.length })}
          >
            <ReadingChoices
              equipmentType={equipmentType}
              onSelect={(reading) =>
                markStations(typeEntries.map((entry) => buildReadingWrite(entry, reading)))
              }
            />
          </Section>
        );
      })}
    </Sheet>
  );
}
