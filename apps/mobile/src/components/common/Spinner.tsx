import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SIZES } from '../../theme/metrics';
import { type ContentColor, resolveContentColor, useTheme } from '../../theme/theme';

interface SpinnerProps {
  color?: ContentColor;
  size?: number;
}

/** Decorative, like Icon. */
export function Spinner({ color = 'primary', size = SIZES.icon }: SpinnerProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={resolveContentColor(theme, color)} />
    </View>
  );
}
