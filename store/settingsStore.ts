import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '@/core/settings/settings';
import {
  loadSettings,
  saveSettings,
} from '@/services/settings/settingsRepository';
import type { KeyValueStorage } from '@/services/system/facilities';

import type { NoticeStore } from './noticeStore';

interface SettingsState {
  values: Settings;
  /** Applies `changes` at once and saves them. */
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function createSettingsStore(
  storage: KeyValueStorage,
  notices: NoticeStore,
): Promise<SettingsStore> {
  const { showNotice } = notices.getState();

  const storedValues = await loadSettings(storage).catch(() => {
    showNotice({
      kind: 'warning',
      title: 'Settings could not be read',
      message:
        'The defaults are in use. Your log and recordings are not affected.',
    });
    return DEFAULT_SETTINGS;
  });

  return createStore<SettingsState>((set, get) => ({
    values: storedValues,

    updateSettings(changes) {
      const values = { ...get().values, ...changes };
      set({ values });
      saveSettings(storage, values).catch(() =>
        showNotice({
          kind: 'error',
          title: 'Settings not saved',
          message:
            'The change lasts until you close the app. Free some storage and try again.',
        }),
      );
    },
  }));
}
