import type { Baseband } from './evidence/Baseband';
import type { FrameRange } from './frames';

/** What a BasebandDecoder reads of its channel. */
export interface BasebandSource {
  /**
   * The output of a complex band-pass filter on the tone, one sample a frame. A
   * sine of amplitude A has magnitude A and keeps its own phase, however the
   * filter is tuned. The noise of adjacent samples is uncorrelated. The owner
   * extends it before each call to `advance`.
   */
  readonly baseband: Baseband;
  /** Returns the centre of that filter. */
  getToneHz(): number;
  /**
   * Extends `output` to the end of `baseband`, with WIDE_SAMPLES_PER_FRAME
   * samples a frame from a filter that many times wider. Its sample n is
   * centred on frame n / WIDE_SAMPLES_PER_FRAME. Called only for fast keying.
   */
  extendWideBaseband(output: Baseband): void;
  /** Returns whether another channel is near enough to beat with the tone. */
  hasNeighbor(): boolean;
  /** Returns the power in `frame` of static and of other stations' key clicks. */
  measureBurstPower(frame: number): number;
  /**
   * Returns the log-likelihood ratio, in nats, that the spectrum during one
   * word's marks and gaps is that of a keyed tone and not of speech, music, FSK
   * or another station's sideband.
   */
  scoreSpectrum(
    marks: readonly FrameRange[],
    gaps: readonly FrameRange[],
  ): number;
}
