import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';

/** Returns the same reference for as long as `value` stays deeply equal. */
export function useStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isDeepEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
