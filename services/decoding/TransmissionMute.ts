import type { Clock } from '@/services/system/Clock';

/** Covers the latency of output and input, and the echo of a room. */
const HOLD_DURATION_MS = 300;

/**
 * Determines which input is our own transmission. The hold is counted in
 * captured audio, because timers stop while an Android screen is locked.
 */
export class TransmissionMute {
  private remainingMs = 0;
  private lastBuffer = { arrivalMs: 0, durationMs: 0 };

  constructor(private readonly clock: Clock) {}

  beginTransmission(): void {
    this.remainingMs = Infinity;
  }

  endTransmission(): void {
    // The next buffer begins with audio that was captured before this call.
    const undeliveredMs = Math.min(
      this.clock.getMonotonicMs() - this.lastBuffer.arrivalMs,
      this.lastBuffer.durationMs,
    );
    this.remainingMs = undeliveredMs + HOLD_DURATION_MS;
  }

  /** Accounts for one buffer, and returns how many ms at its start are muted. */
  consumeBuffer(durationMs: number): number {
    this.lastBuffer = { arrivalMs: this.clock.getMonotonicMs(), durationMs };
    const mutedDurationMs = this.remainingMs;
    this.remainingMs = Math.max(0, this.remainingMs - durationMs);
    return mutedDurationMs;
  }
}
