export type KeyType = 'machine' | 'paddle' | 'straight' | 'bug';

type Range = readonly [min: number, max: number];

/** Ranges are drawn once per operator. Jitters are log-normal deviations. */
export interface KeyProfile {
  dahUnits: Range;
  characterGapUnits: Range;
  wordGapRatio: Range;
  ditJitter: number;
  dahJitter: number;
  spaceJitter: number;
  /** Deviation of the speed from word to word. */
  speedJitter: number;
}

export interface Fading {
  /** Doppler spread: 0.1 to 0.5 Hz is fading, 5 to 20 Hz is flutter. */
  rateHz: number;
  /** Fraction of the power on a steady path. The default, 0, is Rayleigh. */
  steadyFraction?: number;
}

export interface Keying {
  /** Symbols of MORSE_PATTERNS, words separated by white space. */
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
  /** `restarting` begins each mark at phase 0, as a keyed oscillator does. */
  phase?: 'continuous' | 'restarting';
  fading?: Fading;
  driftHzPerS?: number;
  /** Frequency error at the start of each mark; it decays within the mark. */
  chirpHz?: number;
  rampMs?: number;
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
  staticCrashesPerS?: number;
  filter?: Filter;
  /** Time constant of the receiver's gain recovery. Omitted: no AGC. */
  agcDecayMs?: number;
  room?: Room;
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
  symbol: string;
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
  /** One over a line. */
  text: string;
  words: KeyedWord[];
}
