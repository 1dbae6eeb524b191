import type { SessionOrigin, SessionProgress } from '@/core/recordings/Session';
import type { Database } from '@/services/database/Database';
import { SerialQueue } from '@/services/system/SerialQueue';

import {
  insertSessionContent,
  type SessionContent,
} from './sessionContentRepository';
import { saveSession } from './sessionRepository';

/** Holds a session's new rows until a transaction has committed them. */
export class SessionRowWriter {
  readonly pending: Omit<SessionContent, 'pauses'> = {
    words: [],
    calls: [],
    segments: [],
  };
  private readonly queue = new SerialQueue();
  private nextFlush: Promise<void> | null = null;

  constructor(
    private readonly database: Database,
    private readonly getSession: () => SessionOrigin & SessionProgress,
  ) {}

  /**
   * Writes the session and its pending rows. Calls made before the write
   * begins share it. After a rejection, the rows are still pending.
   */
  flush(): Promise<void> {
    this.nextFlush ??= this.queue.enqueue(() => {
      this.nextFlush = null;
      return this.writePendingRows();
    });
    return this.nextFlush;
  }

  private async writePendingRows(): Promise<void> {
    const session = this.getSession();
    const { words, calls, segments } = this.pending;
    const batch = {
      words: [...words],
      calls: [...calls],
      segments: [...segments],
    };
    await this.database.runTransaction(async (transaction) => {
      await saveSession(transaction, session);
      await insertSessionContent(transaction, session.id, batch);
    });
    words.splice(0, batch.words.length);
    calls.splice(0, batch.calls.length);
    segments.splice(0, batch.segments.length);
  }
}
