export interface DecodedCharacter {
  /** The Latin symbol that is the best guess, or `*` for an unknown pattern. */
  symbol: string;
  /** The dits and dahs of an unknown symbol. */
  pattern?: string;
  /** Posterior probability that `symbol` is correct, 0 to 1. */
  confidence: number;
}

export interface DecodedWord {
  characters: DecodedCharacter[];
  /** Start of the first mark, from the decoder's first sample. */
  startMs: number;
  /** End of the last mark, from the decoder's first sample. */
  endMs: number;
  /** True for the first word of an over of its station. */
  isOverStart: boolean;
  wpm: number;
  toneHz: number;
  /** Identifies a keyed tone for a session. Rises in order of first appearance. */
  stationId: number;
  /** Key-down power over the noise in 2500 Hz. */
  snrDb: number;
  /** True if a gap in the input may have truncated the word. */
  isCut: boolean;
}

/** A word as the live decoder returns it, with its key-down intervals. */
export interface LiveWord extends DecodedWord {
  marks: { startMs: number; endMs: number }[];
  /** Key-down power relative to full scale. */
  levelDb: number;
}

/** One keyed tone that is being decoded. */
export interface StationStatus {
  /** Null until the tone has given a word or has been followed. */
  stationId: number | null;
  toneHz: number;
  /** Null until the tone has given a word. */
  wpm: number | null;
  /** Key-down power over the noise in 2500 Hz. */
  snrDb: number;
  /** True from a mark until about a word gap after it. */
  isKeying: boolean;
  /** Log odds, in nats, that the keying is Morse. */
  morseLogOdds: number;
}

/** Facts about the last seconds of input that can explain an empty transcript. */
export interface BandStatus {
  isSilent: boolean;
  isClipping: boolean;
  /** The strongest tone that is not keyed. */
  steadyToneHz: number | null;
  /** The strongest tone that is keyed, but not in Morse. */
  nonMorseToneHz: number | null;
  /** The strongest keyed tone outside MIN_TONE_HZ to MAX_TONE_HZ. */
  outOfRangeToneHz: number | null;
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
