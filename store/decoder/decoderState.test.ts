import { parseTranscript } from '@/core/transcript/text';

import {
  EMPTY_TRANSCRIPT,
  extendTranscript,
  MAX_LINE_COUNT,
} from './decoderState';

function getChips(callsigns) {
  const calls = callsigns.map((callsign) => ({ callsign, atMs: 0 }));
  return extendTranscript(EMPTY_TRANSCRIPT, [], calls).callsigns;
}

test('the screen keeps only the latest lines', () => {
  const words = parseTranscript('TU\n'.repeat(MAX_LINE_COUNT + 5));
  const { lines } = extendTranscript(EMPTY_TRANSCRIPT, words);
  expect(lines).toHaveLength(MAX_LINE_COUNT);
  expect(lines[0].id).toBe(5);
});

test('the two calls of a contact do not swap their chips', () => {
  expect(getChips(['K1ABC', 'G4XYZ', 'K1ABC'])).toEqual(['G4XYZ', 'K1ABC']);
});

test('an earlier call that is heard again moves to the front', () => {
  expect(getChips(['K1ABC', 'G4XYZ', 'DL1AA', 'K1ABC'])).toEqual([
    'K1ABC',
    'DL1AA',
    'G4XYZ',
  ]);
});
