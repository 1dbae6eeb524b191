import { convertDbToAmplitude } from '@/core/dsp/decibels';

import { ACROSS_MARKS, WITHIN_MARK } from './PhaseReference';

/** One way in which the path from the key to the decoder can behave. */
interface ChannelMode {
  /** Key-down power over the noise in one sample, lowest and highest level. */
  minSnrDb: number;
  maxSnrDb: number;
  stepDb: number;
  /** Probability per sample of moving one level up, and one down. */
  stepProbability: number;
  /** Index in PHASE_REFERENCES: for how long the carrier keeps its phase. */
  coherence: number;
  /** Variance of a mark's amplitude beyond the noise, over its power. */
  ripple: number;
  /** Share of the preceding samples' power that comes back as echo. */
  echoRatio: number;
  /** A mark has at least this share of the peak power around it. */
  minPeakShare: number;
  /** Probability of this mode after a sudden change. */
  prior: number;
}

/** A mode at one level. */
export interface ChannelState {
  mode: ChannelMode;
  /** Key-down amplitude, in noise amplitudes. */
  amplitude: number;
  prior: number;
  /** Probability per sample of a step to the next state, and back. */
  stepProbability: number;
}

/** Only flutter changes the level by more than 17 dB in a quarter of a second. */
const MIN_PEAK_SHARE = 0.02;

/** A weak signal on a stable path, where knowing the phase is worth 2 dB. */
const STEADY_MODE: ChannelMode = {
  minSnrDb: -4,
  maxSnrDb: 8,
  stepDb: 2,
  stepProbability: 0.005,
  coherence: ACROSS_MARKS,
  ripple: 0.005,
  echoRatio: 0,
  minPeakShare: MIN_PEAK_SHARE,
  prior: 0.3,
};

/** A strong signal, a drifting one, or an oscillator that restarts at each mark. */
const INCOHERENT_MODE: ChannelMode = {
  minSnrDb: 4,
  maxSnrDb: 26.5,
  stepDb: 2.5,
  stepProbability: 0.02,
  coherence: WITHIN_MARK,
  ripple: 0.01,
  echoRatio: 0,
  minPeakShare: MIN_PEAK_SHARE,
  prior: 0.25,
};

/** Fades that can take the signal below the noise, where a mark leaves no trace. */
const FADING_MODE: ChannelMode = {
  minSnrDb: -10,
  maxSnrDb: 26,
  stepDb: 3,
  stepProbability: 0.04,
  coherence: ACROSS_MARKS,
  ripple: 0.02,
  echoRatio: 0,
  minPeakShare: 0,
  prior: 0.1,
};

/** The level changes within a mark: fast fading, or a phone's noise suppression. */
export const FLUTTER_MODE: ChannelMode = {
  minSnrDb: 5,
  maxSnrDb: 25,
  stepDb: 4,
  stepProbability: 0.2,
  coherence: WITHIN_MARK,
  ripple: 0.06,
  echoRatio: 0,
  minPeakShare: 0,
  prior: 0.025,
};

/** Auroral flutter: amplitude and phase are new in almost every sample. */
const SCATTER_MODE: ChannelMode = {
  minSnrDb: 6,
  maxSnrDb: 18,
  stepDb: 4,
  stepProbability: 0.005,
  coherence: WITHIN_MARK,
  ripple: 1.5,
  echoRatio: 0,
  minPeakShare: 0,
  prior: 0.01,
};

/** A loudspeaker near the phone. */
const LIGHT_ECHO_MODE: ChannelMode = {
  minSnrDb: 16.5,
  maxSnrDb: 26.5,
  stepDb: 2.5,
  stepProbability: 0.005,
  coherence: WITHIN_MARK,
  ripple: 0.012,
  echoRatio: 0.03,
  minPeakShare: MIN_PEAK_SHARE,
  prior: 0.05,
};

/** A loudspeaker heard across a room. */
const ECHO_MODE: ChannelMode = {
  minSnrDb: 10,
  maxSnrDb: 25,
  stepDb: 3,
  stepProbability: 0.003,
  coherence: WITHIN_MARK,
  ripple: 0.06,
  echoRatio: 0.2,
  minPeakShare: MIN_PEAK_SHARE,
  prior: 0.1,
};

/** No station: noise behind a narrow filter, which keeps its phase as a carrier does. */
export const RINGING_NOISE_MODE: ChannelMode = {
  minSnrDb: -1,
  maxSnrDb: 15,
  stepDb: 4,
  stepProbability: 0.02,
  coherence: WITHIN_MARK,
  ripple: 0,
  echoRatio: 0,
  minPeakShare: 0,
  prior: 0.05,
};

function listLevels(mode: ChannelMode): ChannelState[] {
  const levelCount =
    Math.round((mode.maxSnrDb - mode.minSnrDb) / mode.stepDb) + 1;
  return Array.from({ length: levelCount }, (_, level) => ({
    mode,
    amplitude: convertDbToAmplitude(mode.minSnrDb + level * mode.stepDb),
    prior: mode.prior / levelCount,
    stepProbability: level < levelCount - 1 ? mode.stepProbability : 0,
  }));
}

export const CHANNEL_STATES: readonly ChannelState[] = [
  STEADY_MODE,
  INCOHERENT_MODE,
  FADING_MODE,
  FLUTTER_MODE,
  SCATTER_MODE,
  LIGHT_ECHO_MODE,
  ECHO_MODE,
  RINGING_NOISE_MODE,
].flatMap(listLevels);
