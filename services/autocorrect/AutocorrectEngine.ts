import type { CopyOptions } from '@/core/autocorrect/liveCopy';
import type { DecodedWord } from '@/core/decoder/types';

export type { TargetWord } from '@/core/autocorrect/liveCopy';
export type AutocorrectOptions = CopyOptions;

export interface Correction {
  /** One over a line. */
  text: string;
  /** Over by over. Times count from the start of the audio file. */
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
