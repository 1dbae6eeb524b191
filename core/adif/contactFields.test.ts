import { createFields } from '@/test/logbookFixtures';

import { readDetails, writeDetails } from './contactFields';

test.each([
  [
    'the name',
    { NAME: 'Jo', NAME_INTL: 'Jö', RST_SENT: '5NN', BAND: '20M' },
    { name: 'Bob' },
    { NAME: 'Bob', RST_SENT: '5NN', BAND: '20M' },
  ],
  [
    'the time',
    { TIME_ON: '013045' },
    { timeOnUtc: '0131' },
    { TIME_ON: '0131' },
  ],
  [
    'the date',
    { TIME_ON: '013045' },
    { qsoDateUtc: '20270107' },
    { TIME_ON: '013045', QSO_DATE: '20270107' },
  ],
  [
    'a note, to two lines',
    {},
    { notes: 'QRP\n5 W' },
    { COMMENT: 'QRP 5 W', NOTES: 'QRP\r\n5 W' },
  ],
  ['a note, to nothing', { COMMENT: 'a', NOTES: 'b' }, { notes: '' }, {}],
  [
    'the band',
    { FREQ: '14.025' },
    { band: '40m', freqMHz: null },
    { BAND: '40m' },
  ],
  [
    'the country',
    { DXCC: '13', COUNTRY: 'ANTARCTICA' },
    { dxccCode: 24 },
    { DXCC: '24', COUNTRY: 'Bouvet' },
  ],
  [
    'a park',
    { SIG: 'POTA', SIG_INFO: 'US-0001', SOTA_REF: 'g/ld-001' },
    { references: ['US-0002', 'G/LD-001'] },
    {
      SIG: 'POTA',
      SIG_INFO: 'US-0002',
      POTA_REF: 'US-0002',
      SOTA_REF: 'g/ld-001',
    },
  ],
  [
    'a park, to nothing',
    { MY_SIG: 'POTA', MY_SIG_INFO: 'US-0001' },
    { ownReferences: [] },
    {},
  ],
  [
    'Confirmed, to on',
    { QSL_RCVD: 'R' },
    { confirmed: true },
    { QSL_RCVD: 'Y' },
  ],
  [
    'Confirmed, to off',
    { LOTW_QSL_RCVD: 'Y' },
    { confirmed: false },
    { LOTW_QSL_RCVD: 'Y', APP_ZEROBEAT_UNCONFIRMED: 'Y' },
  ],
  [
    'a report of a received card',
    { RST_SENT: '559', APP_ZEROBEAT_RECEIVED_CARD: 'Y' },
    { rstSent: '579' },
    { RST_SENT: '579', RST_RCVD: '559' },
  ],
])(
  'an edit of %s rewrites only its fields',
  (_edit, imported, changes, expected) => {
    const fields = createFields(imported);
    expect(
      writeDetails({ ...readDetails(fields), ...changes }, fields),
    ).toEqual(createFields({ QSL_RCVD: 'N', ...expected }));
  },
);
