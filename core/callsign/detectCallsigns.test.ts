import fc from 'fast-check';

import { detectCallsigns } from './detectCallsigns';
import { parseCallsign } from './parseCallsign';

const OWN_CALL = 'W9XYZ';

test('returns each call once, in order of appearance', () => {
  expect(detectCallsigns('G4ABC G4ABC DE 2E0XYZ 2E0XYZ K', OWN_CALL)).toEqual([
    'G4ABC',
    '2E0XYZ',
  ]);
});

test.each([
  'K1ABC?',
  'K1ABC,',
  'K1ABC=',
  'K1ABC/',
  'K1ABC<KN>',
  '=K1ABC+K',
  'QRZ?K1ABC',
  'k1abc',
])('strips the punctuation of %s', (text) => {
  expect(detectCallsigns(text, OWN_CALL)).toEqual(['K1ABC']);
});

test.each([
  'DEK1ABC',
  'CQCQDEK1ABC',
  'K1ABCK1ABC',
  'DEK1ABCK1ABCK1ABCK',
  'W9XYZDEK1ABC',
  'K1ABC5NN14',
  'K1ABCKN',
  'K1ABCK',
])('separates the words joined in %s', (text) => {
  expect(detectCallsigns(text, OWN_CALL)).toEqual(['K1ABC']);
});

test.each([
  'EA8/G4ABC/P',
  'K1ABC/QRP',
  'K1ABC/7',
  'K1ABC/MM',
  'W/G4ABC',
  'DE1ABC',
  'CQ3A',
  'CQ3/G4ABC',
  'W1ADE/QRP',
  'TU2XY',
  'K1A',
  '9A1A',
  'S50A',
  '3DA0XY',
  'K5NN',
  'FT4XY',
])('keeps the whole of %s', (callsign) => {
  expect(detectCallsigns(`TNX ${callsign} 73`, OWN_CALL)).toEqual([callsign]);
});

test.each([
  'CQ DE DL2025WWA DL2025WWA',
  'DE DL2025WWA',
  'CQ DX DL2025WWA',
  'TU DL2025WWA UP 5NN TU DL2025WWA UP',
  'DL2025WWA DE W9XYZ',
])('accepts the special call in "%s"', (text) => {
  expect(detectCallsigns(text, OWN_CALL)).toEqual(['DL2025WWA']);
});

test.each([
  ['a report', 'UR5NN'],
  ['a report', 'TU5NN'],
  ['a report', '5NN 5NN5NN RST5NN 599TU UR57N'],
  ['an S-meter reading', 'S9PLUS S7QRN'],
  ['a rig', 'RIG FT991A'],
  ['a rig', 'USING TS590SG TS590SG ES FT-817ND ES FTDX101D'],
  ['a rig', 'RIG HR IS DRAKE R4C R4C'],
  ['an antenna', 'INTO G5RV UP10M'],
  ['a grid square', 'GRID FN31PR'],
  ['a grid square', 'QTH JO62QM JO62QM'],
  ['a quantity', 'PWR 100W PWR5W HR100W'],
  ['a quantity', 'ANT 40M ANT3EL 14.025MHZ'],
  ['a quantity', 'DOUBLET 3X10M'],
  ['a summit', 'SOTA W7A/MN-001 W4C/CM001'],
  ['an activator’s term', 'P2P P2P S2S'],
  ['a cut serial number', '5NN T2N T2N 599 A2N'],
  ['a farewell', 'TNX4QSO TU73EE ES73CUL'],
  ['a digital mode', 'QRV JS8CALL ES JT65A'],
  ['an unknown prefix', 'DE Q1ABC'],
  ['a long token heard once', 'TU DL2025WWA UP'],
  ['a call with a missed character', 'K1A?C ?K1XYZ'],
])('ignores %s: %s', (_kind, text) => {
  expect(detectCallsigns(text, OWN_CALL)).toEqual([]);
});

test.each(['CQ DE UR5NN UR5NN K', 'CQ TEST UR5NN', 'UR5NN UR5NN DE W9XYZ'])(
  'accepts a call that looks like a report in "%s"',
  (text) => {
    expect(detectCallsigns(text, OWN_CALL)).toEqual(['UR5NN']);
  },
);

test.each(['N2NT', '9A1A', 'EA3NT', 'ON4AO'])(
  'does not take %s after a report for a serial number',
  (callsign) => {
    expect(detectCallsigns(`5NN ${callsign}`, OWN_CALL)).toEqual([callsign]);
  },
);

test('omits a call that the error sign retracts', () => {
  expect(detectCallsigns('DE K1ABD <HH> K1ABC', OWN_CALL)).toEqual(['K1ABC']);
});

test('keeps a call when the next over starts with the error sign', () => {
  expect(detectCallsigns('DE K1ABC\n<HH> R', OWN_CALL)).toEqual(['K1ABC']);
});

test('does not take a repeat joined to K for another call', () => {
  expect(detectCallsigns('DE G4AB G4ABK', OWN_CALL)).toEqual(['G4AB']);
});

test('ignores a report that ends an over before DE', () => {
  expect(detectCallsigns('GM UR5NN DE K1ABC', OWN_CALL)).toEqual(['K1ABC']);
});

test.each([
  ['W9XYZ', OWN_CALL],
  ['W9XYZ/P', OWN_CALL],
  ['DEVE3/W9XYZ', OWN_CALL],
  ['W9XYZ', 'w9xyz/qrp'],
])('excludes %s when the own call is %s', (text, ownCall) => {
  expect(detectCallsigns(text, ownCall)).toEqual([]);
});

test('finds only valid calls that occur in garbled text', () => {
  const fragment = fc.oneof(
    fc.constantFrom('K1ABC', 'EA8', 'DE', 'CQ', '5NN', '<KN>', ...'/?= 7P'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment }), (text) => {
      const invalidCalls = detectCallsigns(text, OWN_CALL).filter(
        (call) =>
          parseCallsign(call) !== call || !text.toUpperCase().includes(call),
      );
      expect(invalidCalls).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
