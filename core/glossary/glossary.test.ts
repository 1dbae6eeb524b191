import { MORSE_PATTERNS, splitSymbols } from '@/core/morse/alphabet';

import {
  findEntry,
  getTermMeaning,
  listEntries,
  searchGlossary,
} from './glossary';

const entries = searchGlossary('');
const searchTokens = (query) =>
  searchGlossary(query).map((entry) => entry.token);

test('every Q-code has a question form', () => {
  const incomplete = listEntries('qCode').filter(
    (entry) => !entry.question?.endsWith('?'),
  );
  expect(incomplete).toEqual([]);
});

test('the glossary has at least 150 abbreviations', () => {
  expect(listEntries('abbreviation').length).toBeGreaterThanOrEqual(150);
});

test('every prosign of the alphabet has an entry', () => {
  const prosigns = Object.keys(MORSE_PATTERNS).filter((symbol) =>
    /[<=+]/.test(symbol),
  );
  const tokens = listEntries('prosign').map((entry) => entry.token);
  expect(tokens.sort()).toEqual(prosigns.sort());
});

test('no token has two entries', () => {
  expect(new Set(searchTokens('')).size).toBe(entries.length);
});

test('every token consists of Morse symbols', () => {
  const symbols = entries.flatMap((entry) => splitSymbols(entry.token));
  expect(symbols.filter((symbol) => !(symbol in MORSE_PATTERNS))).toEqual([]);
});

test.each([
  ['QTH', false, 'My location is …'],
  ['QTH', true, 'What is your location?'],
  ['AGN', true, 'Please send that again.'],
  ['HR', true, 'Here?'],
])('%s with isQuestion %s means %j', (token, isQuestion, expected) => {
  expect(getTermMeaning({ entry: findEntry(token), isQuestion })).toBe(
    expected,
  );
});

test.each([
  [' qth? ', 'QTH'],
  ['k', 'K'],
  ['weather', 'WX'],
  ['best   regards', '72'],
  ["sender's", 'DE'],
  ['sos', '<SOS>'],
  ['=', '='],
])('a search for %j finds %s first', (query, expected) => {
  expect(searchTokens(query)[0]).toBe(expected);
});

test('a search does not match inside a word of a meaning', () => {
  expect(searchTokens('eather')).toEqual([]);
});

test.each([
  ['interference', 'QRM'],
  ['noise', 'QRN'],
  ['fade', 'QSB'],
  ['slower', 'QRS'],
  ['callsign', 'CALL'],
  ['error', '<HH>'],
  ['where', 'QTH'],
])('a search for the everyday word %s finds %s', (query, expected) => {
  expect(searchTokens(query)).toContain(expected);
});
