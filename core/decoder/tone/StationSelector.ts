import { FRAMES_PER_BLOCK } from '@/core/decoder/frames';

import type { Peak } from './PeakFinder';

/** What the selector needs to know about the station being copied. */
export interface FollowedStation {
  toneHz: number;
  /** Frame at which the tone was selected. */
  selectedFrame: number;
  /** End of its latest character; null until one has passed the squelch. */
  lastActiveFrame: number | null;
  /** Recent power of its peak. */
  power: number;
}

/** A peak this near is inside the demodulator's filter, so it is the same channel. */
export const SAME_TONE_HZ = 40;
/** Silence after which a reply on another tone is followed. */
const REPLY_WAIT_FRAMES = 150;
/** Silence after which a neighbour, which sent during the over, is followed. */
export const RELEASE_FRAMES = 700;
/** A station just found gives way to one of this many times its power... */
const EARLY_TAKEOVER_RATIO = 1.6;
const EARLY_FRAMES = 300;
/** ...and an established one to this many times. */
const TAKEOVER_RATIO = 8;
/** A peak that had this share of its power during the over is no reply. */
const NEIGHBOR_POWER_RATIO = 0.1;

export function findPeakNear(
  peaks: readonly Peak[],
  toneHz: number,
): Peak | undefined {
  return peaks.find((peak) => Math.abs(peak.toneHz - toneHz) <= SAME_TONE_HZ);
}

/** Decides when to leave the followed station for another peak. */
export class StationSelector {
  /** The peaks of each recent block, latest first. */
  private readonly peakHistory: (readonly Peak[])[] = [];

  /** Call once a block. Returns the peak to change to, if any. */
  selectPeak(
    peaks: readonly Peak[],
    station: FollowedStation | null,
    frame: number,
  ): Peak | undefined {
    this.peakHistory.unshift(peaks);
    this.peakHistory.splice(RELEASE_FRAMES / FRAMES_PER_BLOCK);
    if (!station) return peaks[0];

    const { toneHz, lastActiveFrame } = station;
    const rivals = peaks.filter(
      (peak) => Math.abs(peak.toneHz - toneHz) > SAME_TONE_HZ,
    );
    if (lastActiveFrame === null) {
      const power = findPeakNear(peaks, toneHz)?.power ?? 0;
      return rivals.find((peak) => peak.power > EARLY_TAKEOVER_RATIO * power);
    }
    const ratio =
      frame - station.selectedFrame < EARLY_FRAMES
        ? EARLY_TAKEOVER_RATIO
        : TAKEOVER_RATIO;
    const idleFrames = frame - lastActiveFrame;
    return rivals.find(
      (peak) =>
        peak.power > ratio * station.power ||
        (idleFrames > REPLY_WAIT_FRAMES && this.isReply(peak, idleFrames)),
    );
  }

  private isReply(peak: Peak, idleFrames: number): boolean {
    const peaksDuringOver =
      this.peakHistory[Math.floor(idleFrames / FRAMES_PER_BLOCK)] ?? [];
    const earlierPower = findPeakNear(peaksDuringOver, peak.toneHz)?.power ?? 0;
    return earlierPower < NEIGHBOR_POWER_RATIO * peak.power;
  }
}
