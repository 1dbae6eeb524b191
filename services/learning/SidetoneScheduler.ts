import type { KeyedOscillator } from '@/services/audio/Sidetone';

/**
 * Moves touch times onto the audio clock with one offset, so that a late event
 * or timer does not change the rhythm that is heard.
 */
export class SidetoneScheduler {
  private offsetMs = 0;
  private lastEdgeMs = 0;

  constructor(private readonly oscillator: KeyedOscillator) {}

  /** Makes `touchMs` sound `delayMs` from now. */
  anchor(touchMs: number, delayMs: number): void {
    this.offsetMs = this.oscillator.getEarliestTimeMs() + delayMs - touchMs;
  }

  /** An edge that is already late delays all later ones, which keeps marks whole. */
  scheduleEdge(isKeyed: boolean, touchMs: number): void {
    this.lastEdgeMs = Math.max(
      touchMs + this.offsetMs,
      this.oscillator.getEarliestTimeMs(),
      this.lastEdgeMs,
    );
    this.offsetMs = this.lastEdgeMs - touchMs;
    this.oscillator.setKeyed(isKeyed, this.lastEdgeMs);
  }
}
