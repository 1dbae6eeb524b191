import * as v from 'valibot';

import {
  MANUAL_GAIN_DB_RANGE,
  MANUAL_THRESHOLD_RANGE,
  OUTPUT_LEVEL_RANGE,
  REPEAT_INTERVAL_S_RANGE,
  SEND_TONE_HZ_RANGE,
  SEND_WPM_RANGE,
  SERIAL_NUMBER_RANGE,
} from '@/constants/limits';

import { createRangeSchema } from './createRangeSchema';

/** Each field's rule and its default, which replaces a missing or invalid value. */
const settingsSchema = v.object({
  /** Empty until the user sets it. */
  ownCall: v.fallback(v.string(), ''),
  ownName: v.fallback(v.string(), ''),
  ownQth: v.fallback(v.string(), ''),
  wpm: v.fallback(createRangeSchema(SEND_WPM_RANGE), 20),
  toneHz: v.fallback(createRangeSchema(SEND_TONE_HZ_RANGE), 700),
  inputSource: v.fallback(v.picklist(['mic', 'adapter']), 'mic'),
  outputRoute: v.fallback(v.picklist(['speaker', 'adapter']), 'speaker'),
  autoGain: v.fallback(v.boolean(), true),
  manualGainDb: v.fallback(createRangeSchema(MANUAL_GAIN_DB_RANGE), 20),
  manualThreshold: v.fallback(createRangeSchema(MANUAL_THRESHOLD_RANGE), 0.5),
  repeatIntervalS: v.fallback(createRangeSchema(REPEAT_INTERVAL_S_RANGE), 10),
  autoSaveAudio: v.fallback(v.boolean(), true),
  outputLevel: v.fallback(createRangeSchema(OUTPUT_LEVEL_RANGE), 0.8),
  voxLeadIn: v.fallback(v.boolean(), false),
  macroSet: v.fallback(
    v.picklist(['conversation', 'activation', 'contest']),
    'conversation',
  ),
  nextSerial: v.fallback(
    v.pipe(createRangeSchema(SERIAL_NUMBER_RANGE), v.integer()),
    1,
  ),
  matchesReceivedSpeed: v.fallback(v.boolean(), true),
  alphabet: v.fallback(v.picklist(['latin', 'cyrillic', 'wabun']), 'latin'),
  /** Allows screen reader announcements while all sound goes to an adapter. */
  announceWithAdapter: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type InputSource = Settings['inputSource'];
export type Alphabet = Settings['alphabet'];
export type OutputRoute = Settings['outputRoute'];

/** Throws unless `value` is an object. Keeps each valid field. */
export function parseSettings(value: unknown): Settings {
  return v.parse(settingsSchema, value);
}

export const DEFAULT_SETTINGS = parseSettings({});
