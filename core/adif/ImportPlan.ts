import type { Contact, ContactDetails } from '@/core/logbook/Contact';
import {
  DuplicateIndex,
  type IndexedContact,
} from '@/core/logbook/DuplicateIndex';

import type { AdifFields, AdifRecord } from './AdifReader';
import {
  convertRecord,
  KEPT_FIELDS,
  type ConversionWarning,
  type RejectionReason,
} from './convertRecord';

export type SkipReason = RejectionReason | 'duplicate';

/** The records of a file to which the same `reason` applies. */
export interface RecordGroup<Reason> {
  reason: Reason;
  recordCount: number;
  /** The first few, so that the user can find them in the file. */
  examples: { recordNumber: number; callsign: string }[];
}

export interface ImportReport {
  recordCount: number;
  importedCount: number;
  /** Contacts that a duplicate record changed to confirmed. */
  newlyConfirmedCount: number;
  skipped: RecordGroup<SkipReason>[];
  warnings: RecordGroup<ConversionWarning>[];
  /** Fields of the imported records that a Contact does not have, sorted. */
  discardedFieldNames: string[];
}

interface ImportPlanOptions {
  createContact: (details: ContactDetails) => Contact;
  /** In the app's own export each record is a contact, however close in time. */
  isOwnExport: boolean;
}

const MAX_EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_CALL_LENGTH = 20;

/** Decides what each record of a file does to the logbook, before any write. */
export class ImportPlan {
  readonly newContacts: Contact[] = [];
  readonly contactIdsToConfirm = new Set<string>();
  private readonly duplicateIndex = new DuplicateIndex();
  private readonly skipped: RecordGroup<SkipReason>[] = [];
  private readonly warnings: RecordGroup<ConversionWarning>[] = [];
  private readonly discardedFieldNames = new Set<string>();
  private recordCount = 0;

  constructor(private readonly options: ImportPlanOptions) {}

  /** Call for every contact of the logbook before the first record. */
  addExistingContact(contact: IndexedContact): void {
    this.duplicateIndex.add(contact);
  }

  addRecord(record: AdifRecord, header: AdifFields): void {
    this.recordCount++;
    const conversion = convertRecord(record, header);
    if ('rejectionReason' in conversion) {
      this.addToGroup(this.skipped, conversion.rejectionReason, record);
      return;
    }

    const { details, warnings } = conversion;
    const original = this.duplicateIndex.findOriginal(details);
    if (original) {
      this.addToGroup(this.skipped, 'duplicate', record);
      if (details.confirmed && !original.confirmed) {
        this.contactIdsToConfirm.add(original.id);
      }
      return;
    }

    this.addNewContact(details, record.fields);
    for (const warning of warnings) {
      this.addToGroup(this.warnings, warning, record);
    }
  }

  getReport(): ImportReport {
    return {
      recordCount: this.recordCount,
      importedCount: this.newContacts.length,
      newlyConfirmedCount: this.contactIdsToConfirm.size,
      skipped: this.skipped,
      warnings: this.warnings,
      discardedFieldNames: [...this.discardedFieldNames].sort(),
    };
  }

  private addNewContact(details: ContactDetails, fields: AdifFields): void {
    const contact = this.options.createContact(details);
    this.newContacts.push(contact);
    if (this.options.isOwnExport) {
      return;
    }
    this.duplicateIndex.add(contact);
    for (const name in fields) {
      if (fields[name] && !KEPT_FIELDS.has(name)) {
        this.discardedFieldNames.add(name);
      }
    }
  }

  private addToGroup<Reason>(
    groups: RecordGroup<Reason>[],
    reason: Reason,
    { fields }: AdifRecord,
  ): void {
    let group = groups.find((candidate) => candidate.reason === reason);
    if (!group) {
      group = { reason, recordCount: 0, examples: [] };
      groups.push(group);
    }
    group.recordCount++;
    if (group.examples.length < MAX_EXAMPLE_COUNT) {
      group.examples.push({
        recordNumber: this.recordCount,
        callsign: (fields.CALL ?? '').trim().slice(0, MAX_EXAMPLE_CALL_LENGTH),
      });
    }
  }
}
