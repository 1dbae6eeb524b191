import { parseSerial } from '@/core/operating/cutNumbers';

import { isName } from './findNames';
import { STATE_CODES } from './states';
import type { Exchange, Passage } from './types';

const CALL = '\\w{1,3}\\d[A-Z]{1,4}';
const SERIAL = '(\\w{0,3}\\d\\w{0,3})';
const PREAMBLE_PATTERN = new RegExp(
  `^((R+|TU|TNX|BK|QSL|CFM|DE|NR|G[AEM]|${CALL}) )*`,
);
const CLOSING_PATTERN = new RegExp(`( (BK|K|TU|73|GL|<\\w+>|(DE )?${CALL}))*$`);

interface ShortForm {
  pattern: RegExp;
  /** What each group of `pattern` captures. */
  fields: ('name' | 'state' | 'serial')[];
}

/** The exchanges of the contests that use no report. */
const SHORT_FORMS: ShortForm[] = [
  // Field Day: 3A IL
  { pattern: /^\d{1,2}[A-F] ([A-Z]{2,3})$/, fields: ['state'] },
  // Sweepstakes: 123 A K1ABC 72 CT
  {
    pattern: new RegExp(`^${SERIAL} [QABUMS] ${CALL} \\d\\d ([A-Z]{2,3})$`),
    fields: ['serial', 'state'],
  },
  // Sprint: 123 BOB MA
  {
    pattern: new RegExp(`^${SERIAL} ([A-Z]+) ([A-Z]{2})$`),
    fields: ['serial', 'name', 'state'],
  },
  // NAQP and SST, where a greeting may name us first: JIM BOB MA
  {
    pattern: /^(?:[A-Z]+ )?([A-Z]+) ([A-Z]{2})$/,
    fields: ['name', 'state'],
  },
  // CWT and MST: BOB 1234
  {
    pattern: new RegExp(`^([A-Z]+) ${SERIAL}$`),
    fields: ['name', 'serial'],
  },
  // Some state QSO parties: 123 MA
  {
    pattern: new RegExp(`^${SERIAL} ([A-Z]{2})$`),
    fields: ['serial', 'state'],
  },
];

/** Returns the values of a passage that is only an exchange without a report. */
export function readShortExchange({
  words,
}: Passage): Partial<Exchange> | null {
  const text = words
    .filter((word, index) => word !== words[index - 1])
    .join(' ')
    .replace(PREAMBLE_PATTERN, '')
    .replace(CLOSING_PATTERN, '')
    .replace(/^(.+) \1$/, '$1');
  const form = SHORT_FORMS.find(({ pattern }) => pattern.test(text));
  const [firstWord] = text.split(' ');
  if (
    !form ||
    firstWord === '73' ||
    !(isName(firstWord) || /\d/.test(firstWord))
  ) {
    return null;
  }
  const groups = form.pattern.exec(text)?.slice(1) ?? [];
  const [name, state, serial] = (['name', 'state', 'serial'] as const).map(
    (field): string | undefined => groups[form.fields.indexOf(field)],
  );
  const isState = state !== undefined && STATE_CODES.has(state);
  // With no number, only a state or DX tells the exchange from two other words.
  if ((name && !isName(name)) || !(serial || isState || state === 'DX')) {
    return null;
  }
  return {
    name,
    state: isState ? state : null,
    serial: parseSerial(serial ?? ''),
  };
}
