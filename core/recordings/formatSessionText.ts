import type { Alphabet } from '@/core/settings/settings';
import { formatOvers } from '@/core/transcript/formatOvers';
import { selectOvers } from '@/core/transcript/selectOvers';
import type { Transcript } from '@/core/transcript/types';

import type { SessionView } from './createSessionView';
import { formatStartDate, formatStartTime } from './formatSession';
import type { SessionSummary } from './Session';

/** Returns what `view` shows as plain text, one over a line. */
export function formatSessionText(
  { session, transcript }: { session: SessionSummary; transcript: Transcript },
  { stationId, correction }: SessionView,
  alphabet: Alphabet,
): string {
  const { name, importedFileName, startedAt } = session;
  const correctedText = formatOvers(
    correction?.transcript.overs ?? [],
    alphabet,
  );
  return [
    name ??
      importedFileName ??
      `CW session of ${formatStartDate(startedAt)}, ${formatStartTime(startedAt)}`,
    formatOvers(selectOvers(transcript, stationId), alphabet),
    correctedText && `After Autocorrect:\n${correctedText}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
