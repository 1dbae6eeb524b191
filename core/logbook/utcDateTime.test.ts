import { Settings } from 'luxon';

import {
  formatDateWithWeekday,
  getUtcDateTime,
  parseDate,
  parseTime,
} from './utcDateTime';

const CALIFORNIA_EVENING_MS = Date.parse('2027-01-07T17:30:00-08:00');

afterEach(() => {
  Settings.defaultLocale = null;
  Settings.defaultZone = 'system';
});

test.each([
  'en-US',
  'th-TH-u-ca-buddhist-nu-thai',
  'ar-SA-u-ca-islamic-nu-arab',
])('logs in UTC and Gregorian ASCII digits on a phone set to %s', (locale) => {
  Settings.defaultLocale = locale;
  Settings.defaultZone = 'America/Los_Angeles';
  expect(getUtcDateTime(CALIFORNIA_EVENING_MS)).toEqual({
    qsoDateUtc: '20270108',
    timeOnUtc: '0130',
  });
});

test('shows the UTC date on a phone in another zone and calendar', () => {
  Settings.defaultLocale = 'th-TH-u-ca-buddhist';
  Settings.defaultZone = 'America/Los_Angeles';
  expect(formatDateWithWeekday('20270108')).toBe('Fri 8 Jan 2027');
});

test.each(['2027-01-08', '20270108', '2027/1/8', '2027-0108', '٢٠٢٧٠١٠٨'])(
  'reads the date "%s"',
  (text) => {
    expect(parseDate(text)).toBe('20270108');
  },
);

test.each(['', '01/02/2027', '2027-02-29', '2027111', '1899-12-30'])(
  'rejects the date "%s"',
  (text) => {
    expect(parseDate(text)).toBeNull();
  },
);

test.each(['01:30', '1:30', '130', '0130z', '013059', '01.30 UTC'])(
  'reads the time "%s"',
  (text) => {
    expect(parseTime(text)).toBe('0130');
  },
);

test.each(['', '1', '24:00', '01:60', '1:30 PM'])(
  'rejects the time "%s"',
  (text) => {
    expect(parseTime(text)).toBeNull();
  },
);
