import type { SessionOrigin, SessionProgress } from '@/core/recordings/Session';
import type { TranscriptWord } from '@/core/transcript/types';
import type { Database } from '@/services/database/Database';
import { SerialQueue } from '@/services/system/SerialQueue';

import {
  insertSessionContent,
  replaceProvisionalWords,
  type SessionChanges,
} from './sessionContentRepository';
import { saveSession } from './sessionRepository';

/** Holds a session's changes until a transaction has committed them. */
export class SessionRowWriter {
  /** Each write replaces the stored ones with these. */
  provisionalWords: readonly TranscriptWord[] = [];
  private storedProvisionalWords = this.provisionalWords;
  private readonly pendingWords: TranscriptWord[] = [];
  private readonly pendingChanges: SessionChanges[] = [];
  private readonly queue = new SerialQueue();
  private nextFlush: Promise<void> | null = null;

  constructor(
    private readonly database: Database,
    private readonly getSession: () => SessionOrigin & SessionProgress,
  ) {}

  addWord(word: TranscriptWord): void {
    this.pendingWords.push(word);
  }

  addChanges(changes: Omit<SessionChanges, 'words'>): void {
    this.pendingChanges.push(changes);
  }

  hasPendingChanges(): boolean {
    return (
      this.pendingWords.length + this.pendingChanges.length > 0 ||
      this.provisionalWords !== this.storedProvisionalWords
    );
  }

  /**
   * Writes the session and its pending changes. Calls made before the write
   * begins share it. After a rejection, the changes are still pending.
   */
  flush(): Promise<void> {
    this.nextFlush ??= this.queue.enqueue(() => {
      this.nextFlush = null;
      return this.writePendingChanges();
    });
    return this.nextFlush;
  }

  private async writePendingChanges(): Promise<void> {
    const session = this.getSession();
    const words = [...this.pendingWords];
    const batch = [...this.pendingChanges];
    const { provisionalWords } = this;
    await this.database.runTransaction(async (transaction) => {
      await saveSession(transaction, session);
      await insertSessionContent(transaction, session.id, { words });
      for (const changes of batch) {
        await insertSessionContent(transaction, session.id, changes);
      }
      // Also when unchanged: their rows must follow those of the final words.
      if (provisionalWords.length + this.storedProvisionalWords.length > 0) {
        await replaceProvisionalWords(
          transaction,
          session.id,
          provisionalWords,
        );
      }
    });
    this.pendingWords.splice(0, words.length);
    this.pendingChanges.splice(0, batch.length);
    this.storedProvisionalWords = provisionalWords;
  }
}
