import {
  formatStartTime,
  formatStorageSize,
} from '@/core/recordings/formatSession';
import type {
  SessionOrigin,
  SessionSource,
  SessionSummary,
} from '@/core/recordings/Session';
import { formatCount } from '@/core/text/formatCount';
import type { StorageUsage } from '@/services/recordings/sessionRepository';

const SOURCE_LABELS: Record<SessionSource, string> = {
  mic: 'Microphone',
  adapter: 'Adapter',
  import: 'Imported file',
  recovery: 'Recovered audio',
};

export function describeSource({
  source,
  importedFileName,
}: SessionOrigin): string {
  return importedFileName ?? SOURCE_LABELS[source];
}

export function describeSession(session: SessionSummary): string {
  const { startedAt, avgWpm, toneHz } = session;
  const signal = avgWpm > 0 ? [`${avgWpm} WPM`, `${toneHz} Hz`] : [];
  return [formatStartTime(startedAt), ...signal, describeSource(session)].join(
    ' · ',
  );
}

export function describeStorageUsage({
  sessionCount,
  audioBytes,
}: StorageUsage): string {
  return `${formatCount(sessionCount, 'session')} · ${formatStorageSize(audioBytes)}`;
}
