/** Longer than a double tap, and shorter than a reaction to a new control. */
export const DOUBLE_TAP_INTERVAL_MS = 350;

/** Recognizes a tap that was aimed at the control which was there before. */
export class DoubleTapGuard {
  private pressCount = 0;
  private lastPressMs = -Infinity;

  /** Returns the number of accepted presses, on all controls. */
  getPressCount(): number {
    return this.pressCount;
  }

  /**
   * Returns whether the press counts. `pressCountAtChange` is the press count
   * at the time when the pressed control got its present meaning.
   */
  acceptPress(timeMs: number, pressCountAtChange: number): boolean {
    const isSecondTap =
      Math.abs(timeMs - this.lastPressMs) < DOUBLE_TAP_INTERVAL_MS;
    if (isSecondTap && pressCountAtChange === this.pressCount) {
      return false;
    }
    this.pressCount++;
    this.lastPressMs = timeMs;
    return true;
  }
}
