import { expandCutNumbers } from '@/core/operating/cutNumbers';
import { normalizeTypedText } from '@/core/text/normalizeTypedText';

export const DEFAULT_RST = '599';

/** Readability 1-5, strength 1-9, tone 1-9. `ANN` is a name, not 199. */
const RST_PATTERN = /^([1-5][1-9AEN]{2}|E[1-9N][9N])$/;

/** Returns the three digits of a report such as `579` or `5NN`, or null. */
export function parseRst(text: string): string | null {
  const report = normalizeTypedText(text).replace(/[ -]/g, '');
  return RST_PATTERN.test(report) ? expandCutNumbers(report) : null;
}
