import type { StoreApi } from 'zustand/vanilla';

import type { Encoding, EncodingPreview } from '@/core/adif/encodings';
import type { ImportReport } from '@/core/adif/ImportReport';
import type { Activation, ActivationDetails } from '@/core/logbook/activation';
import type { ContactDetails, ContactIdentity } from '@/core/logbook/Contact';
import type { ContactPrefill } from '@/core/logbook/ContactPrefill';
import type { ExternalFile } from '@/services/files/ExternalFile';
import type { StoreContext } from '@/store/StoreContext';

export type TransferKind = 'import' | 'export';

/** A contact that is ready to be saved. */
export interface ContactDraft {
  identity: ContactIdentity;
  details: ContactDetails;
}

/** Each action rejects on failure. */
export interface ContactActions {
  /** Completes `prefill` with the own call, activation, frequency and defaults. */
  prepareContact(prefill: ContactPrefill): Promise<ContactDraft>;
  /** Saves what prepareContact gives. Resolves to the contact's ID. */
  logContact(prefill: ContactPrefill): Promise<string>;
  /** Adds the contact, or overwrites the one with that ID. */
  saveContact(
    details: ContactDetails,
    identity: ContactIdentity,
  ): Promise<void>;
  updateContact(
    contactId: string,
    changes: Partial<ContactDetails>,
  ): Promise<void>;
  deleteContact(contactId: string): Promise<void>;
}

/** Each action rejects on failure. */
export interface ActivationActions {
  /** Starts or resumes the activation with that ID, and ends any other. */
  startActivation(id: string, details: ActivationDetails): Promise<void>;
  /** Also corrects the contacts that the activation already has. */
  correctActivation(id: string, details: ActivationDetails): Promise<void>;
  endActivation(): Promise<void>;
}

/** One transfer runs at a time. A failure is shown as a notice. */
export interface TransferActions {
  /** Imports a file that the user picks. */
  importLog(): Promise<void>;
  /** Imports `file` after any running transfer, then closes it. */
  importFile(file: ExternalFile): Promise<void>;
  exportLog(): Promise<void>;
  exportSearchResult(searchQuery: string): Promise<void>;
  /** Shares the upload for one park or summit of `activation`. */
  exportActivation(activation: Activation, reference: string): Promise<void>;
  cancelTransfer(): void;
}

export interface EncodingQuestion {
  fileName: string;
  previews: EncodingPreview[];
  /** Null cancels the import. */
  chooseEncoding(encoding: Encoding | null): void;
}

export interface LogbookState
  extends ContactActions, ActivationActions, TransferActions {
  /** The running activation. */
  activation: Activation | null;
  lastAddedContactId: string | null;
  /** `progress` is 0 to 1. */
  activeTransfer: { kind: TransferKind; progress: number } | null;
  /** Set while an import waits to learn the encoding of its file. */
  encodingQuestion: EncodingQuestion | null;
  /** The result of the last import, until the user dismisses it. */
  importReport: (ImportReport & { fileName: string }) | null;
  dismissImportReport(): void;
}

export type LogbookStore = StoreApi<LogbookState>;

export interface LogbookContext extends StoreContext {
  store: LogbookStore;
}
