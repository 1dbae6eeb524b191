import { simulateFist } from '@/test/learningFixtures';

import { describeReview } from './describeReview';
import { getEndSilenceMs, reviewAttempt } from './reviewAttempt';

const PROMPT = 'PARIS CODE';

function keyMarks(text, fist) {
  let timeMs = 0;
  return simulateFist(text, fist)
    .map((durationMs) => ({ startMs: timeMs, endMs: (timeMs += durationMs) }))
    .filter((_, index) => index % 2 === 0);
}

function getFinding(text, fist, prompt = PROMPT) {
  return describeReview(reviewAttempt(keyMarks(text, fist), prompt)).finding;
}

test.each([
  [{}, 'A fist that others can copy.'],
  [{ jitter: 0.08, characterGap: 3.6 }, 'A fist that others can copy.'],
  [{ dah: 2.1 }, 'Your dahs are 2.1 dits long. Aim for 3.'],
  [{ dah: 4.5 }, 'Your dahs are 4.5 dits long. Aim for 3.'],
  [
    { elementGap: 2 },
    'The gaps inside your letters are 2.0 dits long. Aim for 1.',
  ],
  [
    { dah: 2.4, characterGap: 1.2, wordGap: 1.2 },
    'The gaps between your letters are 1.2 dits long. Aim for 3.',
  ],
  [
    { wordGap: 3.5 },
    'The gaps between your words are 3.5 dits long. Aim for 7.',
  ],
  [
    { dah: 2.5, elementGap: 0.5, characterGap: 2, wordGap: 5 },
    'The gaps inside your letters are 0.5 dits long. Aim for 1.',
  ],
  [
    { characterGap: 9, wordGap: 30 },
    'The gaps between your letters are 9.0 dits long. Aim for 3.',
  ],
  [{ jitter: 0.32 }, 'Your rhythm is uneven.'],
])('the fist %j is told "%s"', (fist, expected) => {
  expect(getFinding(PROMPT, fist)).toBe(expected);
});

test.each([
  ['PALIS CODE', 'Your R came out as di-dah-di-dit.'],
  ['HELLO WORLD', 'That sounded like another text.'],
  ['PAIS CODE', 'You left out the R.'],
  ['PARKIS CODE', 'You sent an extra K beside the R.'],
  ['E PARIS CODE', 'You sent an extra E beside the P.'],
  ['PARIS KEY CODE', 'You sent 3 extra letters beside the C.'],
  ['PARIS C', 'You stopped before the O.'],
  ['ANARIS CODE', 'A pause broke your P in two.'],
  ['PARIS COB', 'Your D ran into the next letter.'],
  ['PAR IS CODE', 'Your pause after the R sounds like the end of a word.'],
])('%s for PARIS CODE is told "%s"', (text, expected) => {
  expect(getFinding(text)).toBe(expected);
});

test('a strong habit outranks one slip', () => {
  expect(getFinding('PARIH CODE', { dah: 2 })).toMatch(/^Your dahs/);
});

test('a wrong letter outranks wide spacing', () => {
  expect(getFinding('PALIS CODE', { characterGap: 9, wordGap: 20 })).toMatch(
    /^Your R came out/,
  );
});

test('one very long pause is a hesitation, not an uneven rhythm', () => {
  expect(getFinding('PAR IS', { wordGap: 40 }, 'PARIS')).toMatch(
    /^Your pause after the R/,
  );
});

test('the copy is what was sent, not what was asked for', () => {
  expect(reviewAttempt(keyMarks('PALIS CODE'), PROMPT).copy).toBe('PALIS CODE');
});

test('free sending is measured against its own copy', () => {
  expect(getFinding('CQ DE K1ABC', { dah: 4.2 }, null)).toBe(
    'Your dahs are 4.2 dits long. Aim for 3.',
  );
});

test('free sending that makes no character is told why', () => {
  expect(getFinding('QUICK', { characterGap: 1 }, null)).toBe(
    'Some of your marks make no character.',
  );
});

test('an unfinished prompt gets more time than a finished one', () => {
  expect(getEndSilenceMs(keyMarks('PARIS'), PROMPT)).toBe(5000);
  expect(getEndSilenceMs(keyMarks(PROMPT), PROMPT)).toBe(1500);
});
