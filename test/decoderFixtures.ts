import { BandHistory } from '@/core/decoder/band/BandHistory';
import { BandSurvey } from '@/core/decoder/band/BandSurvey';
import { Demodulator } from '@/core/decoder/bank/Demodulator';
import { ToneTracker } from '@/core/decoder/bank/ToneTracker';
import { Baseband } from '@/core/decoder/evidence/Baseband';
import { FRAME_MS } from '@/core/decoder/frames';
import { LiveDecoder } from '@/core/decoder/LiveDecoder';
import { selectTranscript } from '@/core/stations/selectTranscript';
import { keyText } from '@/simulation/keyText';
import { Random } from '@/simulation/Random';

export function createSine(toneHz, rateHz, sampleCount, amplitude = 1) {
  return new Float32Array(sampleCount).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * toneHz * index) / rateHz),
  );
}

export function splitIntoChunks(values, chunkLength) {
  return Array.from(
    { length: Math.ceil(values.length / chunkLength) },
    (_, index) => values.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

/** Joins words with spaces, and overs with line breaks. */
export function formatWords(words) {
  return words
    .map(
      (word) =>
        (word.isOverStart ? '\n' : ' ') +
        word.characters.map(({ symbol }) => symbol).join(''),
    )
    .join('')
    .trim();
}

export function decodeWords(samples, decoder = new LiveDecoder()) {
  return [...decoder.process(samples), ...decoder.flush()];
}

export function decodeText(samples, decoder) {
  return formatWords(selectTranscript(decodeWords(samples, decoder)));
}

/** Appends 8 kHz `samples` to `band`, and calls `onBlock` after each block. */
export function fillBand(
  samples,
  band = new BandHistory(),
  onBlock = () => {},
) {
  for (const chunk of splitIntoChunks(samples, 800)) {
    band.append(chunk);
    while (band.analyzeBlock()) onBlock();
  }
  return band;
}

export function surveyBand(samples) {
  const band = new BandHistory();
  const survey = new BandSurvey(band);
  fillBand(samples, band, () => survey.update());
  return { band, survey };
}

/** Returns the baseband of up to 10 s of `samples`. */
export function demodulateSamples(samples, toneHz) {
  const band = fillBand(samples);
  const demodulator = new Demodulator(band, new ToneTracker(band, toneHz), 0);
  demodulator.extendBaseband(band.frameCount);
  return demodulator.baseband;
}

/** Returns 1 for each frame in which the key is down, and 0 for the others. */
export function keyFrames(keying, { leadMs = 300, tailMs = 2000 } = {}) {
  const marks = keyText(keying, leadMs, new Random(1))
    .flatMap((word) => word.characters)
    .flatMap((character) => character.marks);
  const frames = new Array(
    Math.round((marks.at(-1).endMs + tailMs) / FRAME_MS),
  ).fill(0);
  for (const { startMs, endMs } of marks) {
    frames.fill(
      1,
      Math.round(startMs / FRAME_MS),
      Math.round(endMs / FRAME_MS),
    );
  }
  return frames;
}

/** A carrier with the given amplitude in each frame, in complex Gaussian noise. */
export function createBaseband(
  amplitudes,
  { noisePower = 0, phaseStep = 0 } = {},
) {
  const random = new Random(1);
  const deviation = Math.sqrt(noisePower / 2);
  const baseband = new Baseband(0);
  amplitudes.forEach((amplitude, frame) =>
    baseband.append(
      amplitude * Math.cos(phaseStep * frame) + deviation * random.gaussian(),
      amplitude * Math.sin(phaseStep * frame) + deviation * random.gaussian(),
    ),
  );
  return baseband;
}
