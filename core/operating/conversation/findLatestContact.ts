import { isCallsign } from '@/core/callsign/classifyToken';
import { hasReport } from '@/core/operating/exchange/readExchange';
import { splitPassages } from '@/core/operating/exchange/splitPassages';
import type { Turn } from '@/core/operating/exchange/types';
import { OWN_STATION, type Statement } from '@/core/operating/types';

/** This much silence stands in for a missed sign-off, or a missed call. */
const MAX_RESUME_GAP_MS = 5 * 60_000;

/** Consecutive statements of one side of a contact. */
export interface ContactTurn extends Turn {
  isSent: boolean;
  /** Since the previous turn began, a side has signed off or turned to others. */
  followsEnd: boolean;
  statements: Statement[];
}

interface Contact {
  turns: ContactTurn[];
  /** The call that led to the first report, or else the first turn. */
  openingTurn: ContactTurn | null;
}

/** Returns the turns between us and any of `homeCalls`. */
function collectTurns(
  statements: readonly Statement[],
  homeCalls: string[],
): ContactTurn[] {
  const isStation = (call: string | null) => homeCalls.includes(call ?? '');
  const turns: ContactTurn[] = [];
  let hasEnded = false;
  let isTurnOpen = false;

  for (const statement of statements) {
    const { sender, addressee, kind, text, over } = statement;
    const isSent = sender === OWN_STATION;
    if (!isSent && !isStation(sender)) {
      continue;
    }
    if (isSent ? !isStation(addressee) : addressee !== OWN_STATION) {
      hasEnded = true;
      isTurnOpen = false;
      continue;
    }
    const previous: ContactTurn | undefined = turns[turns.length - 1];
    const gapMs = over.atMs - (previous?.statements[0].over.atMs ?? 0);
    if (isTurnOpen && previous.isSent === isSent && gapMs < MAX_RESUME_GAP_MS) {
      // An over that is sent again replaces the one that Stop cut short.
      const isRetry = isSent && text.startsWith(previous.text);
      previous.text = isRetry ? text : `${previous.text} ${text}`;
      previous.statements.push(statement);
    } else {
      const prompt = previous?.isSent === isSent ? '' : previous?.text;
      const followsEnd = hasEnded;
      turns.push({ isSent, text, prompt, followsEnd, statements: [statement] });
      hasEnded = false;
    }
    hasEnded ||= kind === 'signOff';
    isTurnOpen = kind !== 'signOff' || text === 'TU';
  }
  return turns;
}

function isCallTurn({ statements }: ContactTurn): boolean {
  return statements.every(({ kind }) => kind === 'call');
}

function getStartMs({ statements }: ContactTurn): number {
  return statements[0].over.atMs;
}

/** True if a report in `turn` is neither a fill, a correction nor a last remark. */
function isFreshGreeting({
  text,
  prompt = '',
  statements,
}: ContactTurn): boolean {
  return (
    text.split(' ').some(isCallsign) &&
    statements.every(({ kind }) => kind !== 'signOff') &&
    splitPassages({ text, prompt }).every(({ isCorrection }) => !isCorrection)
  );
}

/**
 * Returns the last contact with a station. One contact has one report each way,
 * so another begins with a report that follows a sign-off and a new call. A call
 * that nobody answers begins none.
 */
export function findLatestContact(
  statements: readonly Statement[],
  homeCalls: string[],
): Contact {
  const turns = collectTurns(statements, homeCalls);
  let startIndex = 0;
  let openingTurn: ContactTurn | null = null;
  let callIndex: number | null = null;
  let hasEnded = false;
  /** The `isSent` of each side that has given its report. */
  const reportedSides = new Set<boolean>();

  turns.forEach((turn, index) => {
    hasEnded ||= turn.followsEnd;
    const isReport = hasReport(turn.text);
    const isAfterGap =
      index > 0 &&
      getStartMs(turn) - getStartMs(turns[index - 1]) > MAX_RESUME_GAP_MS;
    const isSecondReport = isReport && reportedSides.has(turn.isSent);
    const isOpening = isCallTurn(turn)
      ? hasEnded || isAfterGap || openingTurn === null
      : hasEnded &&
        (isAfterGap ||
          (isSecondReport && callIndex === null && isFreshGreeting(turn)));
    if (isOpening) {
      callIndex = index;
    }
    if (isReport && (openingTurn === null || callIndex !== null)) {
      startIndex = openingTurn === null ? 0 : (callIndex ?? index);
      openingTurn = turns[callIndex ?? index];
      callIndex = null;
      hasEnded = false;
      reportedSides.clear();
    }
    if (isReport) {
      reportedSides.add(turn.isSent);
    }
    turn.isPresumed = hasEnded && openingTurn !== null;
  });
  return {
    turns: turns.slice(startIndex),
    openingTurn: openingTurn ?? turns[callIndex ?? 0] ?? null,
  };
}
