import { createSquelchStage, SQUELCH_RADIUS_SYMBOLS } from './squelch';

function countPassedSymbols({ count, toneStepHz = 0, isConfirmed = false }) {
  const symbols = Array.from({ length: count }, (_, index) => ({
    endMs: 500 * index,
    toneHz: 600 + toneStepHz * index,
    isConfirmed,
  }));
  return [...symbols, ...new Array(SQUELCH_RADIUS_SYMBOLS).fill(null)]
    .map(createSquelchStage())
    .filter((gated) => gated?.isMorse).length;
}

test.each([
  [
    'a few symbols that the live decoder confirms pass',
    { count: 2, isConfirmed: true },
    2,
  ],
  ['a few unconfirmed symbols are dropped', { count: 5 }, 0],
  ['a long unconfirmed passage on one tone passes', { count: 12 }, 12],
  [
    'a long passage with a gliding pitch is dropped',
    { count: 12, toneStepHz: 10 },
    0,
  ],
])('%s', (_, options, expectedCount) => {
  expect(countPassedSymbols(options)).toBe(expectedCount);
});
