import type { ReactElement } from 'react';
import { View } from 'react-native';

import { normalizeSearchText } from '@suindara/shared/formats/search-text';
import { getEquipmentSuggestions } from '@suindara/shared/rules/templates/equipment-suggestions';

import { useCompany } from '../../hooks/useCompany';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useRows } from '../../hooks/useRows';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { describeReading } from './describe-reading';

/** The common equipment types that the catalog lacks. One tap adds one. */
export function EquipmentSuggestions(): ReactElement | null {
  const { t } = useTranslation('catalogs');
  const styles = useStyles();
  const { documentLocale } = useCompany();
  const { saveRow } = useRowWriter('equipmentTypes');
  const isReadOnly = useIsReadOnly();
  const existingNames = useRows('equipmentTypes').map(({ name }) => normalizeSearchText(name));
  const suggestions = Object.values(getEquipmentSuggestions(documentLocale)).filter(
    ({ name }) => !existingNames.includes(normalizeSearchText(name)),
  );
  if (isReadOnly || suggestions.length === 0) return null;

  return (
    <View style={styles.container}>
      <Section title={t('equipmentTypes.suggestions')}>
        <RowGroup>
          {suggestions.map((suggestion) => (
            <ListRow
              key={suggestion.name}
              aria-label={t('equipmentTypes.addSuggestion', { name: suggestion.name })}
              title={suggestion.name}
              description={describeReading(suggestion, t)}
              trailing={<Icon name="plus-circle-outline" color="primary" />}
              onPress={() => saveRow(undefined, suggestion)}
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { paddingTop: spacing.lg },
}));
