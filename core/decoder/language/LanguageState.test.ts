import { computeSum } from '@/core/dsp/statistics';
import { splitSymbols } from '@/core/morse/alphabet';
import modelData from '@/data/generated/languageModel.json';

import { LanguageState } from './LanguageState';
import { getSymbolIndex } from './symbols';

function readText(text) {
  return splitSymbols(text).reduce(
    (state, symbol) =>
      symbol === ' '
        ? state.endWord()
        : state.appendSymbol(getSymbolIndex(symbol)),
    new LanguageState(),
  );
}

const predictSymbol = (text, symbol) =>
  readText(text).predictSymbols()[getSymbolIndex(symbol)];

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

test('a word cannot grow without limit', () => {
  expect(readText('V'.repeat(40)).getEndProbability()).toBe(1);
});

test('the model stays under 300 KB', () => {
  expect(JSON.stringify(modelData, null, 1).length).toBeLessThan(300_000);
});
