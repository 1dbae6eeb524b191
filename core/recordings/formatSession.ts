import { Duration } from 'luxon';

import { BYTES_PER_MB } from '@/constants/limits';
import {
  formatDate,
  formatTime,
  getUtcDateTime,
} from '@/core/logbook/utcDateTime';

import type { SessionSummary } from './Session';

/** At four bytes a character, this stays within the 255 bytes of a file name. */
export const MAX_SESSION_NAME_LENGTH = 60;
/** Characters that a file system refuses, or that a file URI gives a meaning. */
const RESERVED_CHARACTER_PATTERN = /[\0-\x1f"#%*/:<>?[\\\]^`{|}]/g;

export function formatSessionTitle(session: SessionSummary): string {
  return (
    session.name ??
    session.importedFileName ??
    formatStartDate(session.startedAt)
  );
}

/** Returns the name under which the session's audio is shared. */
export function formatAudioFileName(session: SessionSummary): string {
  const { qsoDateUtc, timeOnUtc } = getUtcDateTime(
    Date.parse(session.startedAt),
  );
  const title =
    session.name ??
    session.importedFileName?.replace(/\.\w+$/, '') ??
    `cw_${qsoDateUtc}_${timeOnUtc}`;
  const stem = [...title].slice(0, MAX_SESSION_NAME_LENGTH).join('');
  return `${stem.replace(RESERVED_CHARACTER_PATTERN, '-')}.wav`;
}

export function formatStartDate(startedAt: string): string {
  return formatDate(getUtcDateTime(Date.parse(startedAt)).qsoDateUtc);
}

export function formatStartTime(startedAt: string): string {
  return `${formatTime(getUtcDateTime(Date.parse(startedAt)).timeOnUtc)} UTC`;
}

/** Returns "4:05" or "1:04:05". */
export function formatElapsedTime(durationMs: number): string {
  const duration = Duration.fromMillis(durationMs, { locale: 'en-US' });
  return duration.toFormat(duration.as('hours') < 1 ? 'm:ss' : 'h:mm:ss');
}

export function formatStorageSize(sizeBytes: number): string {
  const sizeMb = Math.ceil((10 * sizeBytes) / BYTES_PER_MB) / 10;
  if (sizeMb < 10) {
    return `${sizeMb} MB`;
  }
  return sizeMb < 1000
    ? `${Math.floor(sizeMb)} MB`
    : `${(sizeMb / 1000).toFixed(1)} GB`;
}
