import { DAH, DIT, WORD_GAP } from '@/core/autocorrect/keyStates';

import { readLattice } from './lattice';

const TOLERANCE_STEPS = 2;

/** Joins one-element readings, each `[pattern, endStep, probability]`. */
function createLattice(readings) {
  let lastArc = null;
  let total = 0;
  readings.forEach(([pattern, step, probability], index) => {
    const state = pattern === '.' ? DIT : DAH;
    const previous = {
      id: 2 * index,
      step: 1,
      state,
      pattern: '',
      share: 1,
      previous: null,
      alternative: null,
    };
    total += probability;
    const share = probability / total;
    lastArc = {
      id: 2 * index + 1,
      step,
      state: WORD_GAP,
      pattern,
      share,
      previous,
      alternative: lastArc,
    };
  });
  return lastArc;
}

test('the paths that agree on a symbol outweigh a single more probable path', () => {
  const lattice = createLattice([
    ['.', 3, 0.35],
    ['.', 4, 0.25],
    ['-', 5, 0.4],
  ]);

  expect(readLattice(lattice, TOLERANCE_STEPS)).toEqual([
    {
      pattern: '.',
      startStep: 1,
      endStep: 3,
      isWordEnd: true,
      probability: expect.closeTo(0.6),
    },
  ]);
});

test('the same pattern at another time is another symbol', () => {
  const lattice = createLattice([
    ['.', 3, 0.7],
    ['.', 9, 0.3],
  ]);

  expect(readLattice(lattice, TOLERANCE_STEPS)[0].probability).toBeCloseTo(0.7);
});
