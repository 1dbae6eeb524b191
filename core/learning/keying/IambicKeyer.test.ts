import { IambicKeyer } from './IambicKeyer';

/** At 12 WPM a dit is 100 ms. Each event is a time and the pressed paddles. */
function keyMarks(mode, events) {
  const keyer = new IambicKeyer(12, mode);
  const marks = Object.entries(events).flatMap(([timeMs, paddles]) =>
    keyer.setContacts(
      { dit: paddles.includes('.'), dah: paddles.includes('-') },
      Number(timeMs),
    ),
  );
  return [...marks, ...keyer.advanceTo(10_000)];
}

function keyPattern(mode, events) {
  return keyMarks(mode, events)
    .map(({ startMs, endMs }) => (endMs - startMs === 300 ? '-' : '.'))
    .join('');
}

test.each([
  ['a held dit repeats', { 0: '.', 450: '' }, '...', '...'],
  ['a short tap gives a whole dah', { 0: '-', 20: '' }, '-', '-'],
  ['a squeeze from rest starts with a dit', { 0: '.-', 250: '' }, '.-', '.-.'],
  ['a squeeze alternates', { 0: '-', 50: '.-', 700: '' }, '-.-', '-.-.'],
  [
    'a tap during a dah is remembered',
    { 0: '-', 50: '', 100: '.', 130: '' },
    '-.',
    '-.',
  ],
  [
    'a tap during a dit is remembered',
    { 0: '.', 30: '', 50: '-', 80: '' },
    '.-',
    '.-',
  ],
  [
    'a second tap in the gap is remembered',
    { 0: '.', 40: '', 120: '.', 160: '' },
    '..',
    '..',
  ],
  [
    'a tap inserts a dit among dahs',
    { 0: '-', 500: '.-', 550: '-', 1100: '' },
    '--.-',
    '--.-',
  ],
])('%s', (_, events, expectedInModeA, expectedInModeB) => {
  expect(keyPattern('A', events)).toBe(expectedInModeA);
  expect(keyPattern('B', events)).toBe(expectedInModeB);
});

test('an element starts at its touch, or one dit after the last element', () => {
  const events = { 7: '.', 30: '-', 60: '', 933: '.', 950: '' };

  expect(keyMarks('A', events).map(({ startMs }) => startMs)).toEqual([
    7, 207, 933,
  ]);
});
