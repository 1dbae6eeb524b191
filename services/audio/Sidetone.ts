/** A sine tone that runs silently until it is keyed. */
export interface KeyedOscillator {
  /** The earliest time on the audio clock that can still be scheduled. */
  getEarliestTimeMs(): number;
  /** `timeMs` is on the audio clock, and must not decrease between calls. */
  setKeyed(isKeyed: boolean, timeMs: number): void;
  /** Fades out, discards what is scheduled and releases the output. */
  close(): Promise<void>;
}

export interface SidetoneOptions {
  toneHz: number;
  /** Peak amplitude as a fraction of full scale. */
  level: number;
}

export interface Sidetone {
  /** `onError` reports a stalled output; the caller must then close it. */
  open(
    options: SidetoneOptions,
    onError: (error: unknown) => void,
  ): Promise<KeyedOscillator>;
}
