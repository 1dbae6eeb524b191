import type { DecodedWord } from '@/core/decoder/types';

/** A stored word, timed from the start of the audio file. */
export interface TargetWord {
  stationId: number;
  toneHz: number;
  startMs: number;
  endMs: number;
}

export interface AutocorrectOptions {
  /**
   * The words of the chosen station or of the transcript, in order of time.
   * Their overs are corrected, and the result has their `stationId`. Omitted:
   * the overs that the selection policy chooses.
   */
  targetWords?: readonly TargetWord[];
}

export interface Correction {
  /** One over a line. */
  text: string;
  /** In order of time, which counts from the start of the audio file. */
  words: DecodedWord[];
}

export interface AutocorrectEngine {
  /**
   * Decodes the recording at `audioUri` again. Reports progress from 0 to 1.
   * Rejects with CancellationError once `signal` is aborted, and with another
   * error on failure.
   */
  run(
    audioUri: string,
    onProgress: (fraction: number) => void,
    signal: AbortSignal,
    options?: AutocorrectOptions,
  ): Promise<Correction>;
}
