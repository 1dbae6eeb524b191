import { MORSE_PATTERNS, splitSymbols } from '@/core/morse/alphabet';
import { Random } from '@/simulation/Random';

import { generateContact } from './generateContact';
import { generateText, TEXT_KINDS } from './generateText';

test.each(TEXT_KINDS)('%s text holds only Morse symbols', (kind) => {
  const random = new Random(1);
  const texts = Array.from({ length: 300 }, () => generateText(kind, random));

  const unknownSymbols = splitSymbols(texts.join(' ')).filter(
    (symbol) => symbol !== ' ' && !MORSE_PATTERNS[symbol],
  );
  expect(unknownSymbols).toEqual([]);
});

test('the stations of a contact address each other in turn', () => {
  const overs = generateContact(new Random(1));

  const [caller, , responder] = overs[1].split(' ');
  expect(overs[0]).toContain(`DE ${caller}`);
  expect(overs[2]).toContain(`${responder} DE ${caller}`);
});
