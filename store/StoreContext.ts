import type { Database } from '@/services/database/Database';
import { openDatabase } from '@/services/database/openDatabase';
import type { Services } from '@/services/Services';

import {
  createAudioDevicesStore,
  type AudioDevicesStore,
} from './audioDevicesStore';
import {
  createConfirmationStore,
  type ConfirmationStore,
} from './confirmationStore';
import { createNoticeStore, type NoticeStore } from './noticeStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

/** What every feature's store is built on. */
export interface StoreContext {
  services: Services;
  database: Database;
  settings: SettingsStore;
  notices: NoticeStore;
  confirmations: ConfirmationStore;
  audioDevices: AudioDevicesStore;
}

export async function createStoreContext(
  services: Services,
): Promise<StoreContext> {
  const notices = createNoticeStore();
  const [database, settings, audioDevices] = await Promise.all([
    openDatabase(services.openSqlConnection),
    createSettingsStore(services.settingsStorage, notices),
    createAudioDevicesStore(services.audioSession),
  ]);
  return {
    services,
    database,
    settings,
    notices,
    confirmations: createConfirmationStore(),
    audioDevices,
  };
}
