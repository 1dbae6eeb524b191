import { DoubleTapGuard } from './DoubleTapGuard';

const UNCHANGED = 0;
const CHANGED_BY_FIRST_TAP = 1;

const createTap = (timeMs, y = 0) => ({ timeMs, x: 0, y });

let guard;

beforeEach(() => {
  guard = new DoubleTapGuard();
  guard.acceptTap(createTap(0), UNCHANGED);
});

test('a control that the first tap changed ignores the second', () => {
  expect(guard.acceptTap(createTap(200), CHANGED_BY_FIRST_TAP)).toBe(false);
});

test('an unchanged control accepts quick taps', () => {
  expect(guard.acceptTap(createTap(100), UNCHANGED)).toBe(true);
});

test('a quick tap elsewhere on the screen counts', () => {
  expect(guard.acceptTap(createTap(200, 300), CHANGED_BY_FIRST_TAP)).toBe(true);
});

test('an ignored tap does not extend the interval', () => {
  guard.acceptTap(createTap(200), CHANGED_BY_FIRST_TAP);

  expect(guard.acceptTap(createTap(400), CHANGED_BY_FIRST_TAP)).toBe(true);
});
