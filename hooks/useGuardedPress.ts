import { createContext, use, useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { DoubleTapGuard, type Tap } from '@/core/input/DoubleTapGuard';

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
  const tapCountAtChangeRef = useRef(0);

  useLayoutEffect(() => {
    tapCountAtChangeRef.current = guard.getTapCount();
  }, [guard, label, isDisabled]);

  return (event) => {
    if (guard.acceptTap(readTap(event), tapCountAtChangeRef.current)) {
      onPress(event);
    }
  };
}

/**
 * The touch's own time does not depend on how long the JS thread was busy. A
 * press by a screen reader or a keyboard has no position.
 */
function readTap(event?: GestureResponderEvent): Tap {
  return {
    timeMs: event?.timeStamp ?? performance.now(),
    x: event?.nativeEvent?.pageX ?? 0,
    y: event?.nativeEvent?.pageY ?? 0,
  };
}
