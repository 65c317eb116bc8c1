import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

interface WindowTraits {
  /** A screen's own insets exclude the bars around it, but a modal covers those too. */
  insets: EdgeInsets;
  isMotionReduced: boolean;
}

export const WindowContext = createContext<WindowTraits>({
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  isMotionReduced: false,
});

/** What a modal must know about the window at its first render. */
export function WindowProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  const traits = useMemo(() => ({ insets, isMotionReduced }), [insets, isMotionReduced]);
  return <WindowContext value={traits}>{children}</WindowContext>;
}
