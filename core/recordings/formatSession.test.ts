import { parseTranscript } from '@/core/transcript/text';

import {
  formatElapsedTime,
  formatSessionText,
  formatStorageSize,
} from './formatSession';

test.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [245_000, '4:05'],
  [3_845_000, '1:04:05'],
])('formatElapsedTime(%i) is %s', (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});

test.each([
  [0, '0 MB'],
  [8058, '0.1 MB'],
  [28_800_000, '28 MB'],
  [2_340_000_000, '2.3 GB'],
])('formatStorageSize(%i) is %s', (sizeBytes, expected) => {
  expect(formatStorageSize(sizeBytes)).toBe(expected);
});

test('the shared text marks sent overs and ends with the correction', () => {
  const session = {
    startedAt: '2027-01-08T01:30:00.000Z',
    correctedTranscript: 'CQ DE K1ABC',
  };
  const words = [
    ...parseTranscript('CQ DE K1ABD'),
    ...parseTranscript('DE W9XYZ', 'tx'),
  ];
  expect(formatSessionText(session, words)).toBe(
    'CW session of 8 Jan 2027, 01:30 UTC\n\nCQ DE K1ABD\nSent: DE W9XYZ\n\nAfter Autocorrect:\nCQ DE K1ABC',
  );
});
