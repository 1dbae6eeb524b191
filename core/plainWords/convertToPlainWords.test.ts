import { searchGlossary } from '@/core/glossary/glossary';

import { convertToPlainWords } from './convertToPlainWords';

const convertText = (text) =>
  convertToPlainWords(text)
    .map((phrase) => phrase.text)
    .join(' ');

test.each([
  [
    'TNX FER CALL UR RST 579',
    'Thanks for CALL. Your signal report 579 (perfectly readable, moderately strong, pure tone)',
  ],
  [
    'CQ CQ CQ DE G3XYZ G3XYZ K',
    'Calling any station from G3XYZ (England) over to you',
  ],
  ['5NN 5NN TU', '599 (perfectly readable, very strong, pure tone) thank you'],
  [
    'RST 227',
    'Signal report 227 (barely readable, very weak, tone with a little hum)',
  ],
  ['QTH BOSTON = WX FB', 'My location is BOSTON. Weather excellent'],
  ['QTH NR RENO', 'My location is near RENO'],
  [
    'RST 229 229 229',
    'Signal report 229 (barely readable, very weak, pure tone)',
  ],
  ['QTH?', 'What is your location?'],
  ['QTH ? K', 'What is your location? Over to you'],
  ['73<SK>', 'Best regards end of the contact'],
])('%s reads "%s"', (text, expected) => {
  expect(convertText(text)).toBe(expected);
});

test.each([
  ['TEMP IS 73', 'Temperature IS 73'],
  ['88 YRS', '88 years'],
  ['NR 579', 'Number 579'],
  ['QTH ATLANTA GA', 'My location is ATLANTA GA'],
  ['QTH AUSTIN, TX', 'My location is AUSTIN, TX'],
  ['THIS IS A TEST', 'THIS IS A TEST'],
  ['TN* K1A*C', 'TN* K1A*C'],
  ['7.030 1 1 2', '7.030 1 1 2'],
])('%s gets no invented meaning', (text, expected) => {
  expect(convertText(text)).toBe(expected);
});

test('no term leaves an ellipsis or an open bracket in the text', () => {
  const texts = searchGlossary('').map(({ token }) => convertText(token));

  expect(texts.filter((text) => /…|\([^)]*$/.test(text))).toEqual([]);
});
