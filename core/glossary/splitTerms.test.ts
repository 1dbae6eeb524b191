import { parseTranscript } from '@/core/transcript/text';

import { getTermText } from './glossary';
import { isQuestionMarkWord, splitTerms } from './splitTerms';

function findTerms(text, uncertainIndex = -1) {
  const characters = parseTranscript(text)[0].characters.map(
    (character, index) =>
      index === uncertainIndex ? { ...character, confidence: 0.39 } : character,
  );
  return splitTerms(characters).map(({ term }) => term && getTermText(term));
}

test.each([
  ['QTH', ['QTH']],
  ['QTH?', ['QTH?']],
  ['AGN??', ['AGN?']],
  ['OM,', ['OM']],
  ['73<SK>', ['73', '<SK>']],
  ['K1ABC<KN>', [null, '<KN>']],
  ['HW?=QTH', ['HW?', '=', 'QTH']],
  ['ANTENNA', [null]],
  ['K1ABC/QRP', [null]],
  ['14.73', [null]],
  ['?', [null]],
])('%s has the terms %j', (text, expected) => {
  expect(findTerms(text)).toEqual(expected);
});

test('an uncertain question mark does not make a question', () => {
  expect(findTerms('QRL?', 3)).toEqual(['QRL']);
});

test('a token with an uncertain character is not a term', () => {
  expect(findTerms('QRL', 1)).toEqual([null]);
});

test('a question mark in the next word makes a question', () => {
  const [word, nextWord] = parseTranscript('QTH ?');

  const [{ term }] = splitTerms(
    word.characters,
    isQuestionMarkWord(nextWord.characters),
  );

  expect(getTermText(term)).toBe('QTH?');
});

test('an unknown pattern is a term, and the text beside it is none', () => {
  const characters = [
    ...parseTranscript('QRP')[0].characters,
    { symbol: '*', pattern: '--.--.-', confidence: 1 },
  ];

  expect(splitTerms(characters).map(({ term }) => term)).toEqual([
    null,
    { pattern: '--.--.-' },
  ]);
});
