import {
  extractFeatures,
  type Tuning,
} from '@/core/autocorrect/frontEnd/extractFeatures';
import { type KeyEdge, listKeyEdges } from '@/core/autocorrect/keyStates';
import { runTaskSync } from '@/core/autocorrect/task';
import { computeStepMs, measureDitMs } from '@/core/autocorrect/timeScale';
import { convertMsToSamples, convertSamplesToMs } from '@/core/dsp/sampleRate';
import { clamp } from '@/core/dsp/statistics';
import { convertWpmToDitMs, DAH_UNITS } from '@/core/morse/timing';
import { computeTuning } from '@/simulation/addTransmission';
import { applyChannel } from '@/simulation/channel/applyChannel';
import type { Random } from '@/simulation/Random';
import {
  type ContactOptions,
  simulateContact,
} from '@/simulation/simulateContact';
import { simulateNoise } from '@/simulation/simulateNoise';
import type { Interval, KeyedWord, Waveform } from '@/simulation/types';

import { measureShortMarkMs } from './alignMarks';
import { drawInterference, drawNoiseScene, drawSignalScene } from './drawScene';
import { createFixedTuning, findStrongestTone } from './fixedTuning';

const NOISE_EXAMPLE_FRACTION = 0.13;
const MUTED_EXAMPLE_FRACTION = 0.08;

export interface Example {
  features: Float32Array;
  /** The step at which each key state begins. The first follows a word gap. */
  edges: KeyEdge[];
}

export interface LabelledRecording extends Waveform {
  words: KeyedWord[];
  toneHz: number;
}

function listCharacters(words: KeyedWord[]) {
  return words.flatMap(({ characters }) =>
    characters.map(({ pattern, marks }, index) => ({
      pattern,
      marks,
      startMs: marks[0].startMs,
      endMs: marks[marks.length - 1].endMs,
      isWordEnd: index === characters.length - 1,
    })),
  );
}

function createExample(
  samples: Float32Array,
  tuning: Tuning,
  words: KeyedWord[],
): Example {
  const stepMs = computeStepMs(tuning.ditMs);
  return {
    features: runTaskSync(extractFeatures(samples, tuning)),
    edges: listKeyEdges(listCharacters(words), (timeMs) =>
      Math.round(timeMs / stepMs),
    ),
  };
}

/** Returns the dit of `words` with an error like the live decoder's. */
function drawDitEstimateMs(words: KeyedWord[], random: Random): number {
  const characters = listCharacters(words);
  const elements = characters.map(({ pattern }) => pattern).join('');
  // Nothing tells a lone dit from a lone dah, so the estimate must not either.
  const isMisread = elements.length === 1 && random.chance(0.5);
  const misreadRatio = elements === '.' ? 1 / DAH_UNITS : DAH_UNITS;
  const deviation = random.pickWeighted([
    [62, 0.03],
    [28, 0.12],
    [10, 0.35],
  ]);
  return (
    measureDitMs(characters) *
    (isMisread ? misreadRatio : 1) *
    Math.exp(deviation * random.gaussian())
  );
}

/** Returns the tone of each word with an error like the live decoder's. */
function drawToneEstimates(
  scene: ContactOptions,
  words: KeyedWord[],
  random: Random,
): Tuning['tones'] {
  const deviationHz = random.logUniform(0.3, 3.5);
  const remainingWords = [...words];
  return scene.overs.flatMap((over) => {
    const overWords = remainingWords.splice(0, over.text.split(' ').length);
    return overWords.map(({ startMs, endMs }) => {
      const elapsedMs = (startMs + endMs) / 2 - overWords[0].startMs;
      const { frequencyHz } = computeTuning(over, elapsedMs / 1000);
      return {
        startMs,
        endMs,
        toneHz: frequencyHz + deviationHz * random.gaussian(),
      };
    });
  });
}

/** The app records digital silence in place of its own transmissions. */
function muteOutside(
  samples: Float32Array,
  { startMs, endMs }: Interval,
  random: Random,
): void {
  const drawMarginMs = () => random.logUniform(30, 2000);
  samples.fill(0, 0, convertMsToSamples(Math.max(0, startMs - drawMarginMs())));
  samples.fill(0, convertMsToSamples(endMs + drawMarginMs()));
}

function simulateNoiseExample(random: Random): Example {
  const wpm = random.logUniform(8, 70);
  const { samples } = simulateNoise(drawNoiseScene(wpm, random));
  if (random.chance(MUTED_EXAMPLE_FRACTION)) {
    muteOutside(samples, { startMs: 2000, endMs: 6000 }, random);
  }
  // The speed at which the signal most resembles Morse is the hardest to reject.
  const toneHz = findStrongestTone(samples);
  const ditMs = random.chance(0.6)
    ? clamp(
        measureShortMarkMs(samples, toneHz) * random.uniform(0.75, 1.15),
        convertWpmToDitMs(100),
        convertWpmToDitMs(3),
      )
    : convertWpmToDitMs(wpm);
  return createExample(samples, createFixedTuning(toneHz, ditMs), []);
}

export function simulateExample(
  bandNoises: Float32Array[],
  random: Random,
): Example {
  if (random.chance(NOISE_EXAMPLE_FRACTION))
    return simulateNoiseExample(random);
  const scene = drawSignalScene(bandNoises, random);
  const { samples, words } = simulateContact(scene);
  if (random.chance(MUTED_EXAMPLE_FRACTION)) {
    const { endMs } = words[words.length - 1];
    muteOutside(samples, { startMs: words[0].startMs, endMs }, random);
  }
  const tuning = {
    startMs: 0,
    ditMs: drawDitEstimateMs(words, random),
    tones: drawToneEstimates(scene, words, random),
  };
  return createExample(samples, tuning, words);
}

/** Adds fresh noise, and sometimes a second station, to a recording. */
export function augmentRecording(
  { samples, sampleRateHz, words, toneHz }: LabelledRecording,
  random: Random,
): Example {
  const waveform = { samples: samples.slice(), sampleRateHz };
  // The first pass only brings the peak to 0.5; the second takes 1 as 0 dB.
  applyChannel(waveform, {}, random);
  waveform.samples = waveform.samples.map((sample) => 2 * sample);
  const durationMs = convertSamplesToMs(samples.length);
  applyChannel(
    waveform,
    {
      snrDb: random.logUniform(4, 70) - 11,
      interference: random.chance(0.2)
        ? [drawInterference(toneHz, durationMs, random)]
        : [],
    },
    random,
  );
  const tuning = createFixedTuning(
    toneHz + random.gaussian(),
    drawDitEstimateMs(words, random),
  );
  return createExample(waveform.samples, tuning, words);
}
