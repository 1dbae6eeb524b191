import * as v from 'valibot';

import { SEND_TONE_HZ_RANGE, SEND_WPM_RANGE } from '@/constants/limits';
import { createRangeSchema } from '@/core/settings/createRangeSchema';

import { PRACTICE_KINDS } from './practiceText';

/** Each field's rule and its default, which replaces a missing or invalid value. */
const learningSettingsSchema = v.object({
  /** Too fast to count the elements, so that each character is one sound. */
  characterWpm: v.fallback(createRangeSchema(SEND_WPM_RANGE), 20),
  /** Reached by Farnsworth gaps. Ignored above `characterWpm`. */
  overallWpm: v.fallback(createRangeSchema(SEND_WPM_RANGE), 10),
  toneHz: v.fallback(createRangeSchema(SEND_TONE_HZ_RANGE), 650),
  /** Null until the user chooses; the default depends on the lessons finished. */
  practiceKind: v.fallback(v.nullable(v.picklist(PRACTICE_KINDS)), null),
  /** Has no effect before the first lesson is finished. */
  usesLearnedSymbolsOnly: v.fallback(v.boolean(), true),
  /** Null until the user chooses, like `practiceKind`. */
  promptKind: v.fallback(
    v.nullable(v.picklist([...PRACTICE_KINDS, 'free'])),
    null,
  ),
  /** Null until the user chooses; the default depends on the screen reader. */
  keyType: v.fallback(
    v.nullable(v.picklist(['straight', 'paddles', 'external', 'buttons'])),
    null,
  ),
  keyerWpm: v.fallback(createRangeSchema(SEND_WPM_RANGE), 13),
  iambicMode: v.fallback(v.picklist(['A', 'B']), 'A'),
  arePaddlesReversed: v.fallback(v.boolean(), false),
});

export type LearningSettings = v.InferOutput<typeof learningSettingsSchema>;
export type KeyType = NonNullable<LearningSettings['keyType']>;
export type PromptKind = NonNullable<LearningSettings['promptKind']>;
export type IambicMode = LearningSettings['iambicMode'];

/** Throws unless `value` is an object. Keeps each valid field. */
export function parseLearningSettings(value: unknown): LearningSettings {
  return v.parse(learningSettingsSchema, value);
}

export function getOverallWpm(settings: LearningSettings): number {
  return Math.min(settings.overallWpm, settings.characterWpm);
}
