export type WavErrorReason =
  'notWav' | 'damaged' | 'unsupportedEncoding' | 'unsupportedRate';

export class WavError extends Error {
  constructor(
    readonly reason: WavErrorReason,
    message: string,
  ) {
    super(message);
  }
}
