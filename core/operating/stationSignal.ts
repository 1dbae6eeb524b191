import {
  SEND_TONE_HZ_RANGE,
  SEND_WPM_RANGE,
  type NumericRange,
} from '@/constants/limits';
import { splitCallsign } from '@/core/callsign/splitCallsign';
import { clamp } from '@/core/dsp/statistics';
import type { Settings } from '@/core/settings/settings';
import type { SignalReading } from '@/core/transcript/types';

import { OWN_STATION, type ConversationOver, type Statement } from './types';

/**
 * Returns the latest over from any of `callsigns`. A station that was only
 * called is assumed to be on its caller's tone.
 */
export function findStationOver(
  statements: readonly Statement[],
  callsigns: string[],
): ConversationOver | null {
  const homeCalls = callsigns.map((call) => splitCallsign(call).homeCall);
  const statement =
    statements.findLast(({ sender }) => homeCalls.includes(sender ?? '')) ??
    statements.findLast(
      ({ sender, text }) =>
        sender !== OWN_STATION && homeCalls.some((call) => text.includes(call)),
    );
  return statement?.over ?? null;
}

function roundIntoRange(value: number, { min, max }: NumericRange): number {
  return clamp(Math.round(value), min, max);
}

/**
 * On a sideband radio the tone sets the frequency. We keep our own, unless we
 * answer the station that sent `answeredOver`.
 */
export function getSendSignal(
  answeredOver: ConversationOver | null,
  settings: Settings,
): SignalReading {
  const receivedWpm = settings.matchesReceivedSpeed ? answeredOver?.wpm : null;
  return {
    toneHz: roundIntoRange(
      answeredOver?.toneHz ?? settings.toneHz,
      SEND_TONE_HZ_RANGE,
    ),
    wpm: roundIntoRange(receivedWpm ?? settings.wpm, SEND_WPM_RANGE),
  };
}

/** Returns the change that brings `toneHz` into the range of Send, or 0. */
export function getRetuneHz(toneHz: number): number {
  const { min, max, step } = SEND_TONE_HZ_RANGE;
  const roundedHz = Math.round(toneHz / step) * step;
  return clamp(roundedHz, min, max) - roundedHz;
}
