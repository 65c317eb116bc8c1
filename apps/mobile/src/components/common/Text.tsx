import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ContentColor, useTheme } from '../../theme/theme';
import type { TextVariant } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'center' | 'right';
}

/** Memoized, because most of the texts in a recycled list item or an updated screen stay the same. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { typography, contentStyles } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[typography[variant], contentStyles[color], align && alignStyles[align], style]}
    />
  );
});

const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
