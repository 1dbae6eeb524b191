export type ImportRefusal =
  | { reason: 'notMedia' | 'noSoundTrack' | 'damaged' | 'empty' | 'lowSpace' }
  | { reason: 'unsupportedFormat'; formatName: string }
  | { reason: 'unsupportedCodec'; codecName: string | null }
  | { reason: 'unsupportedRate' }
  | { reason: 'tooLong'; durationMs: number; maxMinutes: number };

export class ImportError extends Error {
  constructor(
    readonly refusal: ImportRefusal,
    options?: ErrorOptions,
  ) {
    super(`Import refused: ${JSON.stringify(refusal)}`, options);
  }
}
