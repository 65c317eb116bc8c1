import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ContentColor, resolveContentColor, useTheme } from '../../theme/theme';
import type { TextVariant } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        theme.typography[variant],
        { color: resolveContentColor(theme, color), textAlign: align },
        style,
      ]}
    />
  );
}
