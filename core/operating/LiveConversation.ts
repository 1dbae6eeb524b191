import { splitCallsign } from '@/core/callsign/splitCallsign';

import { attributeOvers } from './conversation/attributeOvers';
import { selectNearbyOvers } from './conversation/selectNearbyOvers';
import { draftFromStatements, type ContactDraft } from './draftContact';
import { OWN_STATION, type ConversationOver, type Statement } from './types';

/** Holds a pile-up and its answer, also while a crowded band is decoded. */
const RECENT_OVER_COUNT = 40;

interface LiveSource {
  overs: readonly ConversationOver[];
  sessionId: string | null;
  ownCall: string;
}

/**
 * Follows a live transcript at a cost that does not grow with it, by reading only
 * the recent overs and those of the open contact. The latter are also kept when
 * the transcript drops them, or a new session replaces it.
 */
export class LiveConversation {
  statements: readonly Statement[] = [];
  private source: LiveSource = { overs: [], sessionId: null, ownCall: '' };
  private callsigns: string[] = [];
  private overs: readonly ConversationOver[] = [];
  private droppedOvers: ConversationOver[] = [];
  private cachedDraft: { key: string; draft: ContactDraft } | null = null;

  /** `callsigns` are the open contact's call and any miscopy of it. */
  update(source: LiveSource, callsigns: string[]): void {
    const isSameContact = callsigns.join() === this.callsigns.join();
    const firstAtMs =
      source.sessionId === this.source.sessionId
        ? source.overs[0]?.atMs
        : Infinity;
    this.source = source;
    this.callsigns = callsigns;

    const contactOvers = new Set(
      this.listContactStatements().map(({ over }) => over),
    );
    this.droppedOvers = [...contactOvers].filter(
      (over) => over.atMs < firstAtMs || this.droppedOvers.includes(over),
    );
    const relevantOvers = isSameContact
      ? [...contactOvers]
      : selectNearbyOvers(source.overs, this.listHomeCalls());
    // An over that gains a word is replaced, but keeps its start.
    const contactStarts = new Set(relevantOvers.map(({ atMs }) => atMs));
    const startIndex = source.overs.length - RECENT_OVER_COUNT;
    this.overs = this.droppedOvers.concat(
      source.overs.filter(
        ({ atMs }, index) => index >= startIndex || contactStarts.has(atMs),
      ),
    );
    this.statements = attributeOvers(this.overs, source.ownCall);
  }

  /** Returns the same object until the open contact changes. */
  getDraft(): ContactDraft {
    const key = [
      ...this.callsigns,
      ...this.listContactStatements().map(
        ({ addressee, text }) => addressee + text,
      ),
    ].join();
    if (this.cachedDraft?.key !== key) {
      const draft = draftFromStatements(this.statements, this.callsigns);
      this.cachedDraft = { key, draft };
    }
    return this.cachedDraft.draft;
  }

  /** Returns the draft as it will be once we have sent `text`. */
  previewDraft(text: string): ContactDraft {
    const atMs = this.overs.at(-1)?.atMs ?? 0;
    const over = {
      direction: 'tx',
      text,
      toneHz: null,
      wpm: null,
      atMs,
    } as const;
    return draftFromStatements(
      attributeOvers([...this.overs, over], this.source.ownCall),
      this.callsigns,
    );
  }

  private listHomeCalls(): string[] {
    return this.callsigns.map((call) => splitCallsign(call).homeCall);
  }

  private listContactStatements(): Statement[] {
    const homeCalls = this.listHomeCalls();
    return this.statements.filter(({ sender, addressee }) =>
      homeCalls.includes((sender === OWN_STATION ? addressee : sender) ?? ''),
    );
  }
}
