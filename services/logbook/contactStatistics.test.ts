import { createLogbookHarness } from '@/test/logbookFixtures';

import {
  getCallsignStatistics,
  getLogbookStatistics,
  getWorkedStatus,
} from './contactStatistics';

let database;

beforeAll(async () => {
  const app = await createLogbookHarness();
  await app.saveContacts(
    { qsoDateUtc: '20250301', band: '10m', confirmed: true },
    { qsoDateUtc: '20270108', band: '160m' },
    { qsoDateUtc: '20260615', band: null },
    { callsign: 'G4ABC' },
    { callsign: 'Q1ABC' },
  );
  database = app.database;
});

test('summarises the logbook', async () => {
  expect(await getLogbookStatistics(database)).toEqual({
    contactCount: 5,
    confirmedCount: 1,
    countryCount: 2,
    unexportedCount: 5,
  });
});

test('summarises one call sign', async () => {
  expect(await getCallsignStatistics(database, 'K1ABC')).toEqual({
    contactCount: 3,
    confirmedCount: 1,
    firstDateUtc: '20250301',
    lastDateUtc: '20270108',
    bands: ['160m', '10m'],
  });
});

test('summarises a call sign that was never worked', async () => {
  expect(await getCallsignStatistics(database, 'W1AW')).toEqual({
    contactCount: 0,
    confirmedCount: 0,
    firstDateUtc: null,
    lastDateUtc: null,
    bands: [],
  });
});

test.each([
  ['K1ABC', 'worked'],
  ['W6XYZ', 'newCall'],
  ['JA1XYZ', 'newCountry'],
  ['EA8/G4ABC', 'newCountry'],
  ['JA1XYZ/MM', 'newCall'],
])('the status of %s is %s', async (callsign, expected) => {
  expect(await getWorkedStatus(database, callsign)).toBe(expected);
});
