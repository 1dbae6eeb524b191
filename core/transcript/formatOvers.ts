import { getShownText } from '@/core/plainWords/presentWord';
import type { Alphabet } from '@/core/settings/settings';

import type { Over } from './types';

/** Returns the text to copy or share, one over a line. */
export function formatOvers(
  overs: readonly Over[],
  alphabet: Alphabet,
): string {
  return overs
    .map(
      ({ direction, words }) =>
        (direction === 'tx' ? 'Sent: ' : '') + getShownText(words, alphabet),
    )
    .join('\n');
}
