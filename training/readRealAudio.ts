import { readdirSync } from 'node:fs';
import path from 'node:path';

import { Resampler } from '@/core/dsp/Resampler';
import { SAMPLE_RATE_HZ } from '@/core/dsp/sampleRate';
import { readCorpus } from '@/scripts/accuracy/readCorpus';
import { readWavFile } from '@/scripts/readWavFile';

import { alignMarks } from './alignMarks';
import type { LabelledRecording } from './examples';
import { findStrongestTone } from './fixedTuning';

export interface RealAudio {
  bandNoises: Float32Array[];
  recordings: LabelledRecording[];
}

function readSamples(filePath: string): Float32Array {
  const { samples, sampleRateHz } = readWavFile(filePath);
  return new Resampler(sampleRateHz).process(samples);
}

function readBandNoises(directory: string): Float32Array[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.wav'))
    .map((fileName) => readSamples(path.join(directory, fileName)));
}

function readRecordings(directory: string): LabelledRecording[] {
  return readCorpus(directory, 'train').flatMap((entry) => {
    const samples = readSamples(entry.filePath);
    const text = entry.text.replaceAll('<BT>', '=').replaceAll('<AR>', '+');
    const toneHz = findStrongestTone(samples);
    const words = alignMarks(text, samples, toneHz);
    return words
      ? [{ samples, sampleRateHz: SAMPLE_RATE_HZ, toneHz, words }]
      : [];
  });
}

/** Reads the optional training audio: WAV files of noise, and a corpus. */
export function readRealAudio(
  noiseDirectory?: string,
  corpusDirectory?: string,
): RealAudio {
  return {
    bandNoises: noiseDirectory ? readBandNoises(noiseDirectory) : [],
    recordings: corpusDirectory ? readRecordings(corpusDirectory) : [],
  };
}
