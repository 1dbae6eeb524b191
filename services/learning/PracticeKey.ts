import type { Contacts } from '@/core/learning/keying/IambicKeyer';
import type { DetectedKeying } from '@/core/learning/keying/marks';

/** Receives all marks of the attempt so far, after each change. */
export type KeyingListener = (keying: DetectedKeying) => void;

export interface PracticeKey {
  /** Only a key on the screen has this. `touchMs` is the event's timestamp. */
  setContacts?(contacts: Contacts, touchMs: number): void;
  /** Releases the key and starts a new attempt. */
  reset(): void;
  /** Releases the key and its audio. */
  close(): Promise<void>;
}
