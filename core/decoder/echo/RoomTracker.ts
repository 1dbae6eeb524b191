import type { Baseband } from '@/core/decoder/evidence/Baseband';
import { type ComplexArray, rotateComplex } from '@/core/dsp/complexArray';

import { estimatePhaseStep } from './estimatePhaseStep';
import { fitMarks, type MarkFit } from './fitMarks';
import {
  computeCost,
  computeUnitGain,
  ONSET_INDEX,
  type RoomFit,
  searchRoom,
  trackRoom,
} from './fitRoom';
import type { RoomResponse } from './RoomResponse';

/** All that is needed to remove a room's echo from the baseband. */
export interface Room {
  response: RoomResponse;
  /** Scales the baseband to the level that `response` was fitted at. */
  gain: number;
  /** The carrier's radians per frame. */
  phaseStep: number;
}

/** With the response's taps this fills an FFT of 256. */
const WINDOW_FRAMES = 224;
/** The first window is shorter, so that the first word is not held up. */
const FIRST_WINDOW_FRAMES = 150;
/** An onset is this many frames of mark after this many of silence... */
const ONSET_FRAMES = 3;
const QUIET_FRAMES = 8;
/** ...with at least this ratio of power. */
const MIN_ONSET_RATIO = 16;
/** Weaker onsets, relative to the marks after them, are noises. */
const MIN_ONSET_POWER = 0.1;
/** Below this misfit the key detector copes without help. */
const MIN_DIRECT_MISFIT = 0.05;
const MAX_MISFIT = 0.1;
/** Nats per frame that a room must save to be believed. */
const MIN_COST_GAIN = 0.6;
const MIN_MARK_COUNT = 3;
/** Bounds the work in one block to about 10 ms on Hermes. */
const ITERATIONS_PER_BLOCK = 3;
/** Each failed search doubles the wait before the next, up to this many frames. */
const MAX_BACKOFF_FRAMES = 1500;
const FIRST_BACKOFF_FRAMES = 30;
const TRACKING_INTERVAL_FRAMES = 200;
/** A known room is dropped after this many windows in a row that it does not explain. */
const MAX_FAILURE_COUNT = 2;

/** Watches a baseband for room echo, and keeps an estimate of the room. */
export class RoomTracker {
  /** Null while there is no echo, or none that could be resolved. */
  room: Room | null = null;
  private task: Generator<void, Room | null> | null = null;
  /** The next onset, or the frame at which the scan for it stands. */
  private scanFrame: number;
  private windowCount = 0;
  private failureCount = 0;

  constructor(private readonly baseband: Baseband) {
    this.scanFrame = baseband.startFrame + QUIET_FRAMES + 1;
  }

  /** True while the first search runs, whose result may change the first word. */
  isSearching(): boolean {
    return this.task !== null && this.windowCount <= 2 && this.room === null;
  }

  /** Call once a block. */
  update(): void {
    this.task ??= this.startTask();
    for (let count = 0; count < ITERATIONS_PER_BLOCK && this.task; count++) {
      const step = this.task.next();
      if (step.done) this.finishTask(step.value);
    }
  }

  private startTask(): Generator<void, Room | null> | null {
    const length = this.windowCount === 0 ? FIRST_WINDOW_FRAMES : WINDOW_FRAMES;
    for (
      ;
      this.scanFrame - ONSET_INDEX + length <= this.baseband.endFrame;
      this.scanFrame++
    ) {
      const onsetPower = this.averagePower(this.scanFrame, ONSET_FRAMES);
      if (!this.isOnset(this.scanFrame, onsetPower)) continue;
      const window = this.baseband.readWindow(
        this.scanFrame - ONSET_INDEX,
        length,
      );
      const gain = computeUnitGain(window);
      if (onsetPower * gain * gain < MIN_ONSET_POWER) continue;
      this.windowCount++;
      return this.examineWindow(rotateComplex(window, 0, gain), gain);
    }
    return null;
  }

  private isOnset(frame: number, onsetPower: number): boolean {
    return (
      this.averagePower(frame, 1) > onsetPower / 4 &&
      onsetPower >
        MIN_ONSET_RATIO *
          this.averagePower(frame - 1 - QUIET_FRAMES, QUIET_FRAMES)
    );
  }

  private averagePower(startFrame: number, frameCount: number): number {
    return (
      this.baseband.sumPower(startFrame, startFrame + frameCount) / frameCount
    );
  }

  private *examineWindow(
    heard: ComplexArray,
    gain: number,
  ): Generator<void, Room | null> {
    const directFit = fitMarks(heard, estimatePhaseStep(heard));
    if (directFit.misfit < MIN_DIRECT_MISFIT) return null;
    let fit =
      this.room &&
      (yield* trackRoom(heard, this.room.response, this.room.phaseStep));
    if (!fit || !isConvincing(fit, directFit))
      fit = yield* searchRoom(heard, directFit);
    return isConvincing(fit, directFit)
      ? { response: fit.response, gain, phaseStep: fit.marks.phaseStep }
      : null;
  }

  private finishTask(room: Room | null): void {
    this.task = null;
    this.failureCount = room ? 0 : this.failureCount + 1;
    if (room || this.failureCount >= MAX_FAILURE_COUNT) this.room = room;
    this.scanFrame += room
      ? Math.min(
          TRACKING_INTERVAL_FRAMES,
          FIRST_BACKOFF_FRAMES * this.windowCount,
        )
      : Math.min(
          MAX_BACKOFF_FRAMES,
          FIRST_BACKOFF_FRAMES * 2 ** (this.failureCount - 1),
        );
  }
}

function isConvincing(fit: RoomFit, directFit: MarkFit): boolean {
  return (
    fit.marks.markCount >= MIN_MARK_COUNT &&
    fit.marks.misfit < MAX_MISFIT &&
    computeCost(fit) < computeCost({ marks: directFit }) - MIN_COST_GAIN
  );
}
