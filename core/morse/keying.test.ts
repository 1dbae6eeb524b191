import { createKeying, getSentText } from './keying';

function getMarkTimes(text, options = { wpm: 20 }) {
  return createKeying(text, options)
    .marks.map((mark) => `${mark.startMs}-${mark.endMs}`)
    .join(' ');
}

test.each([
  ['a dit lasts 1200 / WPM ms', 'E', '0-60'],
  ['a dah lasts 3 dits', 'T', '0-180'],
  ['the gap inside a character is 1 dit', 'A', '0-60 120-300'],
  ['the gap between characters is 3 dits', 'EE', '0-60 240-300'],
  ['the gap between words is 7 dits', 'E E', '0-60 480-540'],
  ['extra spaces add no time', '  E   E ', '0-60 480-540'],
  [
    'a prosign has no gap between its letters',
    '<KN>',
    '0-180 240-300 360-540 600-780 840-900',
  ],
])('%s', (_, text, expectedTimes) => {
  expect(getMarkTimes(text)).toBe(expectedTimes);
});

test('a blank message has no duration', () => {
  expect(createKeying('  ', { wpm: 20 })).toEqual({
    marks: [],
    symbols: [],
    durationMs: 0,
  });
});

test.each([5, 7, 13, 37, 40])(
  'PARIS is sent %i times a minute at that WPM',
  (wpm) => {
    const { marks } = createKeying(`${'PARIS '.repeat(wpm)}E`, { wpm });
    expect(marks.at(-1).startMs).toBeCloseTo(60_000, 6);
  },
);

describe('Farnsworth spacing', () => {
  const options = { wpm: 20, farnsworthWpm: 8 };

  test('gives the overall speed', () => {
    const { marks } = createKeying(`${'PARIS '.repeat(8)}E`, options);
    expect(marks.at(-1).startMs).toBeCloseTo(60_000, 6);
  });

  test('keeps the speed of each character', () => {
    expect(getMarkTimes('Q', options)).toBe(getMarkTimes('Q'));
  });

  test('never shortens a gap', () => {
    expect(getMarkTimes('CQ DE', { wpm: 20, farnsworthWpm: 30 })).toBe(
      getMarkTimes('CQ DE'),
    );
  });
});

test('the lead-in is a short tone and a gap before the message', () => {
  expect(getMarkTimes('E', { wpm: 20, hasLeadIn: true })).toBe('0-50 450-510');
});

test.each([
  [59, ''],
  [60, 'E'],
  [419, 'E'],
  [420, 'ET'],
  [850, 'ET'],
  [1740, 'ET <KN>'],
])('after %i ms the sent text is "%s"', (playedMs, expectedText) => {
  expect(getSentText(createKeying('ET <KN>', { wpm: 20 }), playedMs)).toBe(
    expectedText,
  );
});
