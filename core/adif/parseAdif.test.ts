import fc from 'fast-check';

import { createAdifText } from '@/test/logbookFixtures';

import { AdifReader } from './AdifReader';
import { parseAdif } from './parseAdif';

const parseText = (text) => parseAdif(Buffer.from(text));

test.each([
  ['no header', '<CALL:5>K1ABC<BAND:3>20m<EOR>'],
  ['lower-case tags', 'Log<eoh><call:5>K1ABC <Band:3>20m <eor>'],
  ['a BOM', '\ufeff<CALL:5>K1ABC <BAND:3>20m <EOR>'],
  ['CRLF', 'Log\r\n<EOH>\r\n<CALL:5>K1ABC\r\n<BAND:3>20m\r\n<EOR>\r\n'],
  ['type indicators', '<CALL:5:S>K1ABC <BAND:003:E>20m <EOR>'],
  ['a header of tags only', '<ADIF_VER:1>2<EOH><CALL:5>K1ABC<BAND:3>20m<EOR>'],
  ['tags with no length', '<ID>X<EOH><CALL:5>K1ABC<BAND:3>20m<EOR><APP_X_EOF>'],
  ['comments', '<CALL:5>K1ABC // a < b\n<BAND:3>20m see notes <EOR> The end'],
  ['a length too large', '<CALL:7>K1ABC<BAND:30>20m<EOR>'],
])('reads a record in a file with %s', (_quirk, text) => {
  expect(parseText(text).records).toEqual([{ CALL: 'K1ABC', BAND: '20m' }]);
});

test('keeps the fields of the header apart', () => {
  expect(parseText('Log <PROGRAMID:4>LoTW <EOH>')).toMatchObject({
    isAdif: true,
    header: { PROGRAMID: 'LoTW' },
    records: [],
  });
});

test.each([
  ['bytes', 13],
  ['UTF-16 code units', 7],
  ['characters', 6],
])('reads a length counted in %s', (_unit, length) => {
  expect(parseText(`<NAME:${length}>Юрий 📻<MODE:2>CW<EOR>`).records).toEqual([
    { NAME: 'Юрий 📻', MODE: 'CW' },
  ]);
});

test.each([
  ['tags', '<NOTES:19>a <EOR> <CALL:1>b c', 'a <EOR> <CALL:1>b c'],
  ['nothing', '<NOTES:0>', ''],
  ['line breaks', '<NOTES:7>a\r\nb\r\nc', 'a\r\nb\r\nc'],
  ['line breaks changed to CRLF', '<NOTES:5>a\r\nb\r\nc', 'a\r\nb\r\nc'],
  ['line breaks changed to LF', '<NOTES:7>a\nb\nc', 'a\nb\nc'],
])('reads a value that contains %s', (_content, field, expected) => {
  expect(parseText(`${field}<EOR>`).records).toEqual([{ NOTES: expected }]);
});

test('reads a length counted in the bytes of a Japanese encoding', () => {
  expect(parseText('<NAME:10>山田太郎ﾀﾛ<MODE:2>CW<EOR>').records).toEqual([
    { NAME: '山田太郎ﾀﾛ', MODE: 'CW' },
  ]);
});

test('reads a value to the next tag if its length ends inside a word', () => {
  expect(parseText('<QTH:3>Boston MA <MODE:2>CW<EOR>').records).toEqual([
    { QTH: 'Boston MA', MODE: 'CW' },
  ]);
});

test('keeps the fields after a byte that is not UTF-8', () => {
  const bytes = Buffer.from('<NAME:6>Jürgen<CALL:5>DL1AB<EOR>', 'latin1');
  expect(parseAdif(bytes).records).toEqual([
    { NAME: 'J\ufffdrgen', CALL: 'DL1AB' },
  ]);
});

test('after a length that is far too large, each value ends at the next tag', () => {
  const text = '<NAME:90000>Al<EOR><NAME:17>Ed<EOR><NAME:2>Jo<EOR>';
  expect(parseText(text).records).toEqual([
    { NAME: 'Al' },
    { NAME: 'Ed' },
    { NAME: 'Jo' },
  ]);
});

test('counts a last record that is cut short', () => {
  expect(parseText('<CALL:5>K1ABC<EOR><CALL:5>G4A')).toMatchObject({
    records: [{ CALL: 'K1ABC' }],
    incompleteRecordCount: 1,
  });
});

test('does not merge two records whose <EOR> is missing', () => {
  expect(
    parseText('<CALL:5>K1ABC<NAME:3>Bob<CALL:5>G4ABC<EOR><CALL:4>W1AW<EOR>'),
  ).toMatchObject({ records: [{ CALL: 'W1AW' }], incompleteRecordCount: 2 });
});

test.each(['', 'call,date\nK1ABC,20270108', '<ADX><CALL>K1ABC</CALL></ADX>'])(
  'reports that "%s" is not ADIF',
  (text) => {
    expect(parseText(text)).toMatchObject({ isAdif: false, records: [] });
  },
);

describe('properties', () => {
  const text = createAdifText([
    { NAME: 'Jürgen', COMMENT: 'a <EOR>\n📻' },
    { CALL: 'G4ABC', NOTES: 'é'.repeat(200) },
    { CALL: 'W1AW' },
  ]);

  test('the records do not depend on the chunk size', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 300 }), (chunkLength) => {
        const reader = new AdifReader();
        const records = text
          .match(new RegExp(`[^]{1,${chunkLength}}`, 'g'))
          .flatMap((chunk) => reader.read(chunk, false))
          .concat(reader.read('', true));
        expect(records).toEqual(new AdifReader().read(text, true));
      }),
      { seed: 1 },
    );
  });

  test('damaged bytes never affect the records before them', () => {
    const bytes = Buffer.from(text);
    const damageStart = bytes.indexOf('G4ABC');
    const index = fc.integer({ min: damageStart, max: bytes.length - 1 });
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('<>:9')));
    fc.assert(
      fc.property(fc.array(fc.tuple(index, byte)), index, (changes, length) => {
        const damagedBytes = Buffer.from(bytes);
        changes.forEach(([offset, value]) => (damagedBytes[offset] = value));
        expect(parseAdif(damagedBytes.subarray(0, length)).records[0]).toEqual(
          parseAdif(bytes).records[0],
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
