import { FRAMES_PER_BLOCK } from '@/core/decoder/frames';

import { type Peak, PEAK_WINDOW_FRAMES } from './PeakFinder';

/** What the selector needs to know about the station being followed. */
export interface StationState {
  toneHz: number;
  /** Recent power of its peak. */
  power: number;
  /** Whether any of its text has passed the squelch. */
  hasCopied: boolean;
  /** Frames since its last Morse, or since it was selected if there was none. */
  idleFrames: number;
}

/** A peak this near is inside the demodulator's filter, so it is the same channel. */
const SAME_TONE_HZ = 40;
/** Silence that ends an over: after it, a reply on another tone is followed. */
export const OVER_END_FRAMES = 120;
/** Silence after which any other peak is followed, even a neighbour. */
export const RELEASE_FRAMES = 700;
/**
 * A peak that had this share of its power during the over is a neighbour, not a
 * reply.
 */
const NEIGHBOR_POWER_RATIO = 0.1;
/**
 * Another station is at most 17 dB weaker; clicks and echoes of the station
 * itself are more.
 */
const MIN_RIVAL_POWER_RATIO = 0.02;
/** A tone that has given no text yet is left for one of this many times its power. */
const UNCOPIED_TAKEOVER_RATIO = 1.5;
/** A station is left during its over only for one of this many times its power... */
const TAKEOVER_RATIO = 2;
/** ...that has kept that up for longer than a short call would show in the peaks. */
const TAKEOVER_FRAMES = 300;
/**
 * Speech and music offer a new peak every second, and each change reads seconds
 * of audio again. After this many changes in about 20 s without text...
 */
const MAX_FREE_CHANGE_COUNT = 2.5;
const CHANGE_COUNT_DECAY_PER_BLOCK = 0.995;
/** ...a peak must stay the strongest for this long, within this many hertz. */
const PERSISTENCE_FRAMES = 200;
const PERSISTENCE_HZ = 6;

export function isSameTone(firstHz: number, secondHz: number): boolean {
  return Math.abs(firstHz - secondHz) <= SAME_TONE_HZ;
}

export function findPeakNear(
  peaks: readonly Peak[],
  toneHz: number,
): Peak | undefined {
  return peaks.find((peak) => isSameTone(peak.toneHz, toneHz));
}

/** Decides when to leave the followed station for another peak. */
export class StationSelector {
  /** The peaks of each recent block, latest first. */
  private readonly peakHistory: (readonly Peak[])[] = [];
  /**
   * The last tone that was followed for long and gave no text, such as a data
   * signal.
   */
  private rejectedToneHz = -Infinity;
  /** Decaying count of the changes of tone since text was last copied. */
  private changeCount = 0;

  /**
   * Call once a block, with the strongest peak first. Returns the peak to
   * change to, if any.
   */
  selectPeak(
    peaks: readonly Peak[],
    station: StationState | null,
  ): Peak | undefined {
    this.peakHistory.unshift(peaks);
    this.peakHistory.splice(RELEASE_FRAMES / FRAMES_PER_BLOCK + 1);

    const peak = this.findCandidate(peaks, station);
    if (station?.hasCopied && station.idleFrames < OVER_END_FRAMES) {
      this.changeCount = 0;
    }
    this.changeCount *= CHANGE_COUNT_DECAY_PER_BLOCK;
    if (!peak || (this.isBandCluttered() && !this.isPersistent(peak))) {
      return undefined;
    }
    this.changeCount++;
    return peak;
  }

  /** True while the band seems to hold speech or music. */
  isBandCluttered(): boolean {
    return this.changeCount > MAX_FREE_CHANGE_COUNT;
  }

  private findCandidate(
    peaks: readonly Peak[],
    station: StationState | null,
  ): Peak | undefined {
    const ownPower =
      (station && findPeakNear(peaks, station.toneHz)?.power) ?? 0;
    if (ownPower === 0) this.rejectedToneHz = -Infinity;
    if (!station) return peaks[0];

    const rivals = peaks.filter(
      ({ toneHz, power }) =>
        !isSameTone(toneHz, station.toneHz) &&
        !isSameTone(toneHz, this.rejectedToneHz) &&
        power >
          MIN_RIVAL_POWER_RATIO *
            (station.hasCopied ? station.power : ownPower),
    );
    if (station.idleFrames > RELEASE_FRAMES && rivals.length > 0) {
      this.rejectedToneHz = ownPower > 0 ? station.toneHz : -Infinity;
      return rivals[0];
    }
    if (!station.hasCopied) {
      return rivals.find(
        (peak) => peak.power > UNCOPIED_TAKEOVER_RATIO * ownPower,
      );
    }
    // Without a peak of its own, the channel hears only what leaks in from beside it.
    const idleFrames =
      ownPower > 0
        ? station.idleFrames
        : Math.max(station.idleFrames, PEAK_WINDOW_FRAMES);
    return rivals.find(
      (peak) =>
        this.isReply(peak, idleFrames) || this.isDominant(peak, station),
    );
  }

  private isReply(peak: Peak, idleFrames: number): boolean {
    return (
      idleFrames >= OVER_END_FRAMES &&
      this.getPastPower(peak, idleFrames) < NEIGHBOR_POWER_RATIO * peak.power
    );
  }

  private isDominant(peak: Peak, { power }: StationState): boolean {
    return (
      peak.power > TAKEOVER_RATIO * power &&
      this.getPastPower(peak, TAKEOVER_FRAMES) >
        NEIGHBOR_POWER_RATIO * peak.power
    );
  }

  private isPersistent({ toneHz }: Peak): boolean {
    return this.peakHistory
      .slice(0, PERSISTENCE_FRAMES / FRAMES_PER_BLOCK)
      .every(
        (peaks) =>
          peaks.length > 0 &&
          Math.abs(peaks[0].toneHz - toneHz) < PERSISTENCE_HZ,
      );
  }

  private getPastPower({ toneHz }: Peak, ageFrames: number): number {
    const peaks =
      this.peakHistory[Math.floor(ageFrames / FRAMES_PER_BLOCK)] ?? [];
    return findPeakNear(peaks, toneHz)?.power ?? 0;
  }
}
