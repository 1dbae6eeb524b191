import fc from 'fast-check';
import leven from 'leven';

import { listAnswers, scoreCopy } from './scoreCopy';

test.each([
  ['a missed letter', 'RDIO TEST', 1],
  ['a missed first letter', 'ADIO TEST', 1],
  ['a wrong letter', 'RADIO TEHT', 1],
  ['an extra letter', 'RADIIO TEST', 1],
  ['a missed word', 'TEST', 5],
  ['a placeholder for a missed letter', 'RA_IO TEST', 1],
  ['lower case and other spaces', ' radiote st\n', 0],
  ['full-width letters', 'ＲＡＤＩＯ ＴＥＳＴ', 0],
])('%s costs its own errors only', (_, answer, expected) => {
  expect(scoreCopy('RADIO TEST', answer)).toMatchObject({
    errorCount: expected,
    correctCount: 9 - expected,
    totalCount: 9,
  });
});

test.each([
  ['TU <SK>', 'tu sk'],
  ['TU <SK>', 'TU <VA>'],
  ['ASK <SK>', 'asksk'],
  ['OP ANN = HW?', 'op ann bt hw?'],
  ['QTH OSLO +', 'QTH OSLO <AR>'],
  ['IC-705', 'IC–7Ø5'],
])('%s may be typed as %s', (text, answer) => {
  expect(scoreCopy(text, answer).errorCount).toBe(0);
});

test('a score is never negative', () => {
  expect(scoreCopy('K', 'MMMM').correctCount).toBe(0);
});

test('each played symbol gets the answer that is aligned with it', () => {
  const answers = listAnswers(scoreCopy('KMU RS', 'KU RHE'));

  expect(answers.map(({ chosenSymbol }) => chosenSymbol)).toEqual([
    'K',
    null,
    'U',
    'R',
    expect.stringMatching(/H|E/),
  ]);
});

test('the error count is the edit distance', () => {
  const groups = fc.stringMatching(/^[KMU]{1,8}$/);

  fc.assert(
    fc.property(groups, groups, (text, answer) => {
      expect(scoreCopy(text, answer).errorCount).toBe(leven(text, answer));
    }),
    { seed: 1 },
  );
});
