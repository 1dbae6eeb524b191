import { DoubleTapGuard } from './DoubleTapGuard';

/** Returns a guard that accepted one press at 0 ms. */
function createPressedGuard() {
  const guard = new DoubleTapGuard();
  guard.acceptPress(0, 0);
  return guard;
}

test('a control that the first tap changed ignores the second', () => {
  expect(createPressedGuard().acceptPress(200, 1)).toBe(false);
});

test('an unchanged control accepts quick taps', () => {
  expect(createPressedGuard().acceptPress(100, 0)).toBe(true);
});

test('an ignored tap does not extend the interval', () => {
  const guard = createPressedGuard();
  guard.acceptPress(200, 1);

  expect(guard.acceptPress(400, 1)).toBe(true);
});
