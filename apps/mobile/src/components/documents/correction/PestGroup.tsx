import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { CorrectionDraft } from '@suindara/shared/rules/correction-draft';
import { MAX_WARRANTY_DAYS } from '@suindara/shared/schemas/limits';

import { useRows } from '../../../hooks/useRows';
import { useTranslation } from '../../../hooks/useTranslation';
import { Button } from '../../common/Button';
import { StepperField } from '../../common/form/StepperField';
import { IconButton } from '../../common/IconButton';
import { OptionSheet } from '../../common/OptionSheet';
import { buildPestFields } from '../../execution/pests/pest-choices';
import { FieldGroup } from './FieldGroup';

const WARRANTY_STEP_DAYS = 30;

export function PestGroup({ isInitiallyExpanded }: { isInitiallyExpanded: boolean }): ReactElement {
  const { t } = useTranslation('documents');
  const { fields, append, remove } = useFieldArray<CorrectionDraft, 'orderPests'>({
    name: 'orderPests',
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pests = useRows('pests').filter(({ id }) => !fields.some(({ pestId }) => pestId === id));

  function appendPest(pestId: string): void {
    const pest = pests.find(({ id }) => id === pestId);
    if (pest) append(buildPestFields(pest), { shouldFocus: false });
  }

  return (
    <FieldGroup
      title={t('missing.items.targetPests')}
      summary={fields.map(({ pestName }) => pestName).join(', ')}
      names={['orderPests']}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      {fields.map(({ id, pestName: name }, index) => (
        <View key={id} style={styles.row}>
          <View style={styles.field}>
            <StepperField
              name={`orderPests.${index}.warrantyDays`}
              label={t('correction.warrantyDays', { name })}
              min={0}
              max={MAX_WARRANTY_DAYS}
              step={WARRANTY_STEP_DAYS}
            />
          </View>
          <IconButton
            icon="delete-outline"
            label={t('correction.removePest', { name })}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      <Button icon="plus" label={t('correction.addPest')} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <OptionSheet
          title={t('correction.addPest')}
          options={pests.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={appendPest}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
});
