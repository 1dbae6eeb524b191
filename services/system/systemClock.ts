import type { Clock } from './Clock';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
