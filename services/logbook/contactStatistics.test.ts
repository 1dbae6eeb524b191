import { listCountryProgress } from '@/core/logbook/countryProgress';
import { createLogbookHarness } from '@/test/logbookFixtures';

import {
  getCallsignStatistics,
  getLogbookStatistics,
  getWorkedStatus,
  listBandSlots,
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
    dxccCode: null,
    bands: ['160m', '10m'],
  });
});

test('summarises a call sign that was never worked', async () => {
  expect(await getCallsignStatistics(database, 'W1AW')).toEqual({
    contactCount: 0,
    confirmedCount: 0,
    firstDateUtc: null,
    lastDateUtc: null,
    dxccCode: null,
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

test.each([
  ['K1ABC', '10m', 'worked'],
  ['K1ABC', '40m', 'newBand'],
  ['W6XYZ', '10m', 'newCall'],
  ['W6XYZ', '40m', 'newBand'],
  ['JA1XYZ', '40m', 'newCountry'],
])('the status of %s on %s is %s', async (callsign, band, expected) => {
  expect(await getWorkedStatus(database, callsign, band)).toBe(expected);
});

test('lists the countries worked and confirmed by band', async () => {
  expect(
    listCountryProgress(await listBandSlots(database), null),
  ).toMatchObject([
    { countryName: 'England', isConfirmed: false, slots: [{ band: '20m' }] },
    {
      countryName: 'United States',
      isConfirmed: true,
      slots: [
        { band: '160m', isConfirmed: false },
        { band: '10m', isConfirmed: true },
      ],
    },
  ]);
});

test('a confirmation counts only on its own band', async () => {
  expect(
    listCountryProgress(await listBandSlots(database), '160m'),
  ).toMatchObject([{ countryName: 'United States', isConfirmed: false }]);
});
