import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useActionHandler } from '../../hooks/useActionHandler';
import { recordInput } from '../../platform/input-priority';
import { SIZES } from '../../theme/metrics';
import { acceptPress } from './double-tap';
import { NativePressable } from './NativePressable';
import type { PressableProps } from './pressable-props';
import { WebPressable } from './WebPressable';

const Pressable = Platform.OS === 'web' ? WebPressable : NativePressable;

export interface TouchableProps extends PressableProps {
  /** May be async: presses are ignored until it settles, and a rejection shows in a snackbar. */
  onPress: () => unknown;
  /** False makes a double tap one press. */
  isRepeatable?: boolean;
}

/** The base of every control: a button of at least 48 points with pressed and hover feedback. */
export function Touchable({
  role = 'button',
  onPress,
  onPressIn,
  isRepeatable = true,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const handlePress = useActionHandler(onPress);
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPressIn={() => {
        recordInput();
        onPressIn?.();
      }}
      onPress={(event) => {
        recordInput();
        if (acceptPress(event, handlePress, isRepeatable)) handlePress();
      }}
      style={[styles.target, style]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, overflow: 'hidden' },
});
