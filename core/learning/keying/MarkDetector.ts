import { GoertzelBank } from '@/core/dsp/GoertzelBank';
import { convertSamplesToMs } from '@/core/dsp/sampleRate';
import { computeQuantile, computeSum } from '@/core/dsp/statistics';
import type { Mark } from '@/core/morse/keying';

import { shiftMarks, type DetectedKeying } from './marks';

/** 16 ms every 5 ms, in bins of 62.5 Hz from 250 to 3600 Hz. */
const FRAME_LENGTH = 128;
const HOP_LENGTH = 40;
const HOP_MS = convertSamplesToMs(HOP_LENGTH);
const FIRST_BIN = 3;
const BIN_COUNT = 57;

/** The tone and its level are estimated over this much audio. */
const WINDOW_MS = 6000;
/** A younger mark can still change, since later audio may show another tone. */
const SETTLING_MS = 3000;

/**
 * An oscillator's spectrum repeats exactly, which that of speech or of a key's
 * clack does not. A steady frame differs from an earlier one by at most this
 * share of its power.
 */
const STEADY_LAG_FRAMES = 3;
const MAX_STEADY_CHANGE = 0.01;
const MIN_STEADY_FRAME_COUNT = 4;
/** Of the frames in which the key is down. */
const MIN_STEADY_SHARE = 0.25;
/** Of a mark's power, in the tone's bin. A pure tone has 0.48 to 0.67. */
const MIN_TONE_SHARE = 0.12;
/** Of the tone's amplitude over that of its quietest tenth of frames. */
const MIN_CONTRAST = 10;
/** Contact bounce is shorter than this, and a dit at 60 WPM is longer. */
const MIN_INTERVAL_MS = 15;

interface Frame {
  amplitudes: Float32Array;
  totalPower: number;
  /** The strongest bin if the frame is steady, otherwise null. */
  steadyBin: number | null;
}

/**
 * Times the marks of a nearby oscillator or buzzer in 8 kHz audio, at half of
 * their amplitude. Unlike the decoder, it assumes nothing about their rhythm.
 */
export class MarkDetector {
  private readonly bank = new GoertzelBank(FIRST_BIN, BIN_COUNT, FRAME_LENGTH);
  private readonly powers = new Float64Array(BIN_COUNT);
  private pendingSamples = new Float32Array(0);
  private readonly frames: Frame[] = [];
  private firstFrameMs = 0;
  private settledMarks: Mark[] = [];

  /** Takes any number of samples, and returns all marks so far. */
  process(samples: Float32Array): DetectedKeying {
    const { frames } = this;
    this.appendSamples(samples);
    const marks = [...this.settledMarks, ...this.findUnsettledMarks()];
    const nowMs = this.firstFrameMs + frames.length * HOP_MS;
    this.settledMarks = marks.filter(
      ({ endMs }) => endMs < nowMs - SETTLING_MS,
    );
    const expiredCount = Math.max(0, frames.length - WINDOW_MS / HOP_MS);
    frames.splice(0, expiredCount);
    this.firstFrameMs += expiredCount * HOP_MS;

    const isKeyDown = marks[marks.length - 1]?.endMs === Infinity;
    return { marks: isKeyDown ? marks.slice(0, -1) : marks, isKeyDown };
  }

  private findUnsettledMarks(): Mark[] {
    const { frames, firstFrameMs, settledMarks } = this;
    const settledEndMs = settledMarks[settledMarks.length - 1]?.endMs ?? 0;
    const bin = findToneBin(frames);
    const marks = bin === null ? [] : findMarks(frames, bin);
    return shiftMarks(marks, firstFrameMs).filter(
      ({ startMs }) => startMs > settledEndMs,
    );
  }

  private appendSamples(samples: Float32Array): void {
    const input = new Float32Array(this.pendingSamples.length + samples.length);
    input.set(this.pendingSamples);
    input.set(samples, this.pendingSamples.length);
    let start = 0;
    for (; start + FRAME_LENGTH <= input.length; start += HOP_LENGTH) {
      this.appendFrame(input.subarray(start, start + FRAME_LENGTH));
    }
    this.pendingSamples = input.slice(start);
  }

