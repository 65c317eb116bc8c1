import { type ReactElement, useId, useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { Icon } from '../Icon';
import { useInputBoxStyles } from '../InputBox';
import { OptionSheet, type OptionSheetProps } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

interface SelectFieldProps<Value, Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<OptionSheetProps<Value>, 'options' | 'createAction' | 'emptyState'> {
  placeholder?: string;
  /** Called after the user's choice is stored, to fill in dependent fields. */
  onChange?: (value: Value) => void;
}

/** One value from a list of any length, chosen in a sheet. */
export function SelectField<Value, Values extends FieldValues, Output>({
  options,
  createAction,
  emptyState,
  placeholder,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value, Values, Output>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const field = useField<Value, Values, Output>(fieldProps);
  const sheetId = useId();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = useMemo(
    () => options.find((option) => option.value === field.value)?.label,
    [options, field.value],
  );

  return (
    <FieldFrame {...field.frameProps}>
      <Touchable
        ref={field.ref}
        role="combobox"
        aria-label={fieldProps.label}
        aria-haspopup="dialog"
        aria-expanded={isOpen}
        aria-controls={isOpen ? sheetId : undefined}
        accessibilityValue={{ text: selectedLabel }}
        disabled={field.disabled}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[
          boxStyles.box,
          styles.box,
          !!field.frameProps.error && boxStyles.invalid,
          field.disabled && boxStyles.disabled,
        ]}
      >
        <Text style={[styles.value, selectedLabel === undefined && styles.placeholder]}>
          {selectedLabel ?? placeholder ?? t('fields.select')}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          id={sheetId}
          title={fieldProps.label}
          options={options}
          value={field.value}
          createAction={createAction}
          emptyState={emptyState}
          onChange={(value) => {
            field.onChange(value);
            onChange?.(value);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  box: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  value: { flex: 1 },
  placeholder: { color: colors.placeholder },
}));
