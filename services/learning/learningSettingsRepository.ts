import {
  parseLearningSettings,
  type LearningSettings,
} from '@/core/learning/learningSettings';
import type { KeyValueStorage } from '@/services/system/facilities';

const LEARNING_SETTINGS_KEY = 'learningSettings';
/** Release 1.0.0 stored the Farnsworth speeds here, with the on-air settings. */
const RELEASE_1_SETTINGS_KEY = 'settings';

/** Rejects if the storage fails or does not hold a JSON object. */
export async function loadLearningSettings(
  storage: KeyValueStorage,
): Promise<LearningSettings> {
  const json = await storage.getItem(LEARNING_SETTINGS_KEY);
  return json === null
    ? migrateFarnsworthSpeeds(storage)
    : parseLearningSettings(JSON.parse(json));
}

export function saveLearningSettings(
  storage: KeyValueStorage,
  settings: LearningSettings,
): Promise<void> {
  return storage.setItem(LEARNING_SETTINGS_KEY, JSON.stringify(settings));
}

async function migrateFarnsworthSpeeds(
  storage: KeyValueStorage,
): Promise<LearningSettings> {
  const { farnsworthSpacing, farnsworthWpm, wpm } = JSON.parse(
    (await storage.getItem(RELEASE_1_SETTINGS_KEY)) ?? '{}',
  );
  if (!farnsworthSpacing) {
    return parseLearningSettings({});
  }
  const settings = parseLearningSettings({
    characterWpm: wpm,
    overallWpm: farnsworthWpm,
  });
  await saveLearningSettings(storage, settings);
  return settings;
}
