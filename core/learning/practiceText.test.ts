import { detectCallsigns } from '@/core/callsign/detectCallsigns';
import { splitSymbols } from '@/core/morse/alphabet';
import { Random } from '@/simulation/Random';

import { COURSE_SYMBOLS, getLessonSymbols, LESSON_COUNT } from './course';
import { generatePracticeText, PRACTICE_KINDS } from './practiceText';
import { summarizeAnswers } from './skills';

function generateTexts(kind, options = {}, count = 100) {
  const random = new Random(1);
  return Array.from({ length: count }, () =>
    generatePracticeText(kind, {
      minLength: 12,
      symbols: COURSE_SYMBOLS,
      skills: [],
      random: () => random.next(),
      ...options,
    }),
  );
}

function listSymbols(texts) {
  return texts.flatMap(({ text }) => splitSymbols(text.replaceAll(' ', '')));
}

test.each(PRACTICE_KINDS)(
  '%s use only the learned symbols, or say that they do not',
  (kind) => {
    for (let lessonNumber = 1; lessonNumber <= LESSON_COUNT; lessonNumber++) {
      const symbols = getLessonSymbols(lessonNumber);

      const texts = generateTexts(kind, { symbols }, 3);

      const limitedTexts = texts.filter((text) => !text.hasUnlearnedSymbols);
      expect(symbols).toEqual(
        expect.arrayContaining(listSymbols(limitedTexts)),
      );
      expect(COURSE_SYMBOLS).toEqual(
        expect.arrayContaining(listSymbols(texts)),
      );
    }
  },
);

test.each([
  ['groups', 1, false],
  ['words', 1, true],
  ['words', 5, false],
  ['callsigns', 22, true],
  ['callsigns', 23, false],
])(
  '%s in lesson %d: hasUnlearnedSymbols is %s',
  (kind, lessonNumber, expected) => {
    const [text] = generateTexts(
      kind,
      { symbols: getLessonSymbols(lessonNumber) },
      1,
    );

    expect(text.hasUnlearnedSymbols).toBe(expected);
  },
);

test('call signs are ones that the app detects', () => {
  const callsigns = generateTexts('callsigns', {}, 20).flatMap(({ text }) =>
    text.split(' '),
  );

  expect(
    callsigns.flatMap((callsign) => detectCallsigns(`DE ${callsign}`, '')),
  ).toEqual(callsigns);
});

test('phrases cover every symbol of the course', () => {
  const symbols = listSymbols(generateTexts('phrases', {}, 300));

  expect(new Set(symbols)).toEqual(new Set(COURSE_SYMBOLS));
});

test.each(PRACTICE_KINDS)('%s favour a missed symbol', (kind) => {
  const skills = summarizeAnswers(
    COURSE_SYMBOLS.map((symbol) => ({
      symbol,
      chosenSymbol: symbol === 'Y' ? null : symbol,
      responseMs: null,
    })),
  );
  const countMissedSymbol = (texts) =>
    listSymbols(texts).filter((symbol) => symbol === 'Y').length;

  const adaptedCount = countMissedSymbol(generateTexts(kind, { skills }, 300));

  expect(adaptedCount).toBeGreaterThan(
    1.5 * countMissedSymbol(generateTexts(kind, {}, 300)),
  );
});
