import type { Random } from '@/simulation/Random';
import type { Waveform } from '@/simulation/types';

import { addDataSignal, DATA_MODES, type DataMode } from './dataModes';

/** Harmonics above the decoder's band would only cost time. */
const MAX_HARMONIC_HZ = 3700;
const FORMANT_WIDTH_HZ = 90;
const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11, 12, 14, 16, 17, 19];

/** A harmonic sound. `progress` runs from 0 to 1 over `durationS`. */
interface Sound {
  durationS: number;
  /** Time from this sound's start to the next sound's start. */
  intervalS: number;
  startPitchHz: number;
  endPitchHz: number;
  getEnvelope: (progress: number) => number;
  getHarmonicGain: (frequencyHz: number) => number;
}

function drawSyllable(basePitchHz: number, random: Random): Sound {
  const durationS = random.uniform(0.08, 0.3);
  const startPitchHz = basePitchHz * random.uniform(0.85, 1.2);
  const formantsHz = [random.uniform(300, 800), random.uniform(900, 2200)];
  return {
    durationS,
    intervalS: durationS + random.logUniform(0.01, 0.4),
    startPitchHz,
    endPitchHz: startPitchHz * random.uniform(0.88, 1.1),
    getEnvelope: (progress) => Math.sqrt(4 * progress * (1 - progress)),
    getHarmonicGain: (frequencyHz) =>
      formantsHz.reduce(
        (gain, formantHz) =>
          gain +
          1 / Math.hypot(1, (frequencyHz - formantHz) / FORMANT_WIDTH_HZ),
        0,
      ),
  };
}

function drawNote(basePitchHz: number, random: Random): Sound {
  const pitchHz =
    2 * basePitchHz * 2 ** (random.pick(MAJOR_SCALE_SEMITONES) / 12);
  const intervalS = random.pick([0.15, 0.3, 0.3, 0.6]);
  return {
    durationS: intervalS * random.uniform(0.9, 2.5),
    intervalS,
    startPitchHz: pitchHz,
    endPitchHz: pitchHz,
    getEnvelope: (progress) => Math.min(40 * progress, (1 - progress) ** 2),
    getHarmonicGain: (frequencyHz) => pitchHz / frequencyHz,
  };
}

/** A vibraphone or a bell: nearly one sinusoid, from a small set of pitches. */
function drawStruckNote(basePitchHz: number, random: Random): Sound {
  const semitones = random.pick(MAJOR_SCALE_SEMITONES.slice(0, 5));
  const pitchHz = 4 * basePitchHz * 2 ** (semitones / 12);
  const intervalS = random.pick([0.2, 0.4, 0.4, 0.8]);
  const decayCount = random.uniform(1, 4);
  return {
    durationS: intervalS * random.uniform(0.6, 2),
    intervalS,
    startPitchHz: pitchHz,
    endPitchHz: pitchHz,
    getEnvelope: (progress) =>
      Math.min(100 * progress, 1, 10 * (1 - progress)) *
      Math.exp(-decayCount * progress),
    getHarmonicGain: (frequencyHz) => (pitchHz / frequencyHz) ** 4,
  };
}

function drawBirdCall(basePitchHz: number, random: Random): Sound {
  const durationS = random.logUniform(0.04, 0.35);
  const startPitchHz = 11 * basePitchHz * random.uniform(0.93, 1.07);
  const pauseS = random.chance(0.15)
    ? random.uniform(0.5, 2)
    : random.uniform(0.03, 0.15);
  return {
    durationS,
    intervalS: durationS + pauseS,
    startPitchHz,
    endPitchHz: startPitchHz * random.uniform(0.85, 1.15),
    getEnvelope: (progress) => Math.sin(Math.PI * progress),
    getHarmonicGain: (frequencyHz) => (startPitchHz / frequencyHz) ** 4,
  };
}

function addSound(
  { samples, sampleRateHz }: Waveform,
  sound: Sound,
  startIndex: number,
): void {
  const { startPitchHz, endPitchHz } = sound;
  const gains = Array.from(
    { length: Math.floor(MAX_HARMONIC_HZ / startPitchHz) },
    (_, index) => sound.getHarmonicGain((index + 1) * startPitchHz),
  );
  const length = sound.durationS * sampleRateHz;
  const endIndex = Math.min(samples.length, startIndex + length);
  let phase = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const progress = (index - startIndex) / length;
    const pitchHz = startPitchHz + (endPitchHz - startPitchHz) * progress;
    phase += (2 * Math.PI * pitchHz) / sampleRateHz;
    const coefficient = 2 * Math.cos(phase);
    let previous = 0;
    let current = Math.sin(phase);
    let sum = 0;
    for (let harmonic = 0; harmonic < gains.length; harmonic++) {
      sum += gains[harmonic] * current;
      const next = coefficient * current - previous;
      previous = current;
      current = next;
    }
    samples[index] += sound.getEnvelope(progress) * sum;
  }
}

const SOUND_SOURCES = {
  speech: drawSyllable,
  music: drawNote,
  'struck-notes': drawStruckNote,
  birdsong: drawBirdCall,
};

export type Program = keyof typeof SOUND_SOURCES | DataMode;

export const PROGRAMS = [
  ...Object.keys(SOUND_SOURCES),
  ...DATA_MODES,
] as Program[];

function isDataMode(program: Program): program is DataMode {
  return !(program in SOUND_SOURCES);
}

/** Adds a tonal signal that is not Morse. `toneHz` applies to data modes. */
export function addProgram(
  waveform: Waveform,
  program: Program,
  random: Random,
  toneHz?: number,
): void {
  if (isDataMode(program)) {
    addDataSignal(
      waveform,
      program,
      toneHz ?? random.logUniform(450, 2200),
      random,
    );
    return;
  }
  const basePitchHz = random.logUniform(90, 240);
  for (let index = 0; index < waveform.samples.length;) {
    const sound = SOUND_SOURCES[program](basePitchHz, random);
    addSound(waveform, sound, index);
    index += Math.round(sound.intervalS * waveform.sampleRateHz);
  }
}
