export interface DecodedCharacter {
  /** A key of MORSE_PATTERNS: the best guess, whatever its confidence. */
  symbol: string;
  /** Posterior probability that `symbol` is correct, 0 to 1. */
  confidence: number;
}

export interface DecodedWord {
  characters: DecodedCharacter[];
  /** Start of the first mark, from the decoder's first sample. */
  startMs: number;
  /** End of the last mark, from the decoder's first sample. */
  endMs: number;
  /** True for the first word of an over: another station or a long pause. */
  isOverStart: boolean;
  wpm: number;
  toneHz: number;
}

export interface SignalStatus {
  /** Level of the followed tone after gain, 0 to 1. */
  level: number;
  /** Level at which evidence turns from space to mark, 0 to 1. */
  threshold: number;
  /** Null until a station has been copied. */
  wpm: number | null;
  /** Null while no tone is followed. */
  toneHz: number | null;
}

/** Replaces the automatic gain and threshold. */
export interface ManualLevels {
  gainDb: number;
  /** 0 to 1, on the scale of `SignalStatus.level`. */
  threshold: number;
}
