import { CHANNEL_STATES } from './channelStates';
import { selectStates, StateSelector } from './StateSelector';

function isSteadyAfter(getPeakPower) {
  const selector = new StateSelector();
  return Array.from({ length: 20 }, (_, block) => getPeakPower(block))
    .map((peakPower) =>
      selector.updateSteadiness(
        {
          peakPower,
          localPeakPower: peakPower,
          noisePower: 1,
        },
        createCertainty(0),
      ),
    )
    .at(-1);
}

test.each([
  ['a constant strong', () => 100, true],
  ['a fading', (block) => 500 * 0.88 ** block, false],
  ['a weak', () => 9, false],
])('tells whether %s signal is steady', (_, getPeakPower, expected) => {
  expect(isSteadyAfter(getPeakPower)).toBe(expected);
});

const createCertainty = (state) =>
  CHANNEL_STATES.map((_, index) => Number(index === state));

test('selects a probable state with the levels beside it', () => {
  expect(selectStates(createCertainty(3))).toEqual([2, 3, 4]);
});

test('with a peak power, also selects every mode', () => {
  const countModes = (states) => new Set(states.map(({ mode }) => mode)).size;

  const states = selectStates(createCertainty(3), 100).map(
    (index) => CHANNEL_STATES[index],
  );

  expect(countModes(states)).toBe(countModes(CHANNEL_STATES));
});
