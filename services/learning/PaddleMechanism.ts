import { IambicKeyer, type Contacts } from '@/core/learning/keying/IambicKeyer';
import type { LearningSettings } from '@/core/learning/learningSettings';
import type { Mark } from '@/core/morse/keying';
import type { Clock } from '@/services/system/Clock';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import type { KeyMechanism } from './ScreenKey';
import type { SidetoneScheduler } from './SidetoneScheduler';

/** Timers fire on frame boundaries, so an element is known up to two frames late. */
const SIDETONE_DELAY_MS = 33;

export type KeyerOptions = Pick<LearningSettings, 'keyerWpm' | 'iambicMode'>;

/** Runs an iambic keyer in touch time, and plays its elements on the audio clock. */
export class PaddleMechanism implements KeyMechanism {
  private keyer: IambicKeyer;
  private cancelTimer: Unsubscribe | null = null;
  /** Our clock minus the touch clock, from the event that arrived soonest. */
  private clockOffsetMs = Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly options: KeyerOptions,
    private readonly scheduler: SidetoneScheduler,
    private readonly onMark: (mark: Mark) => void,
  ) {
    this.keyer = this.createKeyer();
  }

  setContacts(contacts: Contacts, touchMs: number): void {
    this.clockOffsetMs = Math.min(
      this.clockOffsetMs,
      this.clock.getMonotonicMs() - touchMs,
    );
    this.playMarks(this.keyer.advanceTo(touchMs));
    if (this.keyer.getDecisionMs() === null) {
      this.scheduler.anchor(touchMs, SIDETONE_DELAY_MS);
    }
    this.playMarks(this.keyer.setContacts(contacts, touchMs));
  }

  cancel(): void {
    this.cancelTimer?.();
    this.keyer = this.createKeyer();
  }

  private createKeyer(): IambicKeyer {
    return new IambicKeyer(this.options.keyerWpm, this.options.iambicMode);
  }

  private playMarks(marks: Mark[]): void {
    for (const mark of marks) {
      this.scheduler.scheduleEdge(true, mark.startMs);
      this.scheduler.scheduleEdge(false, mark.endMs);
      this.onMark(mark);
    }
    this.cancelTimer?.();
    const decisionMs = this.keyer.getDecisionMs();
    if (decisionMs !== null) {
      this.cancelTimer = this.clock.setTimer(
        () => this.playMarks(this.keyer.advanceTo(decisionMs)),
        decisionMs + this.clockOffsetMs - this.clock.getMonotonicMs(),
      );
    }
  }
}
