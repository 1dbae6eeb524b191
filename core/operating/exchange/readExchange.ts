import { findLocations } from './findLocations';
import { findNames } from './findNames';
import { findReferences } from './findReferences';
import { findReports } from './findReports';
import { findSerials } from './findSerials';
import { findStates } from './findStates';
import { readShortExchange } from './readShortExchange';
import { selectValue } from './selectValue';
import { splitPassages } from './splitPassages';
import { STATE_CODES } from './states';
import type {
  Exchange,
  ExchangeContext,
  MentionFinder,
  Passage,
  Turn,
} from './types';

const UNKNOWN_CONTEXT: ExchangeContext = {
  counterpart: {
    report: null,
    name: null,
    qth: null,
    state: null,
    reference: null,
    serial: null,
  },
  isSerialDue: false,
  homeStates: STATE_CODES,
};

const findTowns: MentionFinder = (passage, context) =>
  findLocations(passage, context).map(({ town }) => town);

const findAllStates: MentionFinder = (passage, context) => [
  ...findStates(passage, context),
  ...findLocations(passage, context).map(({ state }) => state),
];

export function hasReport(text: string): boolean {
  return splitPassages({ text }).some(
    (passage) => findReports(passage, UNKNOWN_CONTEXT).length > 0,
  );
}

/**
 * Reads what one station sent in a contact. A value that was not sent, or whose
 * repeats contradict each other, is null. A word with a `?` or `*` is a
 * question or a miscopy, and is never used.
 */
export function readExchange(
  turns: readonly Turn[],
  knownContext: Partial<ExchangeContext> = {},
): Exchange {
  const context = { ...UNKNOWN_CONTEXT, ...knownContext };
  context.isSerialDue ||= context.counterpart.serial !== null;
  const passages = turns.flatMap(splitPassages);

  function readField(field: keyof Exchange, findMentions: MentionFinder) {
    const mentions = passages.flatMap((passage) =>
      findMentions(passage, context).map((mention) => ({
        ...mention,
        isCorrection: passage.isCorrection,
        isPresumed: passage.isPresumed,
      })),
    );
    const counterpartValue = context.counterpart[field]?.toString() ?? null;
    return selectValue(mentions, counterpartValue);
  }

  const report = readField('report', findReports);
  const serial = readField('serial', findSerials);
  const short =
    report === null ? findShortExchange(passages, context.counterpart) : null;
  return {
    report,
    name: readField('name', findNames) ?? short?.name ?? null,
    qth: readField('qth', findTowns),
    state: readField('state', findAllStates) ?? short?.state ?? null,
    reference: readField('reference', findReferences),
    serial: serial === null ? (short?.serial ?? null) : Number(serial),
  };
}

/** Takes the first, since later ones are thanks, unless one is a correction. */
function findShortExchange(
  passages: Passage[],
  counterpart: Exchange,
): Partial<Exchange> | null {
  if (counterpart.report !== null) {
    return null;
  }
  return passages.reduce<Partial<Exchange> | null>(
    (found, passage) =>
      found && !passage.isCorrection
        ? found
        : (readShortExchange(passage) ?? found),
    null,
  );
}
