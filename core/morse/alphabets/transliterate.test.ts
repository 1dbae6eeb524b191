import { getWordText, parseTranscript } from '@/core/transcript/text';

import { transliterate } from './transliterate';

const readIn = (alphabet, characters) =>
  getWordText({ characters: transliterate(characters, alphabet) });

test.each([
  ['latin', 'PRIWET', 'PRIWET'],
  ['cyrillic', 'PRIWET', 'ПРИВЕТ'],
  ['cyrillic', '73?', '73?'],
  ['wabun', '<AS>BMU', 'オハヨウ'],
  ['wabun', 'LI', 'ガ'],
  ['wabun', 'RI', 'ナ゛'],
])('%s reads %s as %s', (alphabet, text, expected) => {
  expect(readIn(alphabet, parseTranscript(text)[0].characters)).toBe(expected);
});

test('a pattern that Latin lacks becomes its letter', () => {
  const unknown = { symbol: '*', pattern: '-.---', confidence: 1 };

  expect(readIn('wabun', [unknown])).toBe('エ');
});

test('a pattern that the alphabet lacks stays unknown', () => {
  const unknown = { symbol: '*', pattern: '-.---', confidence: 1 };

  expect(transliterate([unknown], 'cyrillic')).toEqual([unknown]);
});
