import { lookupCountry } from './lookupCountry';

const getCountryName = (callsign) =>
  lookupCountry(callsign)?.countryName ?? null;

test('describes the entity with the zone of the call area', () => {
  expect(lookupCountry('W6XYZ')).toEqual({
    countryName: 'United States',
    dxccPrefix: 'K',
    dxccCode: 291,
    continent: 'NA',
    cqZone: 3,
  });
});

test.each([
  ['EA4XYZ', 'Spain'],
  ['EA8XYZ', 'Canary Islands'],
  ['KH6XYZ', 'Hawaii'],
  ['VP2EXX', 'Anguilla'],
  ['3DA0XX', 'Kingdom of Eswatini'],
])('uses the longest prefix of %s', (callsign, expected) => {
  expect(getCountryName(callsign)).toBe(expected);
});

test.each([
  ['4U1ITU', 'ITU HQ'],
  ['4U1UN/P', 'United Nations HQ'],
  ['N2NL/MM', 'United States'],
])('prefers the exact entry of %s', (callsign, expected) => {
  expect(getCountryName(callsign)).toBe(expected);
});

test.each([
  ['IT9XYZ', 'Italy'],
  ['4U1VIC', 'Austria'],
  ['TA1XYZ', 'Turkey'],
  ['TA2XYZ', 'Turkey'],
])('names the whole DXCC entity of %s', (callsign, expected) => {
  expect(getCountryName(callsign)).toBe(expected);
});

test.each([
  ['KG4XY', 'Guantanamo Bay'],
  ['KG4/K1ABC', 'Guantanamo Bay'],
  ['KG4X', 'United States'],
  ['KG4XYZ', 'United States'],
])('tells Guantanamo Bay from the mainland in %s', (callsign, expected) => {
  expect(getCountryName(callsign)).toBe(expected);
});

test.each([
  ['EA8/G4ABC/P', 'Canary Islands'],
  ['G4ABC/VP9', 'Bermuda'],
  ['G4ABC/F', 'France'],
  ['G4ABC/UA', 'European Russia'],
  ['K1AB/C6A', 'Bahamas'],
  ['VP2E/K1A', 'Anguilla'],
  ['K1AB/VP2V', 'British Virgin Islands'],
  ['MM/DL1ABC', 'Scotland'],
  ['AM/DL1ABC', 'Spain'],
])('follows the location in %s', (callsign, expected) => {
  expect(getCountryName(callsign)).toBe(expected);
});

test.each(['P', 'M', 'R', 'B', 'LH', 'YL', 'QRP', 'JOTA', 'ND', '75', '2K'])(
  'ignores the suffix /%s',
  (suffix) => {
    expect(getCountryName(`OK1XYZ/${suffix}`)).toBe('Czech Republic');
  },
);

test('reads a letter after an Argentine call as a province', () => {
  expect(getCountryName('LU1XYZ/F')).toBe('Argentina');
});

test.each([
  ['UA3FXY/9', 'Asiatic Russia'],
  ['EA4XYZ/8', 'Canary Islands'],
  ['KH6XYZ/4', 'United States'],
  ['A41XY/0', 'Oman'],
  ['C6AXY/5', 'Bahamas'],
])('applies the call area of %s', (callsign, expected) => {
  expect(getCountryName(callsign)).toBe(expected);
});

test.each(['G4ABC/MM', 'F/G4ABC/AM', 'Q1ABC', 'VERSION', '/', ''])(
  'finds no entity for "%s"',
  (callsign) => {
    expect(lookupCountry(callsign)).toBeNull();
  },
);

test('accepts a call sign as it was typed', () => {
  expect(getCountryName(' ohØxy ')).toBe('Aland Islands');
});
