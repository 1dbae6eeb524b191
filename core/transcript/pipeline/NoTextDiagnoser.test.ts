import { NoTextDiagnoser } from './NoTextDiagnoser';

const NOISE = {
  isSilent: false,
  isClipping: false,
  steadyToneHz: null,
  nonMorseToneHz: null,
  outOfRangeToneHz: null,
};

const repeatStatus = (facts, count) =>
  Array(count).fill({ ...NOISE, ...facts });

function diagnose(statuses, diagnoser = new NoTextDiagnoser()) {
  return statuses
    .map((status) => diagnoser.addStatus(status))
    .findLast(Boolean);
}

test.each([
  [{ isSilent: true }, 'silence'],
  [{ isClipping: true, steadyToneHz: 700 }, 'clipping'],
  [{ steadyToneHz: 700 }, 'steadyTone'],
  [{ outOfRangeToneHz: 3800 }, 'toneOutOfRange'],
  [{ nonMorseToneHz: 700 }, 'notMorse'],
  [{}, 'noise'],
])('%j is explained as %s', (facts, expectedReason) => {
  expect(diagnose(repeatStatus(facts, 20)).currentReason).toBe(expectedReason);
});

test('the changing pitch of a voice is not a tone out of range', () => {
  const statuses = [101, 101, 101, 105, 125, 125, 98].map(
    (outOfRangeToneHz) => ({ ...NOISE, outOfRangeToneHz, nonMorseToneHz: 500 }),
  );
  expect(diagnose(statuses).overallReason).toBe('notMorse');
});

test('a fact of two seconds is not shown', () => {
  expect(
    diagnose(repeatStatus({ isClipping: true }, 2)).currentReason,
  ).toBeNull();
});

test('a short tone within silence explains the whole file', () => {
  const statuses = [
    ...repeatStatus({ steadyToneHz: 700 }, 3),
    ...repeatStatus({ isSilent: true }, 10),
  ];
  expect(diagnose(statuses).overallReason).toBe('steadyTone');
});

test('text withdraws both reasons', () => {
  const diagnoser = new NoTextDiagnoser();
  diagnose(repeatStatus({}, 20), diagnoser);
  diagnoser.reportText();
  expect(diagnoser.addStatus(NOISE)).toEqual({
    currentReason: null,
    overallReason: null,
  });
});
