import { createFields } from '@/test/logbookFixtures';

import { convertRecord } from './convertRecord';

function convertFields(overrides, origin = 'other') {
  const fields = createFields(overrides);
  return convertRecord(
    { fields, dataTypes: {}, isComplete: true, overlongFieldNames: [] },
    origin,
  );
}

test.each([
  ['a six-digit time', { TIME_ON: '235959' }, { timeOnUtc: '2359' }],
  ['lower case', { CALL: ' g4abc/p', MODE: 'cw ' }, { callsign: 'G4ABC/P' }],
  ['no reports', {}, { rstSent: '', rstRcvd: '' }],
  ['a cut report', { RST_SENT: '5NN' }, { rstSent: '599' }],
  ['a report with a suffix', { RST_RCVD: '579K' }, { rstRcvd: '579K' }],
  ['a band only', { BAND: '70CM' }, { band: '70cm', freqMHz: null }],
  ['a frequency only', { BAND: '', FREQ: '7.03' }, { band: '40m' }],
  ['a frequency in kHz', { FREQ: '14025' }, { freqMHz: 14.025 }],
  ['a decimal comma', { FREQ: '14,0255' }, { freqMHz: 14.0255 }],
  ['a zero frequency', { BAND: '', FREQ: '0.000' }, { freqMHz: null }],
  ['a frequency in no band', { BAND: '', FREQ: '9.5' }, { freqMHz: 9.5 }],
  [
    'a comment and notes',
    { COMMENT: 'a', NOTES: 'b\r\nc' },
    { notes: 'a\nb\nc' },
  ],
  ['an international name', { NAME: 'Jo', NAME_INTL: 'Jö' }, { name: 'Jö' }],
  ['a verified card', { QSL_RCVD: 'V' }, { confirmed: true }],
  ['a requested card', { QSL_RCVD: 'R' }, { confirmed: false }],
  ['a LoTW match', { QSL_RCVD: 'N', LOTW_QSL_RCVD: 'Y' }, { confirmed: true }],
  [
    'a microwave band',
    { BAND: '13CM', FREQ: '2320.2' },
    { band: '13cm', freqMHz: 2320.2 },
  ],
  ['a microwave frequency', { BAND: '', FREQ: '10368.1' }, { band: '3cm' }],
  ['kHz and no band', { BAND: '', FREQ: '10116' }, { band: '30m' }],
  ['a 630m frequency', { BAND: '', FREQ: '.475' }, { band: '630m' }],
  ['an unknown band', { BAND: '11m' }, { band: null }],
  [
    'only an end time',
    { TIME_ON: '', TIME_OFF: '0135' },
    { timeOnUtc: '0135' },
  ],
  ['only a submode', { MODE: '', SUBMODE: 'PCW' }, { mode: 'CW' }],
  ['an entity', { CALL: 'K1ABC', DXCC: '024' }, { countryName: 'Bouvet' }],
  [
    'a deleted entity',
    { CALL: 'OK1AB', DXCC: '218' },
    { countryName: 'Czechoslovakia (deleted)' },
  ],
  ['no entity', { DXCC: '0' }, { countryName: null }],
  ['an unknown entity', { DXCC: '999' }, { countryName: 'United States' }],
  ['an operator only', { OPERATOR: 'w9xyz' }, { ownCall: 'W9XYZ' }],
  ['a name as its operator', { OPERATOR: 'Bob' }, { ownCall: '' }],
  [
    'a park in SIG_INFO alone',
    { SIG_INFO: 'us-1234' },
    { references: ['US-1234'] },
  ],
  [
    'another programme',
    { SIG: 'WCA', SIG_INFO: 'ON-00558' },
    { references: [] },
  ],
  [
    'a list of parks',
    { POTA_REF: 'US-4556@US-VA,US-0064' },
    { references: ['US-4556', 'US-0064'] },
  ],
])('converts a record with %s', (_quirk, fields, expected) => {
  expect(convertFields(fields)).toMatchObject({
    contact: expected,
    warnings: [],
  });
});

test('reads a card in an eQSL inbox from the side of its sender', () => {
  expect(convertFields({ RST_SENT: '559' }, 'eqslInbox').contact).toMatchObject(
    { rstSent: '', rstRcvd: '559', confirmed: true },
  );
});

test('keeps the band and warns when the frequency contradicts it', () => {
  expect(convertFields({ BAND: '20m', FREQ: '7.03' })).toMatchObject({
    contact: { band: '20m', freqMHz: null },
    warnings: ['frequencyOutOfBand'],
  });
});

test('keeps an unusual call sign, with a warning', () => {
  expect(convertFields({ CALL: 'F-12345' })).toMatchObject({
    contact: { callsign: 'F-12345' },
    warnings: ['unusualCallsign'],
  });
});

test.each([
  [{ MODE: 'SSB' }, 'otherMode'],
  [{ MODE: undefined }, 'missingMode'],
  [{ CALL: undefined }, 'invalidCallsign'],
  [{ QSO_DATE: '20270230' }, 'invalidDate'],
  [{ TIME_ON: '2460' }, 'invalidTime'],
])('rejects a record with %o as %s', (fields, rejectionReason) => {
  expect(convertFields(fields)).toEqual({ rejectionReason });
});
