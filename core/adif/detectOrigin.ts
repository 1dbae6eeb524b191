import { EXPORT_TITLE } from './formatAdif';

/** The sources whose records mean more, or something else, than ADIF defines. */
export type FileOrigin = 'zerobeat' | 'lotw' | 'eqslInbox' | 'other';

/** `text` is the start of the file. */
export function detectOrigin(text: string): FileOrigin {
  if (text.trimStart().startsWith(EXPORT_TITLE)) {
    return 'zerobeat';
  }
  const programId = /<PROGRAMID:[^>]*>([^<]*)/i.exec(text)?.[1] ?? '';
  if (/^LoTW\s*$/i.test(programId)) {
    return 'lotw';
  }
  return /^eQSL\.cc DownloadInBox/i.test(programId) ? 'eqslInbox' : 'other';
}
