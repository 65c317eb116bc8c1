import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { normalizeSearchText } from '@suindara/shared/formats/search-text';
import { getEquipmentSuggestions } from '@suindara/shared/rules/templates/equipment-suggestions';

import { useCompany } from '../../hooks/useCompany';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useRows } from '../../hooks/useRows';
import { useSaveOperations } from '../../hooks/useSaveOperations';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/create-styles';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { describeReading } from './describe-reading';
import type { EquipmentTypeFields } from './equipment-type-form';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** The common equipment types that the catalog lacks. One tap adds one. */
export function EquipmentSuggestions(): ReactElement | null {
  const { t } = useTranslation('catalogs');
  const { random } = useServices();
  const { documentLocale } = useCompany();
  const saveOperations = useSaveOperations();
  const isReadOnly = useIsReadOnly();
  const existingNames = useRows('equipmentTypes').map(({ name }) => normalizeSearchText(name));
  const suggestions = Object.values(getEquipmentSuggestions(documentLocale)).filter(
    ({ name }) => !existingNames.includes(normalizeSearchText(name)),
  );
  if (isReadOnly || suggestions.length === 0) return null;

  const addEquipmentType = (payload: EquipmentTypeFields): Promise<void> =>
    saveOperations([{ table: 'equipmentTypes', rowId: random.createId(), op: 'upsert', payload }]);

  return (
    <DoubleTapGuard key={suggestions.length}>
      <Section title={t('equipmentTypes.suggestions')}>
        <RowGroup>
          {suggestions.map((suggestion) => (
            <ListRow
              key={suggestion.name}
              aria-label={t('equipmentTypes.addSuggestion', { name: suggestion.name })}
              title={suggestion.name}
              description={describeReading(suggestion, t)}
              trailing={<Icon name="plus-circle-outline" color="primary" />}
              onPress={() => addEquipmentType(suggestion)}
            />
          ))}
        </RowGroup>
      </Section>
    </DoubleTapGuard>
  );
}

/** Adding a suggestion moves another one under the finger, so taps wait after each mount. */
function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const isInteractive = useDelayedFlag(true, DOUBLE_TAP_INTERVAL_MS);
  return <View style={[styles.container, !isInteractive && styles.inert]}>{children}</View>;
}

const useStyles = createStyles(({ spacing }) => ({
  container: { paddingTop: spacing.lg },
  inert: { pointerEvents: 'box-only' },
}));
