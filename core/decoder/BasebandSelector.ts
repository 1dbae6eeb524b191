import type { BasebandSource } from './BasebandSource';
import { EchoCanceller, RESIDUAL_POWER } from './echo/EchoCanceller';
import { RoomTracker } from './echo/RoomTracker';
import { Baseband } from './evidence/Baseband';
import { KeyDetector } from './evidence/KeyDetector';
import { measureModulation } from './evidence/measureModulation';
import { FRAMES_PER_BLOCK, WIDE_SAMPLES_PER_FRAME } from './frames';

type BasebandKind = 'direct' | 'wide' | 'dereverberated';

/** The wide baseband is used from the first speed up, and down to the second. */
const MIN_FAST_WPM = 50;
const MAX_ORDINARY_WPM = 35;
/**
 * Noise and flutter can also look fast. These tell keying from them, even if its
 * phase restarts at each mark: if the search has read it as fast, and if it is too
 * fast to be read at all.
 */
const FAST_KEYING = { minPhaseConstancy: 0.8, minRoughness: 0.035 };
const UNREADABLE_KEYING = { minPhaseConstancy: 0.88, minRoughness: 0.11 };
/** A neighbour's beat would pass for unreadable keying. */
const KEYING_BESIDE_NEIGHBOR = { minPhaseConstancy: 0.95, minRoughness: 0.11 };
/** The wide baseband is left after this long without fast keying. */
const WIDE_TIMEOUT_FRAMES = 200;
/** How far back another baseband is read; its ring buffer holds little more. */
const MAX_REREAD_SAMPLES = 750;
/** Bounds the work of reading audio again. */
const MIN_SWITCH_INTERVAL_FRAMES = 200;

/**
 * Chooses the baseband in which the key is detected: the channel's own, a wider
 * one for fast keying, or one with a room's echo removed.
 */
export class BasebandSelector {
  detector: KeyDetector;
  /** Null unless it is in use. */
  wideBaseband: Baseband | null = null;
  /** Set while the text is certain, when no other baseband can do better. */
  isCopyClear = false;
  /** Set while uncommitted words pass the Morse test. */
  hasText = false;
  private kind: BasebandKind = 'direct';
  private extendBaseband: (maxBlockCount: number) => void = () => {};
  private switchFrame = -Infinity;
  private keyedFrame = -Infinity;
  private readonly roomTracker: RoomTracker;
  private searchesForRoom = false;

  constructor(private readonly source: BasebandSource) {
    const { baseband } = source;
    this.roomTracker = new RoomTracker(baseband);
    this.detector = new KeyDetector(source, baseband);
  }

  /** True while the room search may still change the first word. */
  isUndecided(): boolean {
    return this.searchesForRoom && this.roomTracker.isUndecided();
  }

  /** Takes in the source's new frames; call once a block. */
  update(searchesForRoom: boolean, maxBlockCount: number): void {
    this.searchesForRoom =
      searchesForRoom && (!this.isCopyClear || this.roomTracker.room !== null);
    if (this.searchesForRoom) this.roomTracker.update();
    this.extendBaseband(maxBlockCount);
  }

  /**
   * Replaces the detector if another baseband suits the signal, whose speed the
   * search reads as `wpm`. `chooseStart` is then called with the earliest frame
   * that can be read again, and returns the one to start at.
   */
  switchBaseband(
    wpm: number | null,
    chooseStart: (earliestFrame: number) => number,
  ): boolean {
    const frame = this.detector.getNextFrame();
    if (this.kind === 'wide' && this.hasKeying(FAST_KEYING))
      this.keyedFrame = frame;
    if (frame < this.switchFrame + MIN_SWITCH_INTERVAL_FRAMES) return false;
    const kind = this.chooseKind(wpm, frame);
    if (kind === this.kind) return false;

    const { endFrame, startFrame: firstFrame } = this.source.baseband;
    const maxRereadFrames =
      MAX_REREAD_SAMPLES / (kind === 'wide' ? WIDE_SAMPLES_PER_FRAME : 1);
    // What came before a timeout was read in the right baseband.
    const wasFast =
      this.hasWideTimedOut(frame) && (wpm ?? 0) > MAX_ORDINARY_WPM;
    const startFrame = chooseStart(
      wasFast ? frame : Math.max(firstFrame, endFrame - maxRereadFrames),
    );
    this.switchFrame = frame;
    this.keyedFrame = frame;
    this.kind = kind;
    this.detector = this.createDetector(startFrame);
    return true;
  }

  private chooseKind(wpm: number | null, frame: number): BasebandKind {
    const { room } = this.roomTracker;
    if (this.kind === 'wide') {
      const isFast =
        (wpm ?? Infinity) > MAX_ORDINARY_WPM && !this.hasWideTimedOut(frame);
      if (isFast && (this.isCopyClear || this.hasText || !room)) return 'wide';
    } else if (!room && !this.isCopyClear) {
      const isFast =
        (wpm ?? 0) > MIN_FAST_WPM
          ? this.hasKeying(FAST_KEYING)
          : !this.hasText &&
            this.hasKeying(
              this.source.hasNeighbor()
                ? KEYING_BESIDE_NEIGHBOR
                : UNREADABLE_KEYING,
            );
      if (isFast) return 'wide';
    }
    return room ? 'dereverberated' : 'direct';
  }

  private hasKeying({
    minPhaseConstancy,
    minRoughness,
  }: typeof FAST_KEYING): boolean {
    const endFrame = this.detector.getNextFrame() + FRAMES_PER_BLOCK;
    const { phaseConstancy, roughness } = measureModulation(
      this.source.baseband,
      endFrame,
    );
    return phaseConstancy > minPhaseConstancy && roughness > minRoughness;
  }

  private hasWideTimedOut(frame: number): boolean {
    return (
      this.kind === 'wide' && frame > this.keyedFrame + WIDE_TIMEOUT_FRAMES
    );
  }

  private createDetector(startFrame: number): KeyDetector {
    const { source, roomTracker } = this;
    const wide =
      this.kind === 'wide'
        ? new Baseband(startFrame * WIDE_SAMPLES_PER_FRAME)
        : null;
    this.wideBaseband = wide;
    if (wide) {
      this.extendBaseband = () => source.extendWideBaseband(wide);
      source.extendWideBaseband(wide);
      return new KeyDetector(source, wide, startFrame, WIDE_SAMPLES_PER_FRAME);
    }
    if (roomTracker.room) {
      const canceller = new EchoCanceller(source.baseband, startFrame);
      let { room } = roomTracker;
      this.extendBaseband = (maxBlockCount) => {
        room = roomTracker.room ?? room;
        canceller.update(room, maxBlockCount);
        this.detector.minNoisePower = RESIDUAL_POWER / room.gain ** 2;
      };
      return new KeyDetector(source, canceller.output);
    }
    this.extendBaseband = () => {};
    return new KeyDetector(source, source.baseband, startFrame);
  }
}
