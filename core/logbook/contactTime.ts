import type { Contact } from './Contact';
import { convertToTimeMs, parseSeconds } from './utcDateTime';

/** Only an imported contact whose time was not edited has seconds. */
export function getSeconds({ importedRecord }: Contact): number | null {
  return parseSeconds(importedRecord?.fields.TIME_ON ?? '');
}

/** Returns when `contact` began, since the Unix epoch. */
export function getStartTimeMs(contact: Contact): number {
  return convertToTimeMs(contact) + (getSeconds(contact) ?? 0) * 1000;
}
