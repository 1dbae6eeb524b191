import type { Baseband } from '@/core/decoder/evidence/Baseband';
import { PhaseStepMeter } from '@/core/decoder/evidence/PhaseStepMeter';
import {
  FRAMES_PER_BLOCK,
  HISTORY_FRAMES,
  HISTORY_MASK,
} from '@/core/decoder/frames';

import { ONSET_INDEX } from './fitRoom';
import { identifyRoom, type Room } from './identifyRoom';

/** With the response's taps this fills an FFT of 256. */
const WINDOW_FRAMES = 224;
/** The first onset is examined twice, at first in this shorter window. */
const FIRST_WINDOW_FRAMES = 120;
/** An onset is this many frames of mark after this many of silence... */
const ONSET_FRAMES = 3;
const QUIET_FRAMES = 8;
/** ...with at least this ratio of power. */
const MIN_ONSET_RATIO = 16;
const MIN_RISE_RATIO = 4;
/** A tone and its echo have at least this autocorrelation in the frames after the onset. */
const MIN_CARRIER_CORRELATION = 0.45;
const CARRIER_TEST_FRAMES = 30;
/** An onset below this share of the window's mean power is a noise. */
const MIN_ONSET_POWER_RATIO = 0.2;
/** Bounds the work in one block to about 10 ms on Hermes. */
const ITERATIONS_PER_BLOCK = 4;
/**
 * Step of the wait between windows: it doubles on failure, and grows steadily
 * on success.
 */
const WAIT_STEP_FRAMES = 40;
const MAX_SEARCH_WAIT_FRAMES = 1500;
const MAX_TRACKING_WAIT_FRAMES = 250;
/**
 * A known room is dropped after this many windows in a row that it does not
 * explain.
 */
const MAX_FAILURE_COUNT = 3;

/** Watches a baseband for room echo, and keeps an estimate of the room. */
export class RoomTracker {
  /** Null while there is no echo, or none that could be resolved. */
  room: Room | null = null;
  private task: Generator<void, Room | null> | null = null;
  /** The onset being examined, or the frame that the scan for one has reached. */
  private scanFrame: number;
  private examinedCount = 0;
  private failureCount = 0;
  private hasSeenDistortion = false;

  constructor(private readonly baseband: Baseband) {
    this.scanFrame = baseband.startFrame + QUIET_FRAMES + 1;
  }

  /**
   * True while the first onset is examined: the result may still change the
   * first word.
   */
  isUndecided(): boolean {
    const hasOnset = this.scanFrame < this.baseband.endFrame - FRAMES_PER_BLOCK;
    return (
      hasOnset &&
      !this.room &&
      this.examinedCount < (this.hasSeenDistortion ? 2 : 1)
    );
  }

  /** Call once a block. */
  update(): void {
    this.task ??= this.startTask();
    for (let count = 0; count < ITERATIONS_PER_BLOCK && this.task; count++) {
      const step = this.task.next();
      if (step.done) this.finishTask(step.value);
      else this.hasSeenDistortion = true;
    }
  }

  private startTask(): Generator<void, Room | null> | null {
    const { baseband } = this;
    this.scanFrame = Math.max(
      this.scanFrame,
      baseband.endFrame - HISTORY_FRAMES + WINDOW_FRAMES,
    );
    const length =
      this.examinedCount === 0 ? FIRST_WINDOW_FRAMES : WINDOW_FRAMES;
    for (
      ;
      this.scanFrame + ONSET_FRAMES <= baseband.endFrame;
      this.scanFrame++
    ) {
      if (!this.isRising(this.scanFrame)) continue;
      const onsetPower = this.averagePower(this.scanFrame, ONSET_FRAMES);
      if (!this.isOnset(this.scanFrame, onsetPower)) continue;
      const startFrame = this.scanFrame - ONSET_INDEX;
      if (startFrame + length > baseband.endFrame) break;
      if (
        onsetPower >
          MIN_ONSET_POWER_RATIO * this.averagePower(startFrame, length) &&
        this.isCarrier(this.scanFrame)
      ) {
        return identifyRoom(baseband.readWindow(startFrame, length), this.room);
      }
    }
    return null;
  }

  /** A cheap test that every onset passes. */
  private isRising(frame: number): boolean {
    const { power } = this.baseband;
    return (
      power[(frame + 1) & HISTORY_MASK] >
      MIN_RISE_RATIO * power[(frame - 2) & HISTORY_MASK]
    );
  }

  private isOnset(frame: number, onsetPower: number): boolean {
    const isAboveHalfAmplitude = this.averagePower(frame, 1) > onsetPower / 4;
    return (
      isAboveHalfAmplitude &&
      onsetPower >
        MIN_ONSET_RATIO *
          this.averagePower(frame - 1 - QUIET_FRAMES, QUIET_FRAMES)
    );
  }

  /** False for static, and for the start of noise after digital silence. */
  private isCarrier(onsetFrame: number): boolean {
    const meter = new PhaseStepMeter(this.baseband, onsetFrame);
    meter.update(onsetFrame + CARRIER_TEST_FRAMES);
    return meter.getCorrelation() > MIN_CARRIER_CORRELATION;
  }

  private averagePower(startFrame: number, frameCount: number): number {
    return (
      this.baseband.sumPower(startFrame, startFrame + frameCount) / frameCount
    );
  }

  private finishTask(room: Room | null): void {
    this.task = null;
    this.failureCount = room ? 0 : this.failureCount + 1;
    if (room || this.failureCount >= MAX_FAILURE_COUNT) this.room = room;
    if (++this.examinedCount === 1) return;
    this.scanFrame += room
      ? Math.min(
          MAX_TRACKING_WAIT_FRAMES,
          WAIT_STEP_FRAMES * this.examinedCount,
        )
      : Math.min(
          MAX_SEARCH_WAIT_FRAMES,
          WAIT_STEP_FRAMES * 2 ** (this.failureCount - 1),
        );
  }
}
