import type { ReactNode, Ref } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';

export interface PressableProps extends ViewProps {
  /** `event` is absent for a key press. */
  onPress: (event?: GestureResponderEvent) => void;
  onPressIn?: () => void;
  disabled?: boolean;
  children: ReactNode;
  ref?: Ref<View>;
}
