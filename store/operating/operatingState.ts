import type { StoreApi } from 'zustand/vanilla';

import type { ContactPrefill } from '@/core/logbook/ContactPrefill';
import type { CardField, CardValues } from '@/core/operating/contactCard';
import type { ContactDraft } from '@/core/operating/draftContact';
import type { Macro, Role } from '@/core/operating/macros/defaultMacros';
import type { ConversationOver } from '@/core/operating/types';
import type { ComposerStore } from '@/store/composerStore';
import type { DecoderStore } from '@/store/decoderStore';
import type { LogbookStore } from '@/store/logbookStore';
import type { MacroStore } from '@/store/macroStore';
import type { SenderStore } from '@/store/senderStore';
import type { StoreContext } from '@/store/StoreContext';

import type { ContactReader } from './ContactReader';

export interface OperatingContext extends StoreContext {
  composer: ComposerStore;
  decoder: DecoderStore;
  logbook: LogbookStore;
  macros: MacroStore;
  sender: SenderStore;
}

export interface ActionContext extends OperatingContext {
  reader: ContactReader;
  store: OperatingStore;
}

/** The contact on the card. */
export interface OpenContact {
  /** As it was decoded. `edits.callsign` is the call to use. */
  copiedCallsign: string;
  role: Role;
  draft: ContactDraft;
  edits: CardValues & { callsign: string };
  /** The station's latest over, or null if it has not been heard. */
  latestOver: ConversationOver | null;
}

/** What Undo needs. */
interface LoggedContact {
  contactId: string;
  contact: OpenContact;
  report: string;
  nextSerial: number;
}

export interface ContactActions {
  /** Opens the view for calling CQ, and starts to listen. Sends nothing. */
  openForCq(): Promise<void>;
  /** Opens the view with `callsign` on the card. Sends nothing. */
  openContact(callsign: string, role?: Role): void;
  closeContact(): void;
  /**
   * Stops sending and returns to the listening view. Resolves to false if an
   * unlogged contact keeps the view open.
   */
  closeView(): Promise<boolean>;
  /** `value` must come from parseCardValue. */
  editField(field: CardField, value: string): void;
  selectNextReport(): void;
}

export interface LogActions {
  /** Resolves to whether the contact on the card is now in the log. */
  logContact(): Promise<boolean>;
  undoLog(): Promise<void>;
  /** For the Contact Editor. */
  createPrefill(callsign: string): ContactPrefill;
}

export type MacroText = Pick<Macro, 'label' | 'template'>;

export interface SendActions {
  /** Puts `callsign` on the card and sends it the exchange. */
  answerCaller(callsign: string): Promise<void>;
  /** While typed text is on the air, the macro follows it. */
  sendMacro(macro: Macro): Promise<void>;
  /** Puts the macro's text in the compose line. */
  insertMacro(macro: MacroText): void;
  sendTypedText(): Promise<void>;
}

/** No action rejects: a failure becomes a notice. */
export interface OperatingState
  extends ContactActions, LogActions, SendActions {
  isOpen: boolean;
  contact: OpenContact | null;
  callers: string[];
  /** The report to send. */
  report: string;
  /** The over whose tone we send on, or null while we are on our own. */
  answeredOver: ConversationOver | null;
  lastLogged: LoggedContact | null;
  /** Of this session, oldest first. */
  loggedCallsigns: string[];
}

export type OperatingStore = StoreApi<OperatingState>;

/** An activation may be made under another call, such as a club's. */
export function getOwnCall({
  logbook,
  settings,
}: Pick<OperatingContext, 'logbook' | 'settings'>): string {
  return (
    logbook.getState().activation?.ownCall ?? settings.getState().values.ownCall
  );
}
