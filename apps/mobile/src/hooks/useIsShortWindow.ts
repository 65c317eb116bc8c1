import { useWindowDimensions } from 'react-native';

const HEIGHT_BREAKPOINT = 520;

/** True where fixed bars would crowd out the content: a phone in landscape, or with large text. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < HEIGHT_BREAKPOINT;
}
