import { MemoryAudioSource, type AudioSource } from '@/core/wav/AudioSource';
import { readWavFile } from '@/scripts/readWavFile';
import { CONDITION_NAMES, simulateClip } from '@/simulation/conditions';

import { readCorpus, readPeers, type Peer } from './readCorpus';

export interface Clip {
  name: string;
  condition: string;
  load(): { audio: AudioSource; text: string };
}

export interface Corpus {
  title: string;
  clips: Clip[];
  peers: Peer[];
}

export function openDirectoryCorpus(directory: string, split?: string): Corpus {
  return {
    title: split === undefined ? directory : `${directory}, ${split} split`,
    peers: readPeers(directory),
    clips: readCorpus(directory, split).map(
      ({ file, filePath, condition, text }) => ({
        name: file,
        condition,
        load() {
          const { samples, sampleRateHz } = readWavFile(filePath);
          return {
            audio: new MemoryAudioSource([samples], sampleRateHz),
            text,
          };
        },
      }),
    ),
  };
}

/** Each condition gets `clipCount` clips, with seeds from `firstSeed` up. */
export function createSimulatedCorpus(
  firstSeed: number,
  clipCount: number,
): Corpus {
  const seeds = Array.from(
    { length: clipCount },
    (_, index) => firstSeed + index,
  );
  return {
    title: `simulation (--seed ${firstSeed} --clips ${clipCount})`,
    peers: [],
    clips: CONDITION_NAMES.flatMap((condition) =>
      seeds.map((seed) => ({
        name: `${condition}, seed ${seed}`,
        condition,
        load() {
          const { samples, sampleRateHz, text } = simulateClip(condition, seed);
          return {
            audio: new MemoryAudioSource([samples], sampleRateHz),
            text,
          };
        },
      })),
    ),
  };
}
