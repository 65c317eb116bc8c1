import { type ComponentType, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import type { IconName } from '../../../types/icon';
import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';
import type { PickerProps } from '../picker-props';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

interface ParsedTextFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  placeholder: string;
  maskText: (text: string) => string;
  /** Returns null for text that is not a value. It must accept its own results. */
  parseText: (text: string) => string | null;
  formatValue?: (value: string) => string;
  pickerIcon: IconName;
  pickerLabel: string;
  Picker: ComponentType<PickerProps>;
}

/**
 * A value that is typed or picked. The form holds the parsed value, null for a blank field, or
 * the unparsable text, which the schema then reports.
 */
export function ParsedTextField<Values extends FieldValues, Output>({
  placeholder,
  maskText,
  parseText,
  formatValue = (value) => value,
  pickerIcon,
  pickerLabel,
  Picker,
  ...fieldProps
}: ParsedTextFieldProps<Values, Output>): ReactElement {
  const field = useField<string, Values, Output>(fieldProps);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The typed text is displayed until blur, or until something else changes the value.
  const [typed, setTyped] = useState<{ text: string; value: string | null }>();

  function changeText(rawText: string): void {
    const text = maskText(rawText);
    const value = parseText(text) ?? (text.trim() || null);
    setTyped({ text, value });
    field.onChange(value);
  }

  return (
    <FieldFrame {...field.frameProps}>
      <InputBox
        {...field.submitProps}
        ref={field.ref}
        label={fieldProps.label}
        placeholder={placeholder}
        inputMode="numeric"
        value={typed?.value === field.value ? typed.text : formatValue(field.value ?? '')}
        readOnly={field.disabled}
        hasError={!!field.frameProps.error}
        onChangeText={changeText}
        onBlur={() => {
          setTyped(undefined);
          field.onBlur();
        }}
        style={styles.input}
        trailing={
          <IconButton
            icon={pickerIcon}
            label={pickerLabel}
            disabled={field.disabled}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(true);
            }}
          />
        }
      />
      {isPickerOpen && (
        <Picker
          title={fieldProps.label}
          value={parseText(field.value ?? '')}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ input: { paddingRight: 0 } });
