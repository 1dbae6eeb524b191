import type { Clock } from './Clock';

/** Leaves a quarter of a 60 Hz frame for touches and rendering. */
const SLICE_DURATION_MS = 12;

export class CancellationError extends Error {
  constructor() {
    super('The task was cancelled through its AbortSignal');
  }
}

/** Divides a long task on the JS thread into slices of about one frame. */
export class TimeSlicer {
  private sliceStartMs: number;

  constructor(
    private readonly clock: Clock,
    private readonly signal?: AbortSignal,
  ) {
    this.sliceStartMs = clock.getMonotonicMs();
  }

  /**
   * Call between small units of work. Yields to the event loop when the slice
   * has elapsed, and throws CancellationError once `signal` is aborted.
   */
  async yieldIfDue(): Promise<void> {
    if (this.clock.getMonotonicMs() - this.sliceStartMs >= SLICE_DURATION_MS) {
      await this.clock.yieldToEventLoop();
      this.sliceStartMs = this.clock.getMonotonicMs();
    }
    if (this.signal?.aborted) {
      throw new CancellationError();
    }
  }
}
