import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZES } from '../../theme/metrics';
import { type ContentColor, resolveContentColor, useTheme } from '../../theme/theme';
import type { IconName } from '../../types/icon';

interface IconProps {
  name: IconName;
  color?: ContentColor;
  size?: number;
}

/** Decorative: the text or the control beside it carries the meaning for assistive technology. */
export function Icon({ name, color = 'secondary', size = SIZES.icon }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={resolveContentColor(theme, color)}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
