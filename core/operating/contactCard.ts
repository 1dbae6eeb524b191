import { parseCallsign } from '@/core/callsign/parseCallsign';
import type { ContactPrefill } from '@/core/logbook/ContactPrefill';
import { parseRst } from '@/core/logbook/parseRst';
import { parseReference } from '@/core/logbook/references';
import { normalizeTypedText } from '@/core/text/normalizeTypedText';

import { parseSerial } from './cutNumbers';
import type { ContactDraft } from './draftContact';
import { STATE_CODES_BY_NAME } from './exchange/states';

interface FieldRule {
  /** Returns the value of typed or tapped text, or null if it is invalid. */
  parse(text: string): string | null;
  error: string;
}

const REPORT_RULE: FieldRule = {
  parse: parseRst,
  error: 'Enter a report, such as 579.',
};
const TEXT_RULE: FieldRule = { parse: (text) => text, error: '' };

export const CARD_FIELD_RULES = {
  callsign: {
    parse: parseCallsign,
    error: 'Enter a call sign, such as K1ABC.',
  },
  rstSent: REPORT_RULE,
  rstRcvd: REPORT_RULE,
  name: TEXT_RULE,
  qth: TEXT_RULE,
  state: {
    parse: (text) =>
      STATE_CODES_BY_NAME.get(text) ??
      (/^[A-Z]{2,3}$/.test(text) ? text : null),
    error: 'Enter a state, such as MA.',
  },
  reference: {
    parse: parseReference,
    error: 'Enter a park or summit, such as US-4011.',
  },
  serialRcvd: {
    parse: (text) => parseSerial(text)?.toString() ?? null,
    error: 'Enter a number from 1 to 9999.',
  },
} satisfies Record<string, FieldRule>;

export type CardField = keyof typeof CARD_FIELD_RULES;
/** A missing value is unknown, and an empty one was cleared by the user. */
export type CardValues = Partial<Record<CardField, string>>;

/** Returns the value that `text` gives `field`, or null if it is invalid. */
export function parseCardValue(field: CardField, text: string): string | null {
  const cleanText = normalizeTypedText(text).replace(/[.,=?]+$/, '');
  return cleanText === '' && field !== 'callsign'
    ? ''
    : CARD_FIELD_RULES[field].parse(cleanText);
}

export function getHeardValues(draft: ContactDraft): CardValues {
  const { overheard } = draft;
  return {
    rstSent: draft.rstSent ?? undefined,
    rstRcvd: draft.rstRcvd ?? undefined,
    name: draft.name ?? overheard.name ?? undefined,
    qth: draft.qth ?? overheard.qth ?? undefined,
    state: draft.state ?? overheard.state ?? undefined,
    reference: draft.reference ?? undefined,
    serialRcvd: draft.serialRcvd?.toString(),
  };
}

/** True once either side has sent its exchange, or the user has entered a value. */
export function hasExchange(draft: ContactDraft, edits: CardValues): boolean {
  return (
    draft.progress === 'exchanged' ||
    draft.progress === 'signedOff' ||
    draft.rstRcvd !== null ||
    Object.keys(edits).some((field) => field !== 'callsign')
  );
}

/** Returns what is known of the contact of `draft`, after the user's `edits`. */
export function convertToPrefill(
  draft: ContactDraft,
  edits: CardValues,
): ContactPrefill {
  const values = { ...getHeardValues(draft), ...edits };
  return {
    callsign: values.callsign,
    timeMs: draft.timeMs ?? undefined,
    rstSent: values.rstSent || undefined,
    rstRcvd: values.rstRcvd || undefined,
    name: values.name,
    qth: values.qth,
    state: values.state,
    references: values.reference ? [values.reference] : undefined,
    serialSent: draft.serialSent ?? undefined,
    serialRcvd: Number(values.serialRcvd) || undefined,
  };
}
