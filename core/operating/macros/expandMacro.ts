import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { countCharacters } from '@/core/morse/messageEditing';
import { normalizeMessage } from '@/core/morse/normalizeMessage';

/** Each variable, with what the user knows it as. */
export const MACRO_VARIABLES = {
  CALL: 'their call sign',
  MYCALL: 'your call sign',
  RST: 'the report',
  RSTCUT: 'the report with N for 9',
  NAME: 'their name',
  MYNAME: 'your name',
  MYQTH: 'your QTH',
  MYSTATE: 'the state in your QTH',
  MYREF: 'your park or summit',
  PROGRAM: 'POTA, SOTA or WWFF',
  NR: 'your serial number',
} as const;

export type MacroVariable = keyof typeof MACRO_VARIABLES;
/** An unknown value is empty. */
export type MacroValues = Record<MacroVariable, string>;

const VARIABLE_PATTERN = /\{([A-Z]*)\}/g;
/** Words that are left out if any of their variables is empty. */
const OPTIONAL_PART_PATTERN = /\[([^[\]]*)\]/g;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

function removeAccents(text: string): string {
  return text.normalize('NFD').replace(ACCENT_PATTERN, '').replace(/ø/gi, 'O');
}

function listVariables(template: string): MacroVariable[] {
  const names = template.match(VARIABLE_PATTERN) ?? [];
  return names.map((name) => name.slice(1, -1) as MacroVariable);
}

/** Returns the first variable that `template` needs and `values` lack. */
export function findMissingVariable(
  template: string,
  values: MacroValues,
): MacroVariable | null {
  const required = listVariables(template.replace(OPTIONAL_PART_PATTERN, ''));
  return required.find((name) => values[name].trim() === '') ?? null;
}

/** Returns text that can be sent. JÜRGEN becomes JURGEN. */
export function expandMacro(template: string, values: MacroValues): string {
  const text = template
    .replace(OPTIONAL_PART_PATTERN, (_, part: string) =>
      findMissingVariable(part, values) === null ? part : '',
    )
    .replace(VARIABLE_PATTERN, (_, name: MacroVariable) =>
      removeAccents(values[name]),
    );
  return normalizeMessage(text).text.trim();
}

/** Names a character of the user's name or QTH that a macro leaves out. */
export function findValueError(value: string): string | null {
  const [symbol] = normalizeMessage(removeAccents(value)).rejectedSymbols;
  return symbol ? `“${symbol}” cannot be sent, and is left out.` : null;
}

/** Upper-cases a typed template and collapses its white space. */
export function normalizeTemplate(text: string): string {
  return text
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/\{[^{}]*\}/g, (variable) => variable.replace(/[ _]/g, ''))
    .trim();
}

/** Returns why a normalized `template` cannot be saved, or null if it can. */
export function findTemplateError(template: string): string | null {
  const unknown = listVariables(template).find(
    (name) => !(name in MACRO_VARIABLES),
  );
  if (unknown !== undefined) {
    return `{${unknown}} is not a variable.`;
  }
  const plainText = template
    .replace(OPTIONAL_PART_PATTERN, '$1')
    .replace(VARIABLE_PATTERN, '');
  const [rejectedSymbol] = normalizeMessage(plainText).rejectedSymbols;
  if (rejectedSymbol !== undefined) {
    return /[[\]{}<>]/.test(rejectedSymbol) && rejectedSymbol.length === 1
      ? `“${rejectedSymbol}” has no matching bracket.`
      : `“${rejectedSymbol}” cannot be sent.`;
  }
  return countCharacters(template) > MAX_MESSAGE_LENGTH
    ? `A macro holds ${MAX_MESSAGE_LENGTH} characters.`
    : null;
}
