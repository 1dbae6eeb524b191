import { DEFAULT_SETTINGS, type Settings } from '@/core/settings/settings';
import {
  loadSettings,
  saveSettings,
} from '@/services/settings/settingsRepository';
import type { KeyValueStorage } from '@/services/system/facilities';

import {
  createPersistedSettings,
  type PersistedSettings,
} from './createPersistedSettings';
import type { NoticeStore } from './noticeStore';

export type SettingsStore = PersistedSettings<Settings>;

export function createSettingsStore(
  storage: KeyValueStorage,
  notices: NoticeStore,
): Promise<SettingsStore> {
  return createPersistedSettings(
    {
      defaults: DEFAULT_SETTINGS,
      load: () => loadSettings(storage),
      save: (values) => saveSettings(storage, values),
    },
    notices,
  );
}
