import type { KeyboardEvent, ReactElement } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import type { PressableProps } from './pressable-props';

const DATA_SET = { pressable: '' };
const ACTIVATION_KEYS = ['Enter', ' '];

/**
 * Leaves the hover and pressed states to CSS. The Pressable of react-native-web renders at each
 * hover, focus and press, and stays hovered when another screen covers it.
 */
export function WebPressable({
  onPress,
  onPressIn,
  disabled,
  ...viewProps
}: PressableProps): ReactElement {
  if (disabled) return <View tabIndex={-1} {...viewProps} aria-disabled />;

  const webProps = {
    dataSet: DATA_SET,
    onClick(event: GestureResponderEvent): void {
      event.stopPropagation();
      onPress(event);
    },
    onKeyDown(event: KeyboardEvent): void {
      // The role button is a <button>, for which the browser dispatches a click.
      if (viewProps.role === 'button' || !ACTIVATION_KEYS.includes(event.key)) return;
      if (event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
  return <View tabIndex={0} {...viewProps} {...webProps} onPointerDown={onPressIn} />;
}

/** The style sheet of every WebPressable. */
export function WebPressableStyles(): ReactElement {
  const { hoverOverlay, pressOverlay } = useTheme().colors;
  return (
    <style>{`
      [data-pressable] {
        cursor: pointer;
        touch-action: manipulation;
        -webkit-user-select: none;
        user-select: none;
      }
      [data-pressable]:active::after {
        content: '';
        position: absolute;
        inset: 0;
        pointer-events: none;
        background: ${pressOverlay};
      }
      @media (hover: hover) {
        [data-pressable]:hover {
          background-image: linear-gradient(${hoverOverlay}, ${hoverOverlay});
        }
      }
    `}</style>
  );
}
