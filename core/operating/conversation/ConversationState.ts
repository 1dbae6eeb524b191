import type { Statement } from '@/core/operating/types';

import type { StationRoster } from './StationRoster';

/** What the statements so far imply for the next one. */
export interface ConversationState {
  roster: StationRoster;
  /** Our latest statement. Its addressee is our partner. */
  lastSent: Statement | null;
  /** The tone near ours that we last heard before `lastSent`. */
  answeredToneHz: number | null;
  /** The statements since `lastSent`. */
  received: Statement[];
  /** True from our CQ, or our answer to a caller, until we answer a CQ. */
  isRunning: boolean;
}

export type Parties = Pick<Statement, 'sender' | 'addressee' | 'signature'>;

export function getPartner({ roster, lastSent }: ConversationState) {
  return roster.getEntry(lastSent?.addressee ?? null);
}
