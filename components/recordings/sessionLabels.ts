import {
  formatStartTime,
  formatStorageSize,
} from '@/core/recordings/formatSession';
import type { SessionSource, SessionSummary } from '@/core/recordings/Session';
import { formatCount } from '@/core/text/formatCount';
import type { StorageUsage } from '@/services/recordings/measureStorageUsage';

export const SOURCE_LABELS: Record<SessionSource, string> = {
  mic: 'Microphone',
  adapter: 'Adapter',
  import: 'File',
  recovery: 'Recovered audio',
};

export function describeSession(session: SessionSummary): string {
  const { startedAt, avgWpm, toneHz } = session;
  const signal = avgWpm > 0 ? [`${avgWpm} WPM`, `${toneHz} Hz`] : [];
  return [
    formatStartTime(startedAt),
    ...signal,
    SOURCE_LABELS[session.source],
  ].join(' · ');
}

export function describeStorageUsage({
  sessionCount,
  audioBytes,
}: StorageUsage): string {
  return `${formatCount(sessionCount, 'session')} · ${formatStorageSize(audioBytes)}`;
}
