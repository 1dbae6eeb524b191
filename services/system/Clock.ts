import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** Milliseconds from an arbitrary origin, for measuring durations. */
  getMonotonicMs(): number;
  /** Android suspends timers while the app is in the background. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
  /** Resolves once pending touches, audio buffers and frames have run. */
  yieldToEventLoop(): Promise<void>;
}
