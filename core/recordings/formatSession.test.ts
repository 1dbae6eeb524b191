import {
  formatAudioFileName,
  formatElapsedTime,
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

test.each([
  [{}, 'cw_20270108_0130.wav'],
  [{ importedFileName: 'net.2.mp4' }, 'net.2.wav'],
  [{ name: 'EA8/W9XYZ: 100%?' }, 'EA8-W9XYZ- 100--.wav'],
  [{ name: '../../Jürgen' }, '..-..-Jürgen.wav'],
])('formatAudioFileName(%j) is %s', (names, expected) => {
  expect(
    formatAudioFileName({ startedAt: '2027-01-08T01:30:00.000Z', ...names }),
  ).toBe(expected);
});
