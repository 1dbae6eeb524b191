import { BLOCK_MS, STEP_MS } from '@/core/autocorrect/blocks';
import { extractFeatures } from '@/core/autocorrect/frontEnd/extractFeatures';
import type { FeatureBlock } from '@/core/autocorrect/frontEnd/features';
import {
  CHARACTER_GAP,
  DAH,
  DIT,
  ELEMENT_GAP,
  WORD_GAP,
} from '@/core/decoder/search/segmentKinds';
import { convertMsToSamples } from '@/core/dsp/sampleRate';
import { MORSE_PATTERNS } from '@/core/morse/alphabet';
import { applyChannel } from '@/simulation/channel/applyChannel';
import { listMarks } from '@/simulation/keyText';
import type { Random } from '@/simulation/Random';
import {
  type ContactOptions,
  simulateContact,
} from '@/simulation/simulateContact';
import { simulateNoise } from '@/simulation/simulateNoise';
import type { Interval, KeyedWord, SimulatedSignal } from '@/simulation/types';

import { drawNoiseScene, drawSignalScene } from './drawScene';

const NOISE_EXAMPLE_FRACTION = 0.08;
const MUTED_EXAMPLE_FRACTION = 0.08;
/** Beyond this distance from the track a tone is hardly in the features. */
const MAX_TRACKING_ERROR_HZ = 45;
const MAX_MISSED_MARK_FRACTION = 0.05;

interface Example {
  blocks: FeatureBlock[];
  /** The step at which each key state begins. The first follows a word gap. */
  edges: [step: number, state: number][];
}

export function computeFeatureBlocks(samples: Float32Array): FeatureBlock[] {
  return [...extractFeatures([samples])].filter((block) => block !== null);
}

export function listKeyEdges(words: KeyedWord[]): Example['edges'] {
  const edges: Example['edges'] = [];
  let step = -1;
  const addEdge = (timeMs: number, state: number) => {
    step = Math.max(step + 1, Math.round(timeMs / STEP_MS));
    edges.push([step, state]);
  };
  for (const { characters } of words) {
    characters.forEach(({ symbol, marks }, characterIndex) => {
      const lastGap =
        characterIndex === characters.length - 1 ? WORD_GAP : CHARACTER_GAP;
      marks.forEach(({ startMs, endMs }, index) => {
        addEdge(startMs, MORSE_PATTERNS[symbol][index] === '.' ? DIT : DAH);
        addEdge(endMs, index === marks.length - 1 ? lastGap : ELEMENT_GAP);
      });
    });
  }
  return edges;
}

function createExample(blocks: FeatureBlock[], words: KeyedWord[]): Example {
  return { blocks, edges: listKeyEdges(words) };
}

/** A label is valid only if the front end followed the labelled stations. */
function isTracked(
  scene: ContactOptions,
  words: KeyedWord[],
  blocks: FeatureBlock[],
): boolean {
  const remainingWords = [...words];
  const missedMarks = scene.overs.flatMap(
    ({ text, toneHz, driftHzPerS = 0 }) => {
      const marks = listMarks(remainingWords.splice(0, text.split(' ').length));
      return marks.filter(({ startMs }) => {
        const driftHz = (driftHzPerS * (startMs - marks[0].startMs)) / 1000;
        const trackedHz = blocks[Math.floor(startMs / BLOCK_MS)].toneHz;
        return Math.abs(toneHz + driftHz - trackedHz) > MAX_TRACKING_ERROR_HZ;
      });
    },
  );
  const followsNeighbor = scene.interference?.some(
    ({ toneHz }) =>
      blocks.filter((block) => Math.abs(block.toneHz - toneHz) < 8).length > 2,
  );
  return (
    !followsNeighbor &&
    missedMarks.length <= MAX_MISSED_MARK_FRACTION * listMarks(words).length
  );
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

/** Returns null for a scene whose label would not match its features. */
export function simulateExample(
  bandNoises: Float32Array[],
  random: Random,
): Example | null {
  const isMuted = random.chance(MUTED_EXAMPLE_FRACTION);
  if (random.chance(NOISE_EXAMPLE_FRACTION)) {
    const { samples } = simulateNoise(drawNoiseScene(random));
    if (isMuted) muteOutside(samples, { startMs: 2000, endMs: 2100 }, random);
    return createExample(computeFeatureBlocks(samples), []);
  }
  const scene = drawSignalScene(bandNoises, random);
  const { samples, words } = simulateContact(scene);
  if (isMuted) {
    const { endMs } = words[words.length - 1];
    muteOutside(samples, { startMs: words[0].startMs, endMs }, random);
  }
  const blocks = computeFeatureBlocks(samples);
  return isTracked(scene, words, blocks) ? createExample(blocks, words) : null;
}

/** Adds fresh noise to a recording, so that it cannot be memorized. */
export function augmentRecording(
  { samples, sampleRateHz, words }: SimulatedSignal,
  random: Random,
): Example {
  const waveform = { samples: samples.slice(), sampleRateHz };
  // The first pass only brings the peak to 6 dB below the SNR's reference.
  applyChannel(waveform, {}, random);
  applyChannel(waveform, { snrDb: 2 + random.logUniform(2, 60) }, random);
  return createExample(computeFeatureBlocks(waveform.samples), words);
}
