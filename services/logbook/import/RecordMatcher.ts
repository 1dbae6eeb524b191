import { isCopy } from '@/core/adif/mergeContacts';
import { MATCH_WINDOW_MS, rankMatch } from '@/core/adif/rankMatch';
import type { SqlExecutor } from '@/services/database/SqlConnection';

import type { ImportWriter } from './ImportWriter';
import {
  addCandidateMatches,
  deferRecords,
  deleteDeferredRecords,
  filterPairable,
  listDeferredRecords,
  pairById,
  pairByTime,
  takeBestCandidates,
  type IncomingContact,
  type Pairing,
} from './matchTables';
import {
  runInShortTransactions,
  type TaskContext,
} from './runInShortTransactions';

/**
 * Pairs records with contacts one to one, the nearest pairs first. A later
 * record may be nearer to a contact, so a record that has candidates waits in
 * the database until the whole file has been read.
 */
export class RecordMatcher {
  constructor(
    private readonly context: TaskContext,
    private readonly writer: ImportWriter,
    private readonly isLogEmpty: boolean,
  ) {}

  /** An ID identifies its contact even after a change of call or time. */
  async matchRecords(
    transaction: SqlExecutor,
    records: IncomingContact[],
  ): Promise<void> {
    if (this.isLogEmpty) {
      return this.writer.addRecords(transaction, records);
    }
    const pairings = await pairById(transaction, records);
    const copies = listCopies(pairings);
    await this.writer.mergeRecords(
      transaction,
      excludeRecords(pairings, copies),
    );
    await this.matchByTime(transaction, excludeRecords(records, pairings));
    if (copies.length > 0) {
      await this.matchRecords(transaction, copies);
    }
  }

  private async matchByTime(
    transaction: SqlExecutor,
    records: IncomingContact[],
  ): Promise<void> {
    const pairable = await filterPairable(
      transaction,
      records,
      MATCH_WINDOW_MS,
    );
    await this.writer.addRecords(
      transaction,
      excludeRecords(records, pairable),
    );

    await deferRecords(transaction, pairable);
    // Nearly all matches are in the same minute, so the window is searched last.
    await queueCandidates(transaction, pairable, 0);
  }

  /** Merges or adds every deferred record. Call after the last record. */
  async finish(): Promise<void> {
    await this.mergeBestCandidates();
    await this.visitDeferredRecords((transaction, records) =>
      queueCandidates(transaction, records, MATCH_WINDOW_MS),
    );
    await this.mergeBestCandidates();
    await this.visitDeferredRecords((transaction, records) =>
      this.writer.addRecords(transaction, records),
    );
  }

  private mergeBestCandidates(): Promise<void> {
    return runInShortTransactions(this.context, async (transaction) => {
      const candidates = await takeBestCandidates(transaction);
      if (candidates === null) {
        return false;
      }
      const matches = selectOneToOne(candidates);
      await this.writer.mergeRecords(transaction, matches);
      await deleteDeferredRecords(transaction, matches);
      return true;
    });
  }

  private visitDeferredRecords(
    visitBatch: (
      transaction: SqlExecutor,
      records: IncomingContact[],
    ) => Promise<void>,
  ): Promise<void> {
    let lastRecordNumber = 0;
    return runInShortTransactions(this.context, async (transaction) => {
      const records = await listDeferredRecords(transaction, lastRecordNumber);
      if (records.length === 0) {
        return false;
      }
      await visitBatch(transaction, records);
      lastRecordNumber = records[records.length - 1].recordNumber;
      return true;
    });
  }
}

/** Returns the records that have another contact's ID, each with an ID of its own. */
function listCopies(pairings: Pairing[]): IncomingContact[] {
  return pairings.flatMap(({ recordNumber, contact, existing, fallbackId }) =>
    fallbackId && isCopy(existing, contact)
      ? { recordNumber, contact: { ...contact, id: fallbackId } }
      : [],
  );
}

async function queueCandidates(
  transaction: SqlExecutor,
  records: IncomingContact[],
  windowMs: number,
): Promise<void> {
  const pairings = await pairByTime(transaction, records, windowMs);
  const candidates = pairings.flatMap((pairing) => {
    const rank = rankMatch(pairing.existing, pairing.contact);
    return rank ? Object.assign(pairing, rank) : [];
  });
  await addCandidateMatches(transaction, candidates);
}

/** Keeps each pairing whose record and contact no earlier one has taken. */
function selectOneToOne(pairings: Pairing[]): Pairing[] {
  const recordNumbers = new Set<number>();
  const versionIds = new Set<number>();
  return pairings.filter(({ recordNumber, versionId }) => {
    if (recordNumbers.has(recordNumber) || versionIds.has(versionId)) {
      return false;
    }
    recordNumbers.add(recordNumber);
    versionIds.add(versionId);
    return true;
  });
}

function excludeRecords<Item extends IncomingContact>(
  items: Item[],
  excluded: IncomingContact[],
): Item[] {
  const recordNumbers = new Set(excluded.map((item) => item.recordNumber));
  return items.filter((item) => !recordNumbers.has(item.recordNumber));
}
