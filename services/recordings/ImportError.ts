export type ImportErrorReason =
  | 'unreadable'
  | 'empty'
  | 'unsupportedRate'
  | 'wavTooLong'
  | 'compressedTooLong'
  | 'lowSpace';

export class ImportError extends Error {
  constructor(
    readonly reason: ImportErrorReason,
    message: string,
  ) {
    super(message);
  }
}
