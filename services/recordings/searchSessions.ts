import { convertToStoredText } from '@/core/recordings/convertToStoredText';
import { formatStartDate } from '@/core/recordings/formatSession';
import type { SessionSummary } from '@/core/recordings/Session';
import { normalizeTypedText } from '@/core/text/normalizeTypedText';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import { findExcerpts, listSessions } from './sessionRepository';

/** Each term is a pass over all text, so a pasted paragraph is cut short. */
const MAX_TERM_COUNT = 8;

/**
 * Returns the sessions that have every word of `searchText` in their name, date
 * or text, newest first. The preview then shows the text that was found.
 */
export async function searchSessions(
  executor: SqlExecutor,
  searchText: string,
): Promise<SessionSummary[]> {
  const terms = normalizeTypedText(searchText).match(/\S+/g) ?? [];
  let sessions = await listSessions(executor);
  // The longest term is the most telling, so its excerpt is applied last.
  for (const term of terms.slice(0, MAX_TERM_COUNT).sort(compareLengths)) {
    const excerpts = await findExcerpts(executor, convertToStoredText(term));
    sessions = sessions
      .filter((session) => excerpts.has(session.id) || hasLabel(session, term))
      .map((session) => ({
        ...session,
        preview: excerpts.get(session.id) ?? session.preview,
      }));
  }
  return sessions;
}

function compareLengths(first: string, second: string): number {
  return first.length - second.length;
}

function hasLabel(session: SessionSummary, term: string): boolean {
  const { name, importedFileName, startedAt } = session;
  const label = [name, importedFileName, formatStartDate(startedAt)].join(' ');
  return normalizeTypedText(label).includes(term);
}
