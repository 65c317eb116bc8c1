import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { recordInput } from '../../platform/input-priority';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';

const MULTILINE_MIN_HEIGHT = 92;

export interface InputBoxProps extends Omit<TextInputProps, 'onChange'> {
  /** The accessible name. */
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/** The outlined text box, without a visible label or messages. */
export function InputBox({
  label,
  leading,
  trailing,
  hasError = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, tones, colorScheme } = useTheme();
  const boxStyles = useInputBoxStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = tones[hasError ? 'error' : 'primary'].color;

  return (
    <View
      style={[
        boxStyles.box,
        hasError && boxStyles.invalid,
        inputProps.readOnly && boxStyles.disabled,
        isFocused && { borderColor: focusColor, boxShadow: `inset 0 0 0 1px ${focusColor}` },
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        autoComplete="off"
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.placeholder}
        cursorColor={tones.primary.color}
        {...inputProps}
        onChange={recordInput}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
      />
      {trailing}
    </View>
  );
}

/** The outline, for controls that look like a text box. */
export const useInputBoxStyles = createStyles(({ colors, tones, radii, sizes }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: tones.error.color },
  disabled: { borderColor: colors.border, backgroundColor: colors.page },
}));

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: MULTILINE_MIN_HEIGHT, textAlignVertical: 'top' },
}));
