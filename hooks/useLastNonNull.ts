import { useState } from 'react';

/**
 * Returns the most recent non-null `value`, so that a sheet or dialog keeps
 * its content while it animates out. `value` must be stable across renders.
 */
export function useLastNonNull<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
