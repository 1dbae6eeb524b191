import { formatStorageSize } from '@/core/recordings/formatSession';
import type { SessionOrigin, SessionSource } from '@/core/recordings/Session';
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

export function describeSessionCount(sessionCount: number): string {
  return sessionCount === 1 ? '1 session' : `${sessionCount} sessions`;
}

export function describeStorageUsage({
  sessionCount,
  audioBytes,
}: StorageUsage): string {
  return `${describeSessionCount(sessionCount)} · ${formatStorageSize(audioBytes)}`;
}
