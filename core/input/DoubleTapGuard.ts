/** Longer than a double tap, and shorter than a reaction to a new control. */
export const DOUBLE_TAP_INTERVAL_MS = 350;
/** Android's limit on the distance between the taps of a double tap. */
const DOUBLE_TAP_DISTANCE_PT = 100;

export interface Tap {
  timeMs: number;
  /** Position on the screen, in points. */
  x: number;
  y: number;
}

/** Recognizes a tap that was aimed at the control which was there before. */
export class DoubleTapGuard {
  private tapCount = 0;
  private lastTap: Tap = { timeMs: -Infinity, x: 0, y: 0 };

  /** Returns the number of accepted taps, on all controls. */
  getTapCount(): number {
    return this.tapCount;
  }

  /**
   * Returns whether `tap` counts. `tapCountAtChange` is the tap count at the
   * time when the tapped control got its present meaning.
   */
  acceptTap(tap: Tap, tapCountAtChange: number): boolean {
    if (tapCountAtChange === this.tapCount && isDoubleTap(this.lastTap, tap)) {
      return false;
    }
    this.tapCount++;
    this.lastTap = tap;
    return true;
  }
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_DISTANCE_PT
  );
}
