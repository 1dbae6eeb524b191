import { setImmediate } from 'node:timers/promises';

/** Resolves after every pending promise callback has run. */
export function flushPromises() {
  return setImmediate();
}
