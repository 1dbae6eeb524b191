import fc from 'fast-check';

import { simulateFist } from '@/test/learningFixtures';

import { analyzeKeying } from './analyzeKeying';

const PANGRAM = 'THE QUICK BROWN FOX JUMPS OVER THE LAZY DOG';
const FIST = { wpm: 12, dah: 2.4, characterGap: 3.6, wordGap: 8 };

function getWorstError(analysis, fist) {
  const quotients = [
    analysis.wpm / fist.wpm,
    analysis.dahRatio / fist.dah,
    analysis.characterGapRatio / fist.characterGap,
    analysis.wordGapRatio / fist.wordGap,
  ];
  return Math.max(...quotients.map((quotient) => Math.abs(quotient - 1)));
}

function listPatterns({ characters }) {
  return characters.map(({ sentPattern }) => sentPattern);
}

test('measures any fist within 5 %, also one that cannot be decoded', () => {
  const between = (min, max) =>
    fc.integer({ min: 10 * min, max: 10 * max }).map((value) => value / 10);
  const fists = fc.record({
    wpm: between(4, 40),
    dah: between(1.2, 6),
    elementGap: between(0.4, 3),
    characterGap: between(1, 12),
    wordGap: between(1, 25),
    jitter: fc.constantFrom(0, 0.04),
    seed: fc.nat(),
  });

  fc.assert(
    fc.property(fists, (fist) => {
      const analysis = analyzeKeying(simulateFist(PANGRAM, fist), PANGRAM);

      expect(getWorstError(analysis, fist)).toBeLessThan(0.05);
    }),
    { seed: 1, numRuns: 50 },
  );
});

describe.each([
  ['usual spacing', FIST],
  ['no spacing', { ...FIST, characterGap: 1.2, wordGap: 1.6 }],
])('with %s', (_, fist) => {
  test.each([
    ['an extra dit', 'CQ TEHT DE K1ABC', 1, 0],
    ['a missing dah', 'CQ TEST DE KJABC', 0, 1],
    ['a dit for a dah', 'CZ TEST DE K1ABC', 0, 0],
    ['a missing word', 'CQ DE K1ABC', 0, 6],
    ['a repeated word', 'CQ CQ TEST DE K1ABC', 8, 0],
    ['an early stop', 'CQ TEST DE', 0, 18],
  ])('%s changes no ratio', (_, sentText, extraCount, missingCount) => {
    const durationsMs = simulateFist(sentText, fist);

    const analysis = analyzeKeying(durationsMs, 'CQ TEST DE K1ABC');

    expect(getWorstError(analysis, fist)).toBeLessThan(0.03);
    expect(analysis).toMatchObject({
      extraElementCount: extraCount,
      missingElementCount: missingCount,
    });
  });
});

test.each([
  ['a hesitation', (durationsMs) => durationsMs.splice(7, 1, 4000)],
  ['contact bounce', (durationsMs) => durationsMs.splice(0, 1, 8, 4, 88)],
])('%s changes no ratio', (_, disturb) => {
  const durationsMs = simulateFist('PARIS PARIS', FIST);
  disturb(durationsMs);

  const analysis = analyzeKeying(durationsMs, 'PARIS PARIS');

  expect(getWorstError(analysis, FIST)).toBeLessThan(0.01);
});

test.each([
  ['PALIS', ['.--.', '.-', '.-..', '..', '...']],
  ['PACIS', ['.--.', '.-', '-.-.', '..', '...']],
  ['PAIS', ['.--.', '.-', '', '..', '...']],
  ['PAR', ['.--.', '.-', '.-.', '', '']],
])('assigns the marks of %s to the letters of PARIS', (sentText, expected) => {
  const analysis = analyzeKeying(simulateFist(sentText), 'PARIS');

  expect(listPatterns(analysis)).toEqual(expected);
});

test('every interval of a short attempt counts', () => {
  const durationsMs = [300, 100, 300, 300, 80, 100, 120, 100, 300];

  expect(analyzeKeying(durationsMs, 'MU').ditMs).toBeCloseTo(100);
});

test('a missing element does not take a crowded letter gap along', () => {
  const durationsMs = simulateFist('CK', { characterGap: 1.1 });

  expect(analyzeKeying(durationsMs, 'CQ').characterGapRatio).toBeCloseTo(1.1);
});

test('contact bounce is not the dit of a text without dits', () => {
  const durationsMs = [5, 5, ...simulateFist('TO MOM', FIST)];

  expect(analyzeKeying(durationsMs, 'TO MOM').wpm).toBeCloseTo(FIST.wpm);
});

test('a reversed letter is a wrong letter, not a short dah', () => {
  const analysis = analyzeKeying(simulateFist('N'), 'A');

  expect(listPatterns(analysis)).toEqual(['-.']);
  expect(analysis.dahRatio).toBeCloseTo(3);
});

test.each([0, 0.1, 0.25])('evenness is 1 minus a jitter of %d', (jitter) => {
  const durationsMs = simulateFist(PANGRAM, { ...FIST, jitter });

  expect(analyzeKeying(durationsMs, PANGRAM).evenness).toBeCloseTo(
    1 - jitter,
    1,
  );
});

test.each([
  ['E', 60],
  ['T', 180],
])('the ratios that %s cannot show are null', (text, durationMs) => {
  expect(analyzeKeying([durationMs], text)).toMatchObject({
    wpm: expect.closeTo(20),
    dahRatio: null,
    characterGapRatio: null,
    wordGapRatio: null,
  });
});

test('a text without dits is measured against its inner gaps', () => {
  const analysis = analyzeKeying(simulateFist('TO MOM', FIST), 'TO MOM');

  expect(getWorstError(analysis, FIST)).toBeLessThan(0.01);
});

test('case, spaces, prosign names and a final gap make no difference', () => {
  const durationsMs = simulateFist('TU + <SK>', FIST);

  expect(analyzeKeying([...durationsMs, 5000], ' tu  <ar>\n<sk> ')).toEqual(
    analyzeKeying(durationsMs, 'TU + <SK>'),
  );
});

test.each([
  ['it’s “ok”', 'IT\'S "OK"'],
  ['wØx – 73', 'W0X - 73'],
  ['(cafe\u0301)', '<KN>CAFÉ)'],
])('reads the prompt %s as %s', (typedText, text) => {
  const durationsMs = simulateFist(text);

  expect(analyzeKeying(durationsMs, typedText)).toEqual(
    analyzeKeying(durationsMs, text),
  );
});

test('unrelated keying gives finite figures and loses no mark', () => {
  const durations = fc.array(fc.nat(3000), { minLength: 1, maxLength: 61 });

  fc.assert(
    fc.property(
      durations,
      fc.constantFrom('E', 'T', 'MOM', 'CQ DE K1ABC'),
      (durationsMs, text) => {
        const analysis = analyzeKeying(durationsMs, text);

        const figures = Object.values(analysis).filter(
          (value) => typeof value === 'number',
        );
        expect(figures.every(Number.isFinite)).toBe(true);
        const patterns = analysis.characters.flatMap(
          ({ sentPattern, extraPatterns }) => [sentPattern, ...extraPatterns],
        );
        expect(patterns.join('')).toHaveLength(
          Math.ceil(durationsMs.length / 2),
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  [[], 'E', 'at least one mark'],
  [[60, -1, 60], 'I', 'got -1'],
  [[60], ' ', 'at least one symbol'],
  [[60], 'E#', '"#"'],
])('refuses %j for "%s"', (durationsMs, text, expected) => {
  expect(() => analyzeKeying(durationsMs, text)).toThrow(expected);
});
