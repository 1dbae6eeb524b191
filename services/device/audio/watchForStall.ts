import type { Unsubscribe } from '@/services/system/Unsubscribe';

export const STALL_TIMEOUT_MS = 2000;
const CHECK_INTERVAL_MS = 250;

/**
 * Calls `onStall` once if `getProgress` keeps its value for STALL_TIMEOUT_MS.
 * On iOS the library only logs a failed restart of its engine. Counting checks
 * instead of time keeps a busy JS thread from looking like a stall.
 */
export function watchForStall(
  getProgress: () => number,
  onStall: () => void,
): Unsubscribe {
  let lastProgress = getProgress();
  let stalledCheckCount = 0;
  const timerId = setInterval(() => {
    const progress = getProgress();
    stalledCheckCount = progress === lastProgress ? stalledCheckCount + 1 : 0;
    lastProgress = progress;
    if (stalledCheckCount * CHECK_INTERVAL_MS >= STALL_TIMEOUT_MS) {
      clearInterval(timerId);
      onStall();
    }
  }, CHECK_INTERVAL_MS);
  return () => clearInterval(timerId);
}
