import {
  formatSessionTitle,
  formatStartDate,
  formatStartTime,
  formatStorageSize,
} from '@/core/recordings/formatSession';
import type { SessionSource, SessionSummary } from '@/core/recordings/Session';
import { formatCount } from '@/core/text/formatCount';
import { NO_TEXT_EXPLANATIONS } from '@/core/transcript/noTextReason';
import type { StorageUsage } from '@/services/recordings/measureStorageUsage';

const SOURCE_LABELS: Record<SessionSource, string> = {
  mic: 'Microphone',
  adapter: 'Adapter',
  import: 'File',
  recovery: 'Recovered audio',
};

/** Leaves the date out if it is the session's title. */
export function describeOrigin(session: SessionSummary): string {
  const { startedAt } = session;
  const date = formatStartDate(startedAt);
  return [
    ...(formatSessionTitle(session) === date ? [] : [date]),
    formatStartTime(startedAt),
    SOURCE_LABELS[session.source],
  ].join(' · ');
}

export function describeMissingText({ noTextReason }: SessionSummary): string {
  return noTextReason
    ? `No text · ${NO_TEXT_EXPLANATIONS[noTextReason].title}`
    : 'No text';
}

export function describeStorageUsage({
  sessionCount,
  audioBytes,
}: StorageUsage): string {
  return `${formatCount(sessionCount, 'session')} · ${formatStorageSize(audioBytes)}`;
}
