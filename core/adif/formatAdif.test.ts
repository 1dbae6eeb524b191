import { createContact } from '@/core/logbook/createContact';
import { createDetails } from '@/test/logbookFixtures';

import { formatContact, formatHeader, formatRecord } from './formatAdif';

function formatDetails(overrides) {
  return formatContact(
    createContact(createDetails(overrides), { id: 'a', updatedAt: 'now' }),
  );
}

test('the header follows a line of text', () => {
  expect(formatHeader()).toBe('Zerobeat logbook\n<ADIF_VER:5>3.1.4 <EOH>\n');
});

test('writes a contact on one line', () => {
  expect(
    formatDetails({
      name: 'Bob',
      notes: 'QRP',
      confirmed: true,
      ownCall: 'W9XYZ',
    }),
  ).toBe(
    '<CALL:5>K1ABC <QSO_DATE:8>20270108 <TIME_ON:4>0130 <BAND:3>20m <FREQ:6>14.025 <MODE:2>CW <RST_SENT:3>599 <RST_RCVD:3>579 <NAME:3>Bob <COMMENT:3>QRP <QSL_RCVD:1>Y <STATION_CALLSIGN:5>W9XYZ <APP_ZEROBEAT_ID:1>a <APP_ZEROBEAT_UPDATED_AT:3>now <EOR>\n',
  );
});

test('leaves out empty fields', () => {
  expect(formatDetails({ freqMHz: null, rstSent: '', rstRcvd: '' })).toContain(
    '<TIME_ON:4>0130 <BAND:3>20m <MODE:2>CW <QSL_RCVD:1>N <APP',
  );
});

test('counts lengths in UTF-8 bytes', () => {
  expect(formatRecord({ NAME: 'Jürgen', COMMENT: '📻<EOR>' })).toBe(
    '<NAME:7>Jürgen <COMMENT:9>📻<EOR> <EOR>\n',
  );
});

test('writes type indicators', () => {
  expect(formatRecord({ APP_X_YAGI: 'Y' }, { APP_X_YAGI: 'B' })).toBe(
    '<APP_X_YAGI:1:B>Y <EOR>\n',
  );
});
