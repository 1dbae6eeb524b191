import { formatSendDuration } from './formatSendDuration';

test.each([
  [60, '0.1 s'],
  [42_400, '42 s'],
  [59_600, '1 min 00 s'],
  [2_639_280, '43 min 59 s'],
])('%i ms is shown as %s', (durationMs, expectedText) => {
  expect(formatSendDuration(durationMs)).toBe(expectedText);
});
