import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScreenReader } from '@/services/system/facilities';

import type { AudioDevicesStore } from './audioDevicesStore';
import type { NoticeStore } from './noticeStore';
import type { SettingsStore } from './settingsStore';

interface AnnouncerState {
  isScreenReaderEnabled: boolean;
  /** False without a screen reader, or if speech could key a radio unasked. */
  canAnnounce: boolean;
  /**
   * Has the screen reader speak `text`, if `canAnnounce` or if the user has just
   * agreed to sound on the present output (`isOutputConfirmed`).
   */
  announce(text: string, isOutputConfirmed?: boolean): void;
}

export type AnnouncerStore = StoreApi<AnnouncerState>;

interface AnnouncerContext {
  audioDevices: AudioDevicesStore;
  notices: NoticeStore;
  settings: SettingsStore;
}

/** The one path to the screen reader. It also announces every notice. */
export async function createAnnouncerStore(
  screenReader: ScreenReader,
  { audioDevices, notices, settings }: AnnouncerContext,
): Promise<AnnouncerStore> {
  const store = createStore<AnnouncerState>((_set, get) => ({
    isScreenReaderEnabled: false,
    canAnnounce: false,

    announce(text, isOutputConfirmed = false) {
      const { canAnnounce, isScreenReaderEnabled } = get();
      if (canAnnounce || (isScreenReaderEnabled && isOutputConfirmed)) {
        screenReader.announce(text);
      }
    },
  }));

  function updateState(isEnabled = store.getState().isScreenReaderEnabled) {
    const isOutputAllowed =
      !audioDevices.getState().hasAdapterOutput ||
      settings.getState().values.announceWithAdapter;
    store.setState({
      isScreenReaderEnabled: isEnabled,
      canAnnounce: isEnabled && isOutputAllowed,
    });
  }

  updateState(await screenReader.isEnabled());
  screenReader.addEnabledListener(updateState);
  audioDevices.subscribe(() => updateState());
  settings.subscribe(() => updateState());
  notices.subscribe(({ latestNotice }) => {
    if (latestNotice) {
      const { title, message } = latestNotice;
      store.getState().announce(message ? `${title}. ${message}` : title);
    }
  });
  return store;
}
