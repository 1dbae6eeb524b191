import { readWavFile } from '@/scripts/readWavFile';
import { CONDITION_NAMES, simulateClip } from '@/simulation/conditions';
import { SCENE_NAMES, simulateCrowdedScene } from '@/simulation/crowdedScenes';
import type { Waveform } from '@/simulation/types';

import { readCorpus, readPeers, type Peer, type Reference } from './readCorpus';

export interface Clip {
  name: string;
  condition: string;
  load(): Waveform & Reference;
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
    clips: readCorpus(directory, split).map((entry) => ({
      name: entry.file,
      condition: entry.condition,
      load: () => ({ ...entry, ...readWavFile(entry.filePath) }),
    })),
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
    clips: [
      ...CONDITION_NAMES.flatMap((name) =>
        createClips(name, seeds, (seed) => simulateClip(name, seed)),
      ),
      ...SCENE_NAMES.flatMap((name) =>
        createClips(`crowded-${name}`, seeds, (seed) => ({
          text: '',
          ...simulateCrowdedScene(name, seed),
        })),
      ),
    ],
  };
}

function createClips(
  condition: string,
  seeds: number[],
  simulate: (seed: number) => Waveform & Reference,
): Clip[] {
  return seeds.map((seed) => ({
    name: `${condition}, seed ${seed}`,
    condition,
    load: () => simulate(seed),
  }));
}
