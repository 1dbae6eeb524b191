import {
  createKeying,
  createSteadyKeying,
  type Keying,
} from '@/core/morse/keying';
import { getSendableText } from '@/core/morse/messageEditing';
import type { Settings } from '@/core/settings/settings';
import type { SignalReading } from '@/core/transcript/types';

/** Long enough to turn a VOX knob, short enough for a radio at full power. */
export const TEST_TONE_DURATION_S = 5;

/** A `message` is that of Send. `signal` replaces the tone and speed settings. */
export type SendRequest = { signal?: SignalReading } & (
  | { kind: 'message' | 'cq' | 'macro'; text: string }
  | { kind: 'typing'; getText(): string }
  | { kind: 'testTone' }
);

export interface KeyedTone extends SignalReading {
  level: number;
  /** True if the text may change while it is sent. */
  isEditable: boolean;
  /** Keys the text as it is now. */
  createKeying(): Keying;
}

/** Returns what `request` sounds like under `settings`. */
export function createKeyedTone(
  request: SendRequest,
  settings: Settings,
): KeyedTone {
  const { toneHz, wpm } = request.signal ?? settings;
  return {
    toneHz,
    wpm,
    level: settings.outputLevel,
    isEditable: request.kind === 'typing',
    createKeying() {
      if (request.kind === 'testTone') {
        return createSteadyKeying(1000 * TEST_TONE_DURATION_S);
      }
      const text = request.kind === 'typing' ? request.getText() : request.text;
      return createKeying(getSendableText(text), {
        wpm,
        hasLeadIn: settings.voxLeadIn,
      });
    },
  };
}
