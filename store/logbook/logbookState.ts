import type { StoreApi } from 'zustand/vanilla';

import type { ImportReport } from '@/core/adif/ImportPlan';
import type { ContactDetails, ContactIdentity } from '@/core/logbook/Contact';

export type TransferKind = 'import' | 'export';

interface ContactActions {
  /** Adds the contact, or replaces the one with that id. Rejects on failure. */
  saveContact(
    details: ContactDetails,
    identity: ContactIdentity,
  ): Promise<void>;
  /** As saveContact, and sets `lastAddedContactId`. */
  addContact(details: ContactDetails, identity: ContactIdentity): Promise<void>;
  /** Rejects on failure. */
  deleteContact(contactId: string): Promise<void>;
}

/** One transfer runs at a time. A failure is shown as a notice. */
export interface TransferActions {
  importLog(): Promise<void>;
  exportLog(): Promise<void>;
  cancelTransfer(): void;
}

export interface LogbookState extends ContactActions, TransferActions {
  /** Increases with each change to the Contact table, so that queries rerun. */
  revision: number;
  lastAddedContactId: string | null;
  /** `progress` is 0 to 1. */
  activeTransfer: { kind: TransferKind; progress: number } | null;
  /** The result of the last import, until the user dismisses it. */
  importReport: (ImportReport & { fileName: string }) | null;
  dismissImportReport(): void;
}

export type LogbookStore = StoreApi<LogbookState>;
