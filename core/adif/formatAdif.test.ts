import { AdifParser } from 'adif-parser-ts';

import { createDetails } from '@/test/logbookFixtures';

import { formatAdif } from './formatAdif';

test('writes a line of text, the header and one line per contact', () => {
  const contact = createDetails({ name: 'Bob', notes: 'QRP', confirmed: true });
  expect(formatAdif([contact], 'W9XYZ').split('\n')).toEqual([
    'Zerobeat logbook',
    '<ADIF_VER:5>3.1.4 <EOH>',
    '<CALL:5>K1ABC <QSO_DATE:8>20270108 <TIME_ON:4>0130 <BAND:3>20m <FREQ:6>14.025 <MODE:2>CW <RST_SENT:3>599 <RST_RCVD:3>579 <NAME:3>Bob <COMMENT:3>QRP <QSL_RCVD:1>Y <STATION_CALLSIGN:5>W9XYZ <EOR>',
    '',
  ]);
});

test('leaves out empty fields', () => {
  const contact = createDetails({ freqMHz: null, rstSent: '', rstRcvd: '' });
  expect(formatAdif([contact], '')).toContain(
    '<TIME_ON:4>0130 <BAND:3>20m <MODE:2>CW <QSL_RCVD:1>N <EOR>',
  );
});

test('counts lengths in UTF-8 bytes', () => {
  const contact = createDetails({ name: 'Jürgen', notes: '📻\n<EOR>' });
  expect(formatAdif([contact], '')).toContain(
    '<NAME:7>Jürgen <COMMENT:10>📻\n<EOR> ',
  );
});

test('is read by an independent parser', () => {
  // adif-parser-ts counts characters, so it gets one character per byte.
  const toByteString = (text) => Buffer.from(text).toString('latin1');
  const notes = 'First line\n<EOR> 📻';
  const contacts = [
    createDetails({ name: 'Jürgen', notes }),
    createDetails({ callsign: 'G4ABC/P', confirmed: true }),
  ];
  expect(
    AdifParser.parseAdi(toByteString(formatAdif(contacts, 'W9XYZ'))),
  ).toMatchObject({
    header: { adif_ver: '3.1.4' },
    records: [
      {
        call: 'K1ABC',
        name: toByteString('Jürgen'),
        comment: toByteString(notes),
        qsl_rcvd: 'N',
      },
      { call: 'G4ABC/P', qso_date: '20270108', freq: '14.025', qsl_rcvd: 'Y' },
    ],
  });
});
