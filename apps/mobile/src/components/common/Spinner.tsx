import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { SIZES } from '../../theme/metrics';
import { type ContentColor, useTheme } from '../../theme/theme';

interface SpinnerProps {
  color?: ContentColor;
  size?: number;
}

/** Decorative, like Icon. */
export function Spinner({ color = 'primary', size = SIZES.icon }: SpinnerProps): ReactElement {
  const { contentStyles } = useTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={contentStyles[color].color} />
    </View>
  );
}
