import * as z from 'zod/mini';

import {
  MANUAL_GAIN_DB_RANGE,
  MANUAL_THRESHOLD_RANGE,
  OUTPUT_LEVEL_RANGE,
  REPEAT_INTERVAL_S_RANGE,
  SEND_TONE_HZ_RANGE,
  SEND_WPM_RANGE,
  type NumericRange,
} from '@/constants/limits';

function createRangeSchema({ min, max }: NumericRange) {
  return z.number().check(z.gte(min), z.lte(max));
}

/** Each field's rule and its default, which replaces a missing or invalid value. */
const settingsSchema = z.object({
  /** Empty until the user sets it. */
  ownCall: z.catch(z.string(), ''),
  wpm: z.catch(createRangeSchema(SEND_WPM_RANGE), 20),
  toneHz: z.catch(createRangeSchema(SEND_TONE_HZ_RANGE), 700),
  inputSource: z.catch(z.enum(['mic', 'adapter']), 'mic'),
  outputRoute: z.catch(z.enum(['speaker', 'adapter']), 'speaker'),
  autoGain: z.catch(z.boolean(), true),
  manualGainDb: z.catch(createRangeSchema(MANUAL_GAIN_DB_RANGE), 20),
  manualThreshold: z.catch(createRangeSchema(MANUAL_THRESHOLD_RANGE), 0.5),
  repeatIntervalS: z.catch(createRangeSchema(REPEAT_INTERVAL_S_RANGE), 10),
  autoSaveAudio: z.catch(z.boolean(), true),
  farnsworthSpacing: z.catch(z.boolean(), false),
  /** Overall speed with Farnsworth spacing; characters keep `wpm`. */
  farnsworthWpm: z.catch(createRangeSchema(SEND_WPM_RANGE), 10),
  outputLevel: z.catch(createRangeSchema(OUTPUT_LEVEL_RANGE), 0.8),
  voxLeadIn: z.catch(z.boolean(), false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type InputSource = Settings['inputSource'];
export type OutputRoute = Settings['outputRoute'];

/** Throws unless `value` is an object. Keeps each valid field. */
export function parseSettings(value: unknown): Settings {
  return settingsSchema.parse(value);
}

export const DEFAULT_SETTINGS = parseSettings({});
