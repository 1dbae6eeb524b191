import { CallsignDetector } from './CallsignDetector';

/** A lower-case letter or a comma stands for a character below 0.4. */
function addWords(text) {
  const detector = new CallsignDetector();
  return text.split(' ').map((word) => {
    const characters = [...word].map((symbol) => ({
      symbol: symbol.toUpperCase(),
      confidence: /[a-z,]/.test(symbol) ? 0.39 : 0.9,
    }));
    return detector
      .addWord({ characters, isOverStart: false })
      .mentions.map(({ callsign, isSender }) => ({ callsign, isSender }));
  });
}

test('withholds a call until every character is copied clearly', () => {
  expect(addWords('K1AbC K1ABC')).toEqual([
    [],
    [{ callsign: 'K1ABC', isSender: false }],
  ]);
});

test('does not end a call at uncertain punctuation', () => {
  expect(addWords('K1AB,')).toEqual([[]]);
});

test('marks the station after DE, and its repeat, as the sender', () => {
  expect(addWords('G4ABC DE K1ABC K1ABC').flat()).toEqual([
    { callsign: 'G4ABC', isSender: false },
    { callsign: 'G4ABC', isSender: false },
    { callsign: 'K1ABC', isSender: true },
    { callsign: 'K1ABC', isSender: true },
  ]);
});

test('forgets an unconfirmed special call', () => {
  const text = `DL2025WWA ${'TU '.repeat(100)}DL2025WWA`;
  expect(addWords(text).flat()).toEqual([]);
});
