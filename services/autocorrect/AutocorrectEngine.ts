export interface AutocorrectEngine {
  /**
   * Decodes the recording at `audioUri` again and resolves to its text, one
   * over a line. Reports progress from 0 to 1. Rejects with CancellationError
   * once `signal` is aborted, and with another error on failure.
   */
  run(
    audioUri: string,
    onProgress: (fraction: number) => void,
    signal: AbortSignal,
  ): Promise<string>;
}
