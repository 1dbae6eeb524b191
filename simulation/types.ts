export type KeyType = 'machine' | 'paddle' | 'straight' | 'bug' | 'erratic';

type Range = readonly [min: number, max: number];

/** Ranges are drawn once per operator. Jitters are log-normal deviations. */
export interface KeyProfile {
  dahUnits: Range;
  /** Omitted: one dit. */
  elementGapUnits?: Range;
  /** Is raised to at least 1.5 element gaps. */
  characterGapUnits: Range;
  wordGapRatio: Range;
  ditJitter: number;
  dahJitter: number;
  spaceJitter: number;
  /** Deviation of the speed from word to word. */
  speedJitter: number;
  /** Deviation of an error that is added to every mark and gap, in dits. */
  additiveJitterUnits?: number;
}

export interface Fading {
  /** Doppler spread: 0.1 to 0.5 Hz is fading, 5 to 20 Hz is flutter. */
  rateHz: number;
  /** Fraction of the power on a steady path. The default, 0, is Rayleigh. */
  steadyFraction?: number;
}

export interface Keying {
  /**
   * Symbols of MORSE_PATTERNS, words separated by white space. Other letters in
   * angle brackets are keyed without character gaps: `<OO>` is six dahs.
   */
  text: string;
  wpm: number;
  /** The default, `machine`, has exact timing. */
  key?: KeyType | KeyProfile;
  /** Dits added to each mark and taken from the gap after it. */
  weightUnits?: number;
  /** Overall speed, reached by stretching character and word gaps. */
  farnsworthWpm?: number;
}

/** One station's over. */
export interface Transmission extends Keying {
  toneHz: number;
  /** Relative to the level that `Channel.snrDb` refers to. */
  levelDb?: number;
  /** A keyed oscillator begins each mark at phase 0, or at a `random` one. */
  phase?: 'continuous' | 'restarting' | 'random';
  fading?: Fading;
  driftHzPerS?: number;
  /** Frequency error at the start of each mark; it decays within the mark. */
  chirpHz?: number;
  /** A change of the tone while the receiver is tuned. */
  glide?: Glide;
  /** Deviations from mark to mark, as when Morse is whistled or hummed. */
  toneJitterHz?: number;
  levelJitterDb?: number;
  /** Amplitudes of harmonics 2, 3 and so on. A buzzer is `[0, 1 / 3, 0, 1 / 5]`. */
  harmonicGains?: readonly number[];
  rampMs?: number;
  /** Time constant of the amplitude's decay within a mark. Omitted: none. */
  decayMs?: number;
  /** Time constant of its decay after a mark, in place of the falling ramp. */
  releaseMs?: number;
}

export interface Glide {
  /** From the first mark. */
  startMs: number;
  durationMs: number;
  offsetHz: number;
}

export interface Room {
  /** Time in which the echo decays by 60 dB. */
  reverberationTimeS: number;
  directToReverberantDb: number;
  /** SNR of the ambient noise at the microphone. Omitted: none. */
  snrDb?: number;
}

export interface Filter {
  centerHz: number;
  bandwidthHz: number;
}

/** Everything between the transmitters and the samples. */
export interface Channel {
  sampleRateHz?: number;
  seed?: number;
  /** Key-down power over the noise power in 2500 Hz. Omitted: no noise. */
  snrDb?: number;
  /** A recording, about 2500 Hz wide, that replaces the white noise. */
  bandNoise?: Float32Array;
  interference?: (Transmission & { startMs?: number })[];
  carrier?: { toneHz: number; levelDb: number };
  /** Mains hum: `levelDb` at `toneHz`, with harmonics that fall off slowly. */
  hum?: { toneHz: number; levelDb: number };
  staticCrashesPerS?: number;
  filter?: Filter;
  /** Time constant of the receiver's gain recovery. Omitted: no AGC. */
  agcDecayMs?: number;
  room?: Room;
  /** A phone's noise suppression: attenuates all below this level by 30 dB. */
  gateLevelDb?: number;
  /** How far the peak exceeds the level at which the input clips. */
  clippingDb?: number;
}

/** Silence before the first mark and after the last. */
export interface Padding {
  leadMs?: number;
  tailMs?: number;
}

export interface Interval {
  startMs: number;
  endMs: number;
}

interface KeyedCharacter {
  /** What `pattern` decodes to. */
  symbol: string;
  pattern: string;
  marks: Interval[];
}

export interface KeyedWord extends Interval {
  text: string;
  characters: KeyedCharacter[];
}

export interface Waveform {
  samples: Float32Array;
  sampleRateHz: number;
}

export interface SimulatedSignal extends Waveform {
  /** What a decoder should read, one over a line. */
  text: string;
  words: KeyedWord[];
}
