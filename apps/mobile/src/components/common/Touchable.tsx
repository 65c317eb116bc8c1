import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useActionHandler } from '../../hooks/useActionHandler';
import { recordInput } from '../../platform/input-priority';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import { acceptPress } from './double-tap';

const HAS_RIPPLE = Platform.OS === 'android';
/** Unlike React Native, react-native-web reports the start of a press 50 ms late by default. */
const PRESS_DELAY_PROPS = Platform.OS === 'web' && { delayPressIn: 0 };

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | 'onPress' | 'onPressOut'
> {
  /** May be async: presses are ignored until it settles, and a rejection shows in a snackbar. */
  onPress: () => unknown;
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
  onPressIn,
  isRepeatable = true,
  style,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const handlePress = useActionHandler(onPress);

  // react-native-web activates on Space only when the role is button.
  const keyboardProps = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent): void {
        if (event.key !== ' ' || event.target !== event.currentTarget) return;
        event.preventDefault();
        if (!pressableProps.disabled) handlePress();
      },
    };

  return (
    <Pressable
      {...pressableProps}
      {...keyboardProps}
      {...PRESS_DELAY_PROPS}
      role={role}
      android_ripple={{ color: colors.pressOverlay, foreground: true }}
      onPressIn={(event) => {
        recordInput();
        onPressIn?.(event);
      }}
      onPressOut={recordInput}
      onPress={(event) => acceptPress(event, handlePress, isRepeatable) && handlePress()}
      style={[styles.target, style]}
    >
      {({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => (
        <>
          {hovered && <View style={[styles.overlay, styles.hovered]} />}
          {children}
          {pressed && !HAS_RIPPLE && <View style={[styles.overlay, styles.pressed]} />}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, overflow: 'hidden' },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hovered: { backgroundColor: colors.hoverOverlay },
  pressed: { backgroundColor: colors.pressOverlay },
}));
