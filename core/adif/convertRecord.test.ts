import { createFields } from '@/test/logbookFixtures';

import { convertRecord } from './convertRecord';

function convertFields(overrides, header = {}) {
  const fields = createFields(overrides);
  return convertRecord(
    { fields, isComplete: true, truncatedFieldNames: [] },
    header,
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
])('converts a record with %s', (_quirk, fields, expected) => {
  expect(convertFields(fields)).toMatchObject({
    details: expected,
    warnings: [],
  });
});

test('reads a card in an eQSL inbox from the side of its sender', () => {
  expect(
    convertFields({ RST_SENT: '559' }, { PROGRAMID: 'eQSL.cc DownloadInBox' })
      .details,
  ).toMatchObject({ rstSent: '', rstRcvd: '559', confirmed: true });
});

test('keeps the band and warns when the frequency contradicts it', () => {
  expect(convertFields({ BAND: '20m', FREQ: '7.03' })).toMatchObject({
    details: { band: '20m', freqMHz: null },
    warnings: ['frequencyDropped'],
  });
});

test('warns of text that was not UTF-8', () => {
  expect(convertFields({ NAME: 'J\ufffdrgen' }).warnings).toEqual([
    'unreadableText',
  ]);
});

test.each([
  [{ MODE: 'SSB' }, 'otherMode'],
  [{ MODE: undefined }, 'missingMode'],
  [{ CALL: undefined }, 'invalidCallsign'],
  [{ QSO_DATE: '20270230' }, 'invalidDate'],
  [{ TIME_ON: '2460' }, 'invalidTime'],
  [{ BAND: '13cm', FREQ: '2320.2' }, 'unsupportedBand'],
  [{ BAND: undefined, FREQ: '10368.1' }, 'unsupportedBand'],
  [{ BAND: undefined, FREQ: '0.475' }, 'unsupportedBand'],
])('rejects a record with %o as %s', (fields, rejectionReason) => {
  expect(convertFields(fields)).toEqual({ rejectionReason });
});
