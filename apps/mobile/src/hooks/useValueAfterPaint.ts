import { useEffect, useState } from 'react';

/**
 * Follows `value` one frame later, so that a keystroke is painted before its results are rendered.
 * `useDeferredValue` cannot feed a FlashList, which mutates its layout in renders that React drops.
 */
export function useValueAfterPaint<Value>(value: Value): Value {
  const [paintedValue, setPaintedValue] = useState(value);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frameId = requestAnimationFrame(() => {
      timer = setTimeout(() => setPaintedValue(value));
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timer);
    };
  }, [value]);

  return paintedValue;
}
