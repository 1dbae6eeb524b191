import { computeSum } from '@/core/dsp/statistics';
import { splitSymbols } from '@/core/morse/alphabet';
import modelData from '@/data/generated/languageModel.json';

import { LanguageState } from './LanguageState';
import { SessionVocabulary } from './SessionVocabulary';
import { getSymbolIndex } from './symbols';
import { WordHistory } from './WordHistory';

function readText(text, vocabulary = new SessionVocabulary()) {
  return splitSymbols(text).reduce(
    (state, symbol) =>
      symbol === ' '
        ? state.endWord()
        : state.appendSymbol(getSymbolIndex(symbol)),
    new LanguageState(new WordHistory(vocabulary)),
  );
}

const predictSymbol = (text, symbol, vocabulary) =>
  readText(text, vocabulary).predictSymbols()[getSymbolIndex(symbol)];

test.each([
  ['English', 'WEATH', 'E'],
  ['radio traffic', 'TNX FE', 'R'],
  ['a repeated call sign', 'CQ DE DL7XQZ DL7X', 'Q'],
])('predicts %s', (_, text, symbol) => {
  expect(predictSymbol(text, symbol)).toBeGreaterThan(0.8);
});

test.each(['', 'C', 'WEATH', 'K1ABC/', 'ZZQX9', '<KN>'])(
  'leaves every symbol possible after "%s"',
  (text) => {
    const probabilities = readText(text).predictSymbols().slice(1);

    expect(computeSum(probabilities)).toBeCloseTo(1);
    expect(Math.min(...probabilities)).toBeGreaterThan(1e-6);
  },
);

test('expects less of a word after code groups', () => {
  expect(predictSymbol('X7QKZ 9PJVW B2YXF ', 'Z')).toBeGreaterThan(
    2 * predictSymbol('WE WENT HOME ', 'Z'),
  );
});

test('a whole word is likelier to end than a part of one', () => {
  expect(readText('QTH').getEndProbability()).toBeGreaterThan(0.8);
  expect(readText('QT').getEndProbability()).toBeLessThan(0.05);
});

test('expects a call sign that another channel has copied', () => {
  const vocabulary = new SessionVocabulary();

  vocabulary.addCertainWord('DL7XQZ');

  expect(predictSymbol('DL7X', 'Q', vocabulary)).toBeGreaterThan(0.8);
});

test('expects each reading of an uncertain word again', () => {
  const state = readText('DL7XQZ ');
  state.setLastWordReadings([
    ['DL7XQZ', 1],
    ['DL7XYZ', 1],
  ]);

  const probabilities = [...'DL7X']
    .reduce(
      (prefix, symbol) => prefix.appendSymbol(getSymbolIndex(symbol)),
      state.endWord(),
    )
    .predictSymbols();

  expect(probabilities[getSymbolIndex('Y')]).toBeCloseTo(0.5, 1);
});

test.each([
  ['cyrillic', 'Š'],
  ['wabun', 'Ĝ'],
])(
  'in %s, the pattern of %s is as likely as any letter',
  (alphabet, symbol) => {
    const predict = (next) =>
      predictSymbol('WEATH', next, new SessionVocabulary(alphabet));

    expect(predict(symbol)).toBeCloseTo(predict('Z'), 5);
  },
);

test('another alphabet does not favour English', () => {
  expect(
    predictSymbol('PHOTOGRAP', 'H', new SessionVocabulary('cyrillic')),
  ).toBeLessThan(0.05);
});

test('a word cannot grow without limit', () => {
  expect(readText('V'.repeat(40)).getEndProbability()).toBe(1);
});

test('the model stays under 300 KB', () => {
  expect(JSON.stringify(modelData, null, 1).length).toBeLessThan(300_000);
});
