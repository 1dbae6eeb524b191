import { useStore } from 'zustand';

import type { Settings } from '@/core/settings/settings';

import { useStores } from './useStores';

/** Returns one setting and its setter, which also saves it. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settings } = useStores();
  const value = useStore(settings, (state) => state.values[key]);
  return [
    value,
    (newValue) => settings.getState().updateSettings({ [key]: newValue }),
  ];
}
