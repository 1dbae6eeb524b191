import {
  DEFAULT_SETTINGS,
  parseSettings,
  type Settings,
} from '@/core/settings/settings';
import type { KeyValueStorage } from '@/services/system/facilities';

const SETTINGS_KEY = 'settings';

/** Rejects if the storage fails or does not hold a JSON object. */
export async function loadSettings(
  storage: KeyValueStorage,
): Promise<Settings> {
  const json = await storage.getItem(SETTINGS_KEY);
  return json === null ? DEFAULT_SETTINGS : parseSettings(JSON.parse(json));
}

export function saveSettings(
  storage: KeyValueStorage,
  settings: Settings,
): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
