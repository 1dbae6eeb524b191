import type { BandStatus } from '@/core/decoder/types';
import type { NoTextReason } from '@/core/transcript/noTextReason';

import type { Diagnosis } from './types';

export const DIAGNOSIS_INTERVAL_MS = 1000;
/** Consecutive statuses with one reason, so that the explanation is steady. */
const MIN_RUN_LENGTH = 5;
/** A quiet band is normal, and is explained later. */
const MIN_NOISE_RUN_LENGTH = 20;
/** Silence and noise surround any sound, so they count less overall. */
const BACKGROUND_WEIGHT = 0.1;

/** Turns the decoder's facts about the band into one reason for having no text. */
export class NoTextDiagnoser {
  private diagnosis: Diagnosis = { currentReason: null, overallReason: null };
  private readonly weights = new Map<NoTextReason, number>();
  private runReason: NoTextReason | null = null;
  private runLength = 0;
  private hasText = false;

  /** Call for each received word. */
  reportText(): void {
    this.hasText = true;
    this.runLength = 0;
  }

  /** Returns the diagnosis if `status` has changed it. */
  addStatus(status: BandStatus): Diagnosis | null {
    const reason = findReason(status);
    const isBackground = reason === 'silence' || reason === 'noise';
    this.weights.set(
      reason,
      (this.weights.get(reason) ?? 0) + (isBackground ? BACKGROUND_WEIGHT : 1),
    );
    this.runLength = reason === this.runReason ? this.runLength + 1 : 1;
    this.runReason = reason;

    const minLength =
      reason === 'noise' ? MIN_NOISE_RUN_LENGTH : MIN_RUN_LENGTH;
    const previous = this.diagnosis;
    this.diagnosis = {
      currentReason: this.runLength >= minLength ? reason : null,
      overallReason: this.hasText ? null : this.findDominantReason(),
    };
    return this.diagnosis.currentReason === previous.currentReason &&
      this.diagnosis.overallReason === previous.overallReason
      ? null
      : this.diagnosis;
  }

  private findDominantReason(): NoTextReason {
    const [[reason]] = [...this.weights].sort(
      ([, first], [, second]) => second - first,
    );
    return reason;
  }
}

/** Clipping creates tones of its own, so it precedes the facts about tones. */
function findReason(status: BandStatus): NoTextReason {
  if (status.isSilent) {
    return 'silence';
  }
  if (status.isClipping) {
    return 'clipping';
  }
  if (status.outOfRangeToneHz !== null) {
    return 'toneOutOfRange';
  }
  if (status.nonMorseToneHz !== null) {
    return 'notMorse';
  }
  return status.steadyToneHz === null ? 'noise' : 'steadyTone';
}
