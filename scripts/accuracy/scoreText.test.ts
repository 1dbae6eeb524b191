import { countErrors, scoreText } from './scoreText';

test.each([
  ['cq  de\nk1abc ', 'CQ DE K1ABC', 0],
  ['TU <BT> 73 <AR> <SK>', 'TU = 73 + SK', 0],
  ['CQ DE', 'CQDE', 1],
  ['KITTEN', 'SITTING', 3],
  ['', 'E E', 3],
])('%j against %j has %i errors', (reference, decoded, expected) => {
  expect(countErrors(reference, decoded)).toBe(expected);
});

test('scoreText marks substituted and inserted characters as wrong', () => {
  expect(scoreText('K1ABC', 'EK1AXC').isCorrect).toEqual([
    false,
    true,
    true,
    true,
    false,
    true,
  ]);
});
