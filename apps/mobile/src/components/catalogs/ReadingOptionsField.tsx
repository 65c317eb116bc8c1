import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_LIST_LENGTH } from '@suindara/shared/schemas/limits';

import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Button } from '../common/Button';
import { FieldRow } from '../common/form/FieldRow';
import { SelectField } from '../common/form/SelectField';
import { TextField } from '../common/form/TextField';
import { IconButton } from '../common/IconButton';
import type { EquipmentTypeFields } from './equipment-type-form';

const ACTIVITY_LEVELS = [
  [0, 'none'],
  [1, 'low'],
  [2, 'high'],
  [null, 'unknown'],
] as const;

export function ReadingOptionsField({
  control,
}: {
  control: Control<EquipmentTypeFields>;
}): ReactElement {
  const { t } = useTranslation('catalogs', { keyPrefix: 'readingOptions' });
  const styles = useStyles();
  const isReadOnly = useIsReadOnly();
  const { fields, append, remove } = useFieldArray({ control, name: 'readingOptions' });
  const activityOptions = ACTIVITY_LEVELS.map(([value, name]) => ({
    value,
    label: t(`activityLevels.${name}`),
  }));

  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.option}>
          <View style={styles.fields}>
            <FieldRow>
              <TextField
                control={control}
                name={`readingOptions.${index}.label`}
                label={t('label', { number: index + 1 })}
              />
              <SelectField
                control={control}
                name={`readingOptions.${index}.activityLevel`}
                label={t('activity')}
                options={activityOptions}
              />
            </FieldRow>
          </View>
          {!isReadOnly && fields.length > 1 && (
            <IconButton
              icon="trash-can-outline"
              label={t('remove', { number: index + 1 })}
              onPress={() => remove(index)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
      {!isReadOnly && fields.length < MAX_LIST_LENGTH && (
        <Button
          icon="plus"
          label={t('add')}
          onPress={() => append({ label: '', activityLevel: null })}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  fields: { flex: 1 },
  removeButton: { marginTop: spacing.xxl, marginRight: -spacing.sm },
}));
