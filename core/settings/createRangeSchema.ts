import * as v from 'valibot';

import type { NumericRange } from '@/constants/limits';

export function createRangeSchema({ min, max }: NumericRange) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}
