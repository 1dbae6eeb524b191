import { haveSameHomeCall } from '@/core/callsign/compareCallsigns';
import { draftFromStatements } from '@/core/operating/draftContact';
import { findCallers, findRole } from '@/core/operating/findCallers';
import { LiveConversation } from '@/core/operating/LiveConversation';
import type { Role } from '@/core/operating/macros/defaultMacros';
import { findStationOver } from '@/core/operating/stationSignal';

import {
  getOwnCall,
  type OpenContact,
  type OperatingContext,
} from './operatingState';

type ContactInput = Pick<OpenContact, 'copiedCallsign' | 'role' | 'edits'>;

function listCallsigns(input: ContactInput | null): string[] {
  return input ? [input.edits.callsign, input.copiedCallsign] : [];
}

/** Reads the callers and the card from the live transcript. */
export class ContactReader {
  private readonly conversation = new LiveConversation();
  private readonly loggedContacts = new Set<OpenContact>();
  /** Cards that were closed unlogged, so that their edits are not lost. */
  private readonly closedContacts = new Map<string, OpenContact>();

  constructor(private readonly context: OperatingContext) {}

  /** Must precede `listCallers` and `readContact` when the transcript has changed. */
  readTranscript(input: ContactInput | null): void {
    const { transcript, transcriptSessionId: sessionId } =
      this.context.decoder.getState();
    // The stations of the sample cannot be worked.
    const overs = sessionId === null ? [] : transcript.overs;
    const ownCall = getOwnCall(this.context);
    this.conversation.update(
      { overs, sessionId, ownCall },
      listCallsigns(input),
    );
  }

  listCallers(): string[] {
    return findCallers(this.conversation.statements, getOwnCall(this.context));
  }

  /**
   * Leaves out the values of a contact that is already logged. `outgoingText` is
   * an over of ours that is not in the transcript yet.
   */
  readContact(input: ContactInput, outgoingText?: string): OpenContact {
    const { conversation } = this;
    const callsigns = listCallsigns(input);
    const draft = outgoingText
      ? conversation.previewDraft(outgoingText)
      : conversation.getDraft();
    return {
      ...input,
      draft: this.isLogged({ ...input, draft })
        ? { ...draftFromStatements([], callsigns), timeMs: draft.timeMs }
        : draft,
      latestOver: findStationOver(conversation.statements, callsigns),
    };
  }

  /** A contact is identified by its station and its start time. */
  isLogged(contact: Omit<OpenContact, 'latestOver'>): boolean {
    const { copiedCallsign, draft, edits } = contact;
    return (
      draft.timeMs !== null &&
      [...this.loggedContacts].some(
        (logged) =>
          logged.draft.timeMs === draft.timeMs &&
          (logged.copiedCallsign === copiedCallsign ||
            haveSameHomeCall(logged.edits.callsign, edits.callsign)),
      )
    );
  }

  /** Without a `role`, takes it from the conversation. */
  openContact(callsign: string, role?: Role): OpenContact {
    const closed = this.closedContacts.get(callsign);
    const reopened = closed && this.switchContact(closed);
    const contact =
      reopened && reopened.draft.timeMs === closed.draft.timeMs
        ? reopened
        : this.switchContact({
            copiedCallsign: callsign,
            role: 'answering',
            edits: { callsign },
          });
    return {
      ...contact,
      role: role ?? findRole(this.conversation.statements, callsign),
    };
  }

  /** As `readContact`, for a contact whose call signs may differ from the last. */
  switchContact(input: ContactInput): OpenContact {
    this.readTranscript(input);
    return this.readContact(input);
  }

  rememberClosedContact(contact: OpenContact): void {
    this.closedContacts.set(contact.copiedCallsign, contact);
  }

  setLogged(contact: OpenContact, isLogged: boolean): void {
    this.closedContacts.delete(contact.copiedCallsign);
    if (isLogged) {
      this.loggedContacts.add(contact);
    } else {
      this.loggedContacts.delete(contact);
    }
  }
}
