import { getWordText } from '@/core/transcript/text';
import { MemoryAudioSource } from '@/core/wav/AudioSource';
import { simulateSignal } from '@/simulation/simulateSignal';
import { createLiveWords } from '@/test/autocorrectFixtures';

import { listLiveCharacters, readLiveCopy } from './liveCopy';
import { runTaskSync } from './task';

const NEIGHBOR = {
  text: 'TEST G4XYZ',
  wpm: 28,
  toneHz: 1000,
  levelDb: -8,
  startMs: 1500,
};
const { samples } = simulateSignal({
  text: 'CQ CQ DE K1ABC K',
  wpm: 25,
  toneHz: 700,
  snrDb: 20,
  interference: [NEIGHBOR],
});

function copyWords(options) {
  const chunks = new MemoryAudioSource([samples], 8000).readChunks(100);
  return runTaskSync(readLiveCopy(chunks, options)).selectedWords;
}

test('without targets the words of the transcript are selected', () => {
  expect(copyWords({}).map(getWordText).join(' ')).toBe('CQ CQ DE K1ABC K');
});

test('target words select their station, and give it their id', () => {
  const targetWords = createLiveWords('TEST', { ...NEIGHBOR, stationId: 41 });

  const words = copyWords({ targetWords });

  expect(words.map((word) => [getWordText(word), word.stationId])).toEqual([
    ['TEST', 41],
    ['G4XYZ', 41],
  ]);
});

test('marks are divided among unknown patterns and error signs of any length', () => {
  const [word] = createLiveWords('A<SS><OO>N');

  expect(listLiveCharacters(word).map(({ marks }) => marks.length)).toEqual([
    2, 6, 6, 2,
  ]);
});
