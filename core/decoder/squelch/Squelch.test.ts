import { MORSE_PATTERNS } from '@/core/morse/alphabet';
import { formatWords } from '@/test/decoderFixtures';

import { Squelch } from './Squelch';

const CLEAR = {
  markPower: 1,
  ditSnr: 500,
  companionRatio: 0,
  timingError: 0.04,
};
const FAINT = { ...CLEAR, ditSnr: 3 };
const SPEECH = { ...CLEAR, companionRatio: 1, timingError: 0.22 };

function createWords(...entries) {
  return entries.map(([text, measures], index) => ({
    characters: [...text].map((symbol) => ({ symbol, confidence: 1 })),
    marks: [...text].flatMap((symbol) =>
      [...MORSE_PATTERNS[symbol]].map((element) => ({
        startFrame: 0,
        endFrame: element === '.' ? 3 : 9,
      })),
    ),
    startFrame: 100 * index,
    endFrame: 100 * index + 60,
    wordGapFrames: 40,
    ...measures,
  }));
}

const createSquelch = () => new Squelch((word) => word);

test.each([
  ['passes a clear word at once', [['TU', CLEAR]], 'TU'],
  [
    'drops click-like dits with nothing after them',
    [
      ['E', CLEAR],
      ['SH', CLEAR],
    ],
    '',
  ],
  [
    'releases a short word when the next is clear',
    [
      ['I', CLEAR],
      ['AM', CLEAR],
    ],
    'I AM',
  ],
  [
    'passes short words at the end of an over',
    [
      ['73', CLEAR],
      ['E', CLEAR],
    ],
    '73 E',
  ],
  [
    'keeps a faint word inside an over',
    [
      ['CQ', CLEAR],
      ['DE', FAINT],
      ['K1ABC', CLEAR],
    ],
    'CQ DE K1ABC',
  ],
  [
    'drops a faint word after an over',
    [
      ['CQ', CLEAR],
      ['DE', FAINT],
    ],
    'CQ',
  ],
  [
    'drops speech',
    [
      ['ANT', SPEECH],
      ['TEN', SPEECH],
    ],
    '',
  ],
  [
    'needs more than one clear letter after speech',
    [
      ['ANT', SPEECH],
      ['R', CLEAR],
    ],
    '',
  ],
])('%s', (_, entries, expected) => {
  expect(
    formatWords(createSquelch().filterWords(createWords(...entries))),
  ).toBe(expected);
});

test('a preview does not open the squelch', () => {
  const squelch = createSquelch();
  const [call, dit] = createWords(['CQ', CLEAR], ['E', CLEAR]);

  expect(squelch.previewWords([call])).toEqual([call]);
  expect(squelch.filterWords([dit])).toEqual([]);
});
