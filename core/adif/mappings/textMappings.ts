import type { AdifFields } from '@/core/adif/AdifRecord';

import type { FieldMapping } from './FieldMapping';

const LINE_BREAK_PATTERN = /\r\n?|\n/g;

/** Maps a one-line field. Its `_INTL` form, if present, is the fuller spelling. */
export function createTextMapping(name: string): FieldMapping<string> {
  const intlName = `${name}_INTL`;
  return {
    read: (fields) =>
      (fields[intlName] || fields[name])
        ?.replace(LINE_BREAK_PATTERN, '\n')
        .trim() ?? '',
    write: (text) => ({ [name]: joinLines(text), [intlName]: '' }),
  };
}

const commentMapping = createTextMapping('COMMENT');
const readNotesField = createTextMapping('NOTES').read;

/** ADIF allows line breaks in `NOTES` only, but most loggers show `COMMENT`. */
export const notesMapping: FieldMapping<string> = {
  read(fields) {
    const comment = commentMapping.read(fields);
    const notes = readNotesField(fields);
    return comment === notes || comment === joinLines(notes)
      ? notes
      : `${comment}\n${notes}`.trim();
  },
  write: (text, fields): AdifFields => ({
    ...commentMapping.write(text, fields),
    NOTES:
      text === joinLines(text) ? '' : text.replace(LINE_BREAK_PATTERN, '\r\n'),
    NOTES_INTL: '',
  }),
};

function joinLines(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, ' ');
}
