import { Random } from '@/simulation/Random';
import { formatWords } from '@/test/decoderFixtures';
import { keyMarks, searchMarks } from '@/test/searchFixtures';

import { Squelch } from './Squelch';

const CLEAN_TONE = {
  markPower: 1,
  gapPower: 0.001,
  envelopeScore: 7,
  spectrumScore: 2.5,
};

const createSquelch = () => new Squelch(() => CLEAN_TONE);
const filterMarks = (marks) =>
  formatWords(createSquelch().filterWords(searchMarks(marks), Infinity));

/** `drawDurationsMs` returns the length of a mark and of the gap after it. */
function generateMarks(drawDurationsMs) {
  const random = new Random(1);
  let timeMs = 0;
  return Array.from({ length: 120 }, (_, index) => {
    const [markMs, gapMs] = drawDurationsMs(random, index);
    const startMs = timeMs;
    timeMs += markMs + gapMs;
    return { startMs, endMs: startMs + markMs };
  });
}

const drawRunMs = (random) => 22 * Math.ceil(-Math.log2(random.next()));
const DATA_MARKS = generateMarks((random) => [
  drawRunMs(random),
  drawRunMs(random),
]);

test.each(['machine', 'straight', 'bug'])(
  'passes code groups from a %s key',
  (key) => {
    const text = 'X7QKZ 9PJVW';

    expect(filterMarks(keyMarks({ text, wpm: 20, key }))).toBe(text);
  },
);

test.each([
  ['random bits on a clock', DATA_MARKS],
  [
    'syllables',
    generateMarks((random) => [
      random.logUniform(50, 400),
      random.logUniform(30, 500),
    ]),
  ],
  ['a pip every second', generateMarks(() => [100, 900])],
  ['endless dits', generateMarks(() => [80, 80])],
  [
    'an alarm in groups of four',
    generateMarks((_, index) => [70, index % 4 === 3 ? 600 : 70]),
  ],
  [
    'pulses of two widths at one rate',
    generateMarks((random, index) => {
      const markMs = random.pick([20, 60]);
      return [markMs, index % 24 === 23 ? 400 : 80 - markMs];
    }),
  ],
])('rejects %s', (_, marks) => {
  expect(filterMarks(marks)).toBe('');
});

test('passes an identification after data', () => {
  const identification = keyMarks(
    { text: 'DE K1ABC', wpm: 20 },
    DATA_MARKS.at(-1).endMs + 1000,
  );

  expect(filterMarks([...DATA_MARKS, ...identification])).toBe('DE K1ABC');
});

test('shows a lone letter after a short silence, and passes it after a long one', () => {
  const squelch = createSquelch();

  const texts = [
    squelch.filterWords(searchMarks(keyMarks({ text: 'H', wpm: 20 })), 200),
    squelch.previewWords([], 200),
    squelch.filterWords([], 600),
  ].map(formatWords);

  expect(texts).toEqual(['', 'H', 'H']);
});
