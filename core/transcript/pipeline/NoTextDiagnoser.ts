import type { BandStatus } from '@/core/decoder/types';
import type { NoTextReason } from '@/core/transcript/noTextReason';

import type { Diagnosis } from './types';

export const DIAGNOSIS_INTERVAL_MS = 1000;
/** The current reason is the dominant one among this many statuses. */
const WINDOW_LENGTH = 10;
/** Statuses without text before a reason is given. A quiet band is normal. */
const MIN_STATUS_COUNT = 6;
const MIN_NOISE_STATUS_COUNT = 20;
/** Silence and noise surround any sound, so they count less. */
const BACKGROUND_WEIGHT = 0.28;
/** A voice's pitch is out of range too, but is never fixed for this long. */
const MIN_FIXED_TONE_STATUS_COUNT = 4;
const MAX_FIXED_TONE_SPREAD_HZ = 2;

type ReasonWeights = Map<NoTextReason, number>;

/** Turns the decoder's facts about the band into one reason for having no text. */
export class NoTextDiagnoser {
  private diagnosis: Diagnosis = { currentReason: null, overallReason: null };
  private readonly overallWeights: ReasonWeights = new Map();
  /** Since the last word, oldest first. */
  private recentReasons: NoTextReason[] = [];
  /** Of the latest statuses, since the last that had none. */
  private outOfRangeTonesHz: number[] = [];
  private hasText = false;

  /** Call for each received word. */
  reportText(): void {
    this.hasText = true;
    this.recentReasons = [];
  }

  /** Returns the diagnosis if `status` has changed it. */
  addStatus(status: BandStatus): Diagnosis | null {
    this.outOfRangeTonesHz =
      status.outOfRangeToneHz === null
        ? []
        : [...this.outOfRangeTonesHz, status.outOfRangeToneHz].slice(
            -MIN_FIXED_TONE_STATUS_COUNT,
          );
    const reason = findReason(status, isFixedTone(this.outOfRangeTonesHz));
    addWeight(this.overallWeights, reason);
    this.recentReasons = [...this.recentReasons, reason].slice(
      -MIN_NOISE_STATUS_COUNT,
    );

    const previous = this.diagnosis;
    this.diagnosis = {
      currentReason: this.findCurrentReason(),
      overallReason: this.hasText
        ? null
        : findDominantReason(this.overallWeights),
    };
    return this.diagnosis.currentReason === previous.currentReason &&
      this.diagnosis.overallReason === previous.overallReason
      ? null
      : this.diagnosis;
  }

  private findCurrentReason(): NoTextReason | null {
    const weights: ReasonWeights = new Map();
    this.recentReasons
      .slice(-WINDOW_LENGTH)
      .forEach((reason) => addWeight(weights, reason));
    const dominantReason = findDominantReason(weights);
    const minCount =
      dominantReason === 'noise' ? MIN_NOISE_STATUS_COUNT : MIN_STATUS_COUNT;
    return this.recentReasons.length >= minCount ? dominantReason : null;
  }
}

function addWeight(weights: ReasonWeights, reason: NoTextReason): void {
  const weight =
    reason === 'silence' || reason === 'noise' ? BACKGROUND_WEIGHT : 1;
  weights.set(reason, (weights.get(reason) ?? 0) + weight);
}

function findDominantReason(weights: ReasonWeights): NoTextReason {
  const [[reason]] = [...weights].sort(
    ([, first], [, second]) => second - first,
  );
  return reason;
}

function isFixedTone(tonesHz: number[]): boolean {
  return (
    tonesHz.length >= MIN_FIXED_TONE_STATUS_COUNT &&
    Math.max(...tonesHz) - Math.min(...tonesHz) <= MAX_FIXED_TONE_SPREAD_HZ
  );
}

/** Clipping creates tones of its own, so it precedes the facts about tones. */
function findReason(
  status: BandStatus,
  hasToneOutOfRange: boolean,
): NoTextReason {
  if (status.isSilent) {
    return 'silence';
  }
  if (status.isClipping) {
    return 'clipping';
  }
  if (hasToneOutOfRange) {
    return 'toneOutOfRange';
  }
  if (status.nonMorseToneHz !== null) {
    return 'notMorse';
  }
  return status.steadyToneHz === null ? 'noise' : 'steadyTone';
}
