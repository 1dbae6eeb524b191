import { createContext, use, useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { DoubleTapGuard } from '@/core/input/DoubleTapGuard';

/** One guard serves all controls, because the second tap may hit any of them. */
export const DoubleTapGuardContext = createContext(new DoubleTapGuard());

/**
 * Returns a press handler that calls `onPress`, except for the second tap of a
 * double tap whose first tap mounted, enabled or relabelled this control.
 */
export function useGuardedPress(
  onPress: (event: GestureResponderEvent) => void,
  label: string | undefined,
  isDisabled: boolean,
): (event: GestureResponderEvent) => void {
  const guard = use(DoubleTapGuardContext);
  const pressCountAtChangeRef = useRef(0);

  useLayoutEffect(() => {
    pressCountAtChangeRef.current = guard.getPressCount();
  }, [guard, label, isDisabled]);

  return (event) => {
    // The touch's own time does not depend on how long the JS thread was busy.
    const timeMs = event?.timeStamp ?? performance.now();
    if (guard.acceptPress(timeMs, pressCountAtChangeRef.current)) {
      onPress(event);
    }
  };
}
