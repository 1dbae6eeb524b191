/** A few seconds of compressed audio that can be decoded on their own. */
export interface MediaSegment {
  /** A complete file: the pre-roll, then the segment's own audio. */
  bytes: ArrayBuffer;
  /**
   * The pre-roll alone as a complete file, or null without one. It repeats the
   * end of the previous segment, so that the codec's state has settled.
   */
  preRollBytes: ArrayBuffer | null;
  /** Without the pre-roll. Containers round it. */
  durationMs: number;
}

export interface SegmentedAudio {
  /** A truncated file holds less. */
  durationMs: number;
  sampleRateHz: number;
  segments: Iterable<MediaSegment> | AsyncIterable<MediaSegment>;
}

/** Over all channels: 4 MB once decoded, or 10 s of 48 kHz stereo. */
export const SEGMENT_SAMPLE_COUNT = 1_000_000;
