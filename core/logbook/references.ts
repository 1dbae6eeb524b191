import { normalizeCallsign } from '@/core/callsign/parseCallsign';

/** Parks on the Air, Summits on the Air, and World Wide Flora & Fauna. */
export const PROGRAMMES = ['POTA', 'SOTA', 'WWFF'] as const;
export type Programme = (typeof PROGRAMMES)[number];

/**
 * Typed forms and their standard spelling, tried in order. A separator is
 * optional only where the parts can be told apart without it.
 */
const TYPED_FORMS: [pattern: RegExp, replacement: string][] = [
  [/^([A-Z0-9]{1,4}FF)-?(\d{4})$/, '$1-$2'],
  [/^([A-Z]{1,2}|\d[A-Z])-?(\d{4,5})$/, '$1-$2'],
  [/^(?=.*[A-Z])([A-Z0-9]{1,4})-(\d{4,5})$/, '$1-$2'],
  [/^([A-Z0-9]{1,4})[/-]([A-Z0-9]{2})-?(\d{3})$/, '$1/$2-$3'],
  [/^([A-Z0-9]{1,4})(?!FF)([A-Z]{2})-?(\d{3})$/, '$1/$2-$3'],
];

/** A space, a hyphen, or the dash that a keyboard substitutes for one. */
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212-]+/g;
/** As in `W7Y / TT - 172`. */
const MAX_WORDS_PER_REFERENCE = 5;

/** Returns `us1234` as `US-1234` and `w7y/tt172` as `W7Y/TT-172`, or null. */
export function parseReference(text: string): string | null {
  const typedText = normalizeCallsign(text).replace(SEPARATOR_PATTERN, '-');
  const form = TYPED_FORMS.find(([pattern]) => pattern.test(typedText));
  return form ? typedText.replace(...form) : null;
}

/** Parses a list separated by commas or spaces. Null if any part is invalid. */
export function parseReferences(text: string): string[] | null {
  const references = new Set<string>();
  let words: string[] = [];
  for (const word of text.match(/[^\s,;，、]+/g) ?? []) {
    words.push(word);
    const reference = parseReference(words.join(' '));
    if (reference) {
      references.add(reference);
      words = [];
    } else if (words.length === MAX_WORDS_PER_REFERENCE) {
      return null;
    }
  }
  return words.length === 0 ? [...references] : null;
}

export function formatReferences(references: readonly string[]): string {
  return references.join(', ');
}

/** `reference` must have its standard spelling. */
export function getProgramme(reference: string): Programme {
  if (reference.includes('/')) {
    return 'SOTA';
  }
  return /.FF-/.test(reference) ? 'WWFF' : 'POTA';
}

export function filterByProgramme(
  references: readonly string[],
  programme: Programme,
): string[] {
  return references.filter(
    (reference) => getProgramme(reference) === programme,
  );
}

export function haveSameReferences(
  first: readonly string[],
  second: readonly string[],
): boolean {
  return (
    first.length === second.length &&
    first.every((reference) => second.includes(reference))
  );
}
