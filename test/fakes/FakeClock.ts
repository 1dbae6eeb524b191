import { flushPromises } from '@/test/flushPromises';

const DEFAULT_TIME_MS = Date.UTC(2027, 0, 8, 1, 30);

/** A Clock whose time moves only through `advance` and `stall`. */
export class FakeClock {
  timeMs = DEFAULT_TIME_MS;
  /** Simulated computation time between two readings of the monotonic clock. */
  monotonicStepMs = 1;
  #monotonicMs = 0;
  #timers = new Set();

  getTimeMs() {
    return this.timeMs;
  }

  getMonotonicMs() {
    this.#monotonicMs += this.monotonicStepMs;
    return this.#monotonicMs;
  }

  setTimer(callback, delayMs) {
    const timer = { callback, dueMs: this.timeMs + delayMs };
    this.#timers.add(timer);
    return () => this.#timers.delete(timer);
  }

  yieldToEventLoop() {
    return flushPromises();
  }

  /** Moves time forward and runs each timer when it is due. */
  async advance(durationMs) {
    const endMs = this.timeMs + durationMs;
    await flushPromises();
    for (
      let timer = this.#findNextTimer(endMs);
      timer;
      timer = this.#findNextTimer(endMs)
    ) {
      this.#timers.delete(timer);
      this.stall(Math.max(0, timer.dueMs - this.timeMs));
      timer.callback();
      await flushPromises();
    }
    this.stall(Math.max(0, endMs - this.timeMs));
  }

  /** Moves time forward without running timers, as a busy JS thread does. */
  stall(durationMs) {
    this.timeMs += durationMs;
    this.#monotonicMs += durationMs;
  }

  #findNextTimer(endMs) {
    return [...this.#timers]
      .filter((timer) => timer.dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }
}
