import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import type { PressableProps } from './pressable-props';

const HAS_RIPPLE = Platform.OS === 'android';

export function NativePressable({ children, ...pressableProps }: PressableProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      {...pressableProps}
      android_ripple={{ color: colors.pressOverlay, foreground: true }}
    >
      {HAS_RIPPLE
        ? children
        : ({ pressed }) => (
            <>
              {children}
              {pressed && <View style={styles.overlay} />}
            </>
          )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    backgroundColor: colors.pressOverlay,
  },
}));
