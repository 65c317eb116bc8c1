import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import { acceptPress } from './double-tap';

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | 'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut'
> {
  /** May be async: presses are ignored until it settles, and a rejection shows in a snackbar. */
  onPress: () => unknown;
  onLongPress?: () => void;
  /** False makes a double tap one press. */
  isRepeatable?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: a button of at least 48 points with pressed and hover feedback. */
export function Touchable({
  role = 'button',
  onPress,
  isRepeatable = true,
  style,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { run } = useAsyncAction(onPress);

  // react-native-web activates on Space only when the role is button.
  const keyboardProps = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent): void {
        if (event.key !== ' ' || event.target !== event.currentTarget) return;
        event.preventDefault();
        if (!pressableProps.disabled) run();
      },
    };

  return (
    <TouchableRipple
      {...pressableProps}
      {...keyboardProps}
      role={role}
      borderless
      rippleColor={colors.pressOverlay}
      underlayColor={colors.pressOverlay}
      onPress={(event) => acceptPress(event, run, isRepeatable) && run()}
      style={[styles.target, style]}
    >
      {({ hovered }) => (
        <>
          {hovered && <View style={styles.hoverOverlay} />}
          {children}
        </>
      )}
    </TouchableRipple>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    backgroundColor: 'transparent',
  },
  hoverOverlay: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.hoverOverlay,
    pointerEvents: 'none',
  },
}));
