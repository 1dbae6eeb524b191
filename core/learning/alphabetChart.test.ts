import { MORSE_PATTERNS } from '@/core/morse/alphabet';

import { listChartEntries } from './alphabetChart';

test('each symbol of the alphabet is on one page', () => {
  const symbols = ['letters', 'digits', 'punctuation', 'prosigns']
    .flatMap((page) => listChartEntries(page, 'latin'))
    .map(({ symbol }) => symbol);

  expect(symbols.sort()).toEqual(Object.keys(MORSE_PATTERNS).sort());
});

test.each(['punctuation', 'prosigns'])(
  'all %s are explained in words',
  (page) => {
    for (const { meaning } of listChartEntries(page, 'latin')) {
      expect(meaning).toMatch(/[a-z]{3}/);
    }
  },
);

test('the letters begin with the selected alphabet', () => {
  expect(listChartEntries('letters', 'cyrillic')[0]).toEqual({
    symbol: '\u0410',
    pattern: '.-',
  });
});
