import fc from 'fast-check';

import {
  applyEdit,
  countCharacters,
  getSendableText,
  insertPhrase,
  measureSentLength,
} from './messageEditing';
import { normalizeMessage } from './normalizeMessage';

describe('applyEdit', () => {
  test.each([
    ['typing upper-cases', 'C', 'Cq', 'CQ'],
    ['backspace removes one letter', 'CQ', 'C', 'C'],
    ['backspace removes a prosign whole', '73 <SK>', '73 <SK', '73 '],
    ['forward delete removes a prosign whole', '<KN> K', 'KN> K', ' K'],
    ['deleting inside a prosign removes it whole', 'A<KN>B', 'A<N>B', 'AB'],
    ['backspace keeps the following prosign', '<KN><SK>', '<KN<SK>', '<SK>'],
    ['backspace keeps an equal prosign', '<KN><KN>', '<KN<KN>', '<KN>'],
    ['cutting a prosign keeps the following one', '<KN><SK>', '<SK>', '<SK>'],
    [
      'a cut through two prosigns removes both',
      'A<KN> B <SK>C',
      'A<KK>C',
      'AC',
    ],
    ['typing inside a prosign moves after it', '<KN>', '<KxN>', '<KN>X'],
    ['pasting inside a prosign moves after it', '<KN>', '<K<SK>N>', '<KN><SK>'],
    ['a pasted prosign replaces another', '<KN>', '<SK>', '<SK>'],
    ['a lower-case prosign replaces another', '<KN>', '<sk>', '<SK>'],
    [
      'a paste replaces text that ends in a prosign',
      'HW <KN>',
      'tu <sk>',
      'TU <SK>',
    ],
  ])('%s', (_, previousText, editedText, expectedText) => {
    expect(applyEdit(previousText, editedText)).toMatchObject({
      text: expectedText,
      rejectedSymbols: [],
      overflowCount: 0,
    });
  });

  test.each([
    ['73 <sk>', '73 <SK>'],
    ['<AR><BK>', '<AR><BK>'],
    ['<SX', 'SX'],
    ['<<KN>', '<KN>'],
  ])('typing "%s" key by key gives "%s"', (keys, expectedText) => {
    const typedText = [...keys].reduce(
      (text, key) => applyEdit(text, text + key).text,
      '',
    );
    expect(typedText).toBe(expectedText);
  });

  test('a rejected character leaves the text as it was', () => {
    expect(applyEdit('CQ', 'C#Q')).toMatchObject({
      text: 'CQ',
      rejectedSymbols: ['#'],
    });
  });

  test.each([
    ['CQ', 'vCQ', 1],
    ['CQ', 'C#Q', 1],
    ['A <KN> B', 'A <KN B', 2],
  ])(
    'after "%s" is edited to "%s" the cursor is at %i',
    (previousText, editedText, expectedIndex) => {
      expect(applyEdit(previousText, editedText).cursorIndex).toBe(
        expectedIndex,
      );
    },
  );

  test('the limit cuts a paste and never the text around it', () => {
    expect(applyEdit('AZ', `A${'E'.repeat(600)}Z`)).toMatchObject({
      text: `A${'E'.repeat(498)}Z`,
      overflowCount: 102,
    });
  });

  test('the overflow of a very long paste is counted in full', () => {
    expect(applyEdit('', 'E'.repeat(100_000)).overflowCount).toBe(99_500);
  });

  test('a prosign counts as one character of the limit', () => {
    const text = 'E'.repeat(499);
    expect(applyEdit(text, `${text}<SK>`).text).toBe(`${text}<SK>`);
  });

  test('any edit leaves text that can be sent', () => {
    const fragments = fc.array(
      fc.constantFrom(
        '<KN>',
        '<SK>',
        '<',
        '>',
        'K',
        'n',
        ' ',
        '\n',
        'é',
        'E'.repeat(250),
      ),
    );
    fc.assert(
      fc.property(
        fragments,
        fragments,
        fc.nat(20),
        fc.nat(8),
        (previous, inserted, index, removedLength) => {
          const previousText = applyEdit('', previous.join('')).text;
          const editedText =
            previousText.slice(0, index) +
            inserted.join('') +
            previousText.slice(index + removedLength);
          const { text } = applyEdit(previousText, editedText);
          expect(
            normalizeMessage(getSendableText(text)).rejectedSymbols,
          ).toEqual([]);
          expect(countCharacters(text)).toBeLessThanOrEqual(500);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('insertPhrase', () => {
  test.each([
    ['|', 'RST |'],
    ['UR|', 'UR RST |'],
    ['UR |', 'UR RST |'],
    ['|599', 'RST |599'],
    ['UR |599', 'UR RST |599'],
    ['<K|N> 599', '<KN> RST |599'],
  ])('turns "%s" into "%s"', (textWithCursor, expectedText) => {
    const { text, cursorIndex } = insertPhrase(
      textWithCursor.replace('|', ''),
      textWithCursor.indexOf('|'),
      'RST',
    );
    expect(`${text.slice(0, cursorIndex)}|${text.slice(cursorIndex)}`).toBe(
      expectedText,
    );
  });

  test('leaves out a phrase that does not fit whole', () => {
    const text = 'E'.repeat(495);
    expect(insertPhrase(text, 495, 'W9XYZ')).toMatchObject({
      text,
      overflowCount: 5,
    });
  });

  test('fills the message up to the limit', () => {
    const text = 'E'.repeat(494);
    expect(insertPhrase(text, 494, 'W9XYZ').text).toBe(`${text} W9XYZ`);
  });
});

test('measureSentLength counts a prosign whole and repeated spaces as typed', () => {
  expect(measureSentLength(' TU  <AR> K', 'TU +')).toBe(' TU  <AR>'.length);
});
