import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NoticeStore } from './noticeStore';

interface SettingsState<Values> {
  values: Values;
  /** Applies `changes` at once and saves them. */
  updateSettings(changes: Partial<Values>): void;
}

export type PersistedSettings<Values> = StoreApi<SettingsState<Values>>;

interface SettingsSource<Values> {
  defaults: Values;
  load(): Promise<Values>;
  save(values: Values): Promise<void>;
}

export async function createPersistedSettings<Values>(
  { defaults, load, save }: SettingsSource<Values>,
  notices: NoticeStore,
): Promise<PersistedSettings<Values>> {
  const { showNotice } = notices.getState();

  const storedValues = await load().catch(() => {
    showNotice({
      kind: 'warning',
      title: 'Settings could not be read',
      message:
        'The defaults are in use. Your log and recordings are not affected.',
    });
    return defaults;
  });

  return createStore<SettingsState<Values>>((set, get) => ({
    values: storedValues,

    updateSettings(changes) {
      const values = { ...get().values, ...changes };
      set({ values });
      save(values).catch(() =>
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
