/** Controls an import or export. */
export interface TransferOptions {
  /** Aborting it rejects the transfer with CancellationError. */
  signal?: AbortSignal;
  /** Receives the completed fraction, 0 to 1. */
  onProgress?: (fraction: number) => void;
}
