import { normalizeCallsign } from '@/core/callsign/parseCallsign';
import type { ConversationOver, Statement } from '@/core/operating/types';

import { ConversationTracker } from './ConversationTracker';
import { parseOver, type ParsedStatement } from './parseOver';

/** A live transcript replaces only the over that gains a word. */
const parsedOvers = new WeakMap<ConversationOver, ParsedStatement[]>();

/** Splits `overs`, oldest first, into statements with a sender and an addressee. */
export function attributeOvers(
  overs: readonly ConversationOver[],
  ownCall: string,
): Statement[] {
  const tracker = new ConversationTracker(normalizeCallsign(ownCall));
  for (const over of overs) {
    const statements = parsedOvers.get(over) ?? parseOver(over.text);
    parsedOvers.set(over, statements);
    statements.forEach((statement) => tracker.addStatement(over, statement));
  }
  return tracker.statements;
}
