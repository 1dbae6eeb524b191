import type { Contacts } from '@/core/learning/keying/IambicKeyer';
import type { Mark } from '@/core/morse/keying';

import type { KeyMechanism } from './ScreenKey';
import type { SidetoneScheduler } from './SidetoneScheduler';

/** Sounds for as long as either contact is closed. */
export class StraightMechanism implements KeyMechanism {
  private startMs: number | null = null;

  constructor(
    private readonly scheduler: SidetoneScheduler,
    private readonly onMark: (mark: Mark) => void,
  ) {}

  setContacts({ dit, dah }: Contacts, touchMs: number): void {
    const { startMs } = this;
    const isDown = dit || dah;
    if (isDown && startMs === null) {
      this.startMs = touchMs;
      this.scheduler.anchor(touchMs, 0);
      this.scheduler.scheduleEdge(true, touchMs);
    } else if (!isDown && startMs !== null) {
      this.startMs = null;
      this.scheduler.scheduleEdge(false, touchMs);
      this.onMark({ startMs, endMs: touchMs });
    }
  }

  cancel(): void {
    if (this.startMs !== null) {
      this.scheduler.scheduleEdge(false, this.startMs);
      this.startMs = null;
    }
  }
}
