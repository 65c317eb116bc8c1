import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { SIZES } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

const VALUE_WIDTH = 64;
const DEFAULT_MAX = 99_999;

export interface StepperProps extends Pick<
  InputBoxProps,
  'label' | 'hasError' | 'ref' | 'onSubmitEditing'
> {
  /** Null shows an empty box. */
  value: number | null;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  disabled?: boolean;
}

/** An integer that is stepped with two buttons or typed. */
export function Stepper({
  value,
  onChange,
  min = 0,
  max = DEFAULT_MAX,
  step = 1,
  disabled,
  ...inputProps
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // Holds what is being typed, which may be empty or below `min` on the way to a valid value.
  const [typedText, setTypedText] = useState<string | null>(null);
  const { label } = inputProps;

  function changeValue(nextValue: number, text: string | null = null): void {
    setTypedText(nextValue > max ? null : text);
    onChange(Math.min(max, Math.max(min, nextValue)));
  }

  return (
    <View style={{ width: 2 * SIZES.touchTarget + VALUE_WIDTH * fontScale }}>
      <InputBox
        {...inputProps}
        value={typedText ?? value?.toString() ?? ''}
        inputMode="numeric"
        selectTextOnFocus
        readOnly={disabled}
        onChangeText={(text) => /^\d*$/.test(text) && changeValue(Number(text), text)}
        onBlur={() => setTypedText(null)}
        style={styles.input}
        leading={
          <IconButton
            icon="minus"
            color="primary"
            tabIndex={-1}
            label={t('fields.decrease', { label })}
            disabled={disabled || value === min}
            onPress={() => changeValue((value ?? 0) - step)}
          />
        }
        trailing={
          <IconButton
            icon="plus"
            color="primary"
            tabIndex={-1}
            label={t('fields.increase', { label })}
            disabled={disabled || value === max}
            onPress={() => changeValue((value ?? 0) + step)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, textAlign: 'center', fontWeight: TYPOGRAPHY.button.fontWeight },
});
