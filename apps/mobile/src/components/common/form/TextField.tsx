import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { InputBox, type InputBoxProps } from '../InputBox';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';
import { TEXT_KINDS, type TextKind } from './text-kinds';
import { useField } from './useField';

export interface TextFieldProps<Values extends FieldValues, Output = Values>
  extends
    FieldProps<Values, Output>,
    Omit<InputBoxProps, 'value' | 'hasError' | 'ref' | 'onFocus' | 'onBlur'> {
  /** Selects the keyboard. `phone` and `taxId` also warn about an implausible value. */
  kind?: TextKind;
  /** Rewrites the text at each keystroke, such as to insert a separator. */
  maskText?: (text: string, previousText: string) => string;
  /** Rewrites the text when the field loses focus. */
  normalizeText?: (text: string) => string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  disabled,
  isOptional,
  hint,
  warning,
  kind = 'text',
  maskText,
  normalizeText = TEXT_KINDS[kind].normalizeText,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { label, multiline } = inputProps;
  const field = useField<string, Values, Output>({
    control,
    name,
    disabled,
    label,
    isOptional,
    hint,
  });
  const text = field.value ?? '';
  // The warning follows the text as of the last blur, so that it does not judge a partial value.
  const [committedText, setCommittedText] = useState(text);
  const kindWarning = text === committedText && text.trim() && TEXT_KINDS[kind].getWarning?.(text);

  function changeText(typedText: string): void {
    const nextText = maskText?.(typedText, text) ?? typedText;
    field.onChange(nextText);
    onChangeText?.(nextText);
  }

  function commitText(): void {
    const normalizedText = normalizeText?.(text) ?? text;
    if (normalizedText !== text && !field.disabled) field.onChange(normalizedText);
    setCommittedText(normalizedText);
    field.onBlur();
  }

  return (
    <FieldFrame {...field.frameProps} warning={warning || kindWarning}>
      <InputBox
        {...TEXT_KINDS[kind].keyboardProps}
        {...(!multiline && field.submitProps)}
        {...inputProps}
        ref={field.ref}
        value={text}
        readOnly={field.disabled}
        hasError={!!field.frameProps.error}
        onChangeText={changeText}
        onBlur={commitText}
      />
    </FieldFrame>
  );
}