  private appendFrame(samples: Float32Array): void {
    const { powers, frames } = this;
    this.bank.measurePowers(samples, powers);
    const amplitudes = new Float32Array(BIN_COUNT);
    let peakBin = 0;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      amplitudes[bin] = Math.sqrt(powers[bin]);
      if (powers[bin] > powers[peakBin]) peakBin = bin;
    }
    const earlier = frames[frames.length - STEADY_LAG_FRAMES]?.amplitudes;
    const isSteady =
      earlier &&
      measureChange(amplitudes, earlier, peakBin) < MAX_STEADY_CHANGE;
    frames.push({
      amplitudes,
      totalPower: computeSum(powers),
      steadyBin: isSteady ? peakBin : null,
    });
  }
}

/** Compares the main lobe around `peakBin`. NaN for silence or at a band edge. */
function measureChange(
  amplitudes: Float32Array,
  earlier: Float32Array,
  peakBin: number,
): number {
  let changePower = 0;
  let power = 0;
  for (let bin = peakBin - 1; bin <= peakBin + 1; bin++) {
    changePower += (amplitudes[bin] - earlier[bin]) ** 2;
    power += amplitudes[bin] ** 2;
  }
  return changePower / power;
}

/** Returns the bin whose steady frames have the most amplitude in sum. */
function findToneBin(frames: readonly Frame[]): number | null {
  const sums = new Array<number>(BIN_COUNT).fill(0);
  for (const { amplitudes, steadyBin } of frames) {
    if (steadyBin !== null) sums[steadyBin] += amplitudes[steadyBin];
  }
  const maxSum = Math.max(...sums);
  return maxSum === 0 ? null : sums.indexOf(maxSum);
}

/** A mark that has not ended has an infinite `endMs`. */
function findMarks(frames: readonly Frame[], bin: number): Mark[] {
  const envelope = frames.map(({ amplitudes }) => amplitudes[bin]);
  const steadyLevels = envelope.filter(
    (_, index) => Math.abs((frames[index].steadyBin ?? Infinity) - bin) <= 1,
  );
  const level = computeQuantile(steadyLevels, 0.5);
  const threshold = level / 2;
  const keyDownCount = envelope.filter((value) => value > threshold).length;
  const isOscillator =
    steadyLevels.length >= MIN_STEADY_FRAME_COUNT &&
    steadyLevels.length >= MIN_STEADY_SHARE * keyDownCount &&
    level > MIN_CONTRAST * computeQuantile(envelope, 0.1);
  if (!isOscillator) {
    return [];
  }
  return findCrossings(envelope, threshold).filter(
    ({ startMs, endMs }) =>
      endMs - startMs >= MIN_INTERVAL_MS &&
      isTonal(frames.slice(Math.ceil(startMs / HOP_MS), endMs / HOP_MS), bin),
  );
}

/** Returns the intervals above `threshold`, joined across the shortest gaps. */
function findCrossings(envelope: readonly number[], threshold: number): Mark[] {
  const marks: Mark[] = [];
  for (let index = 1; index < envelope.length; index++) {
    const before = envelope[index - 1] - threshold;
    const after = envelope[index] - threshold;
    if (before > 0 === after > 0) continue;
    const timeMs = (index - after / (after - before)) * HOP_MS;
    const lastMark = marks[marks.length - 1];
    if (
      after > 0 &&
      (!lastMark || timeMs - lastMark.endMs >= MIN_INTERVAL_MS)
    ) {
      marks.push({ startMs: timeMs, endMs: Infinity });
    } else if (lastMark) {
      lastMark.endMs = after > 0 ? Infinity : timeMs;
    }
  }
  return marks;
}

function isTonal(frames: readonly Frame[], bin: number): boolean {
  const shares = frames.map(
    ({ amplitudes, totalPower }) => amplitudes[bin] ** 2 / totalPower,
  );
  return computeQuantile(shares, 0.5) >= MIN_TONE_SHARE;
}
