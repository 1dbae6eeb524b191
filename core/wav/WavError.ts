export type WavErrorReason =
  'notWav' | 'damaged' | 'unsupportedEncoding' | 'unsupportedRate';

export class WavError extends Error {
  constructor(
    readonly reason: WavErrorReason,
    message: string,
    /** The common name of an unsupported encoding, if it has one. */
    readonly encodingName?: string,
  ) {
    super(message);
  }
}
