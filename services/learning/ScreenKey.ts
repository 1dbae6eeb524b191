import { shallow } from 'zustand/vanilla/shallow';

import {
  OPEN_CONTACTS,
  type Contacts,
} from '@/core/learning/keying/IambicKeyer';
import type { Mark } from '@/core/morse/keying';
import type { KeyedOscillator } from '@/services/audio/Sidetone';
import type { Clock } from '@/services/system/Clock';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import { PaddleMechanism, type KeyerOptions } from './PaddleMechanism';
import type { KeyingListener, PracticeKey } from './PracticeKey';
import { SidetoneScheduler } from './SidetoneScheduler';
import { StraightMechanism } from './StraightMechanism';

/** Longer than the five dahs of a zero at 5 WPM. */
export const KEY_TIMEOUT_MS = 5000;

/** Turns contacts into marks and their sound. */
export interface KeyMechanism {
  setContacts(contacts: Contacts, touchMs: number): void;
  /** Stops without completing a mark. */
  cancel(): void;
}

/** A straight key or paddles on the screen, which cannot stay stuck down. */
export class ScreenKey implements PracticeKey {
  private readonly mechanism: KeyMechanism;
  private marks: Mark[] = [];
  private contacts = OPEN_CONTACTS;
  private isKeyDown = false;
  private cancelTimeout: Unsubscribe | null = null;

  /** `keyerOptions` is null for a straight key. */
  constructor(
    private readonly clock: Clock,
    private readonly oscillator: KeyedOscillator,
    keyerOptions: KeyerOptions | null,
    private readonly onKeying: KeyingListener,
  ) {
    const scheduler = new SidetoneScheduler(oscillator);
    const appendMark = (mark: Mark) => {
      this.marks = [...this.marks, mark];
      this.reportKeying();
    };
    this.mechanism = keyerOptions
      ? new PaddleMechanism(clock, keyerOptions, scheduler, appendMark)
      : new StraightMechanism(scheduler, appendMark);
  }

  /** A finger that stays down after a forced release does not key again. */
  setContacts(contacts: Contacts, touchMs: number): void {
    if (shallow(contacts, this.contacts)) {
      return;
    }
    this.contacts = contacts;
    this.isKeyDown = contacts.dit || contacts.dah;
    this.mechanism.setContacts(contacts, touchMs);
    this.cancelTimeout?.();
    if (this.isKeyDown) {
      this.cancelTimeout = this.clock.setTimer(() => {
        this.releaseKey();
        this.reportKeying();
      }, KEY_TIMEOUT_MS);
    }
    this.reportKeying();
  }

  reset(): void {
    this.releaseKey();
    this.marks = [];
  }

  close(): Promise<void> {
    this.releaseKey();
    return this.oscillator.close();
  }

  private releaseKey(): void {
    this.cancelTimeout?.();
    this.mechanism.cancel();
    this.isKeyDown = false;
  }

  private reportKeying(): void {
    this.onKeying({ marks: this.marks, isKeyDown: this.isKeyDown });
  }
}
