import type { QueryClient } from '@tanstack/react-query';

import type { Database } from '@/services/database/Database';
import { openDatabase } from '@/services/database/openDatabase';
import type { Services } from '@/services/Services';

import { createAnnouncerStore, type AnnouncerStore } from './announcerStore';
import {
  createAudioDevicesStore,
  type AudioDevicesStore,
} from './audioDevicesStore';
import {
  createConfirmationStore,
  type ConfirmationStore,
} from './confirmationStore';
import { createQueryClient } from './createQueryClient';
import { createNoticeStore, type NoticeStore } from './noticeStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

/** What every feature's store is built on. */
export interface StoreContext {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settings: SettingsStore;
  notices: NoticeStore;
  confirmations: ConfirmationStore;
  audioDevices: AudioDevicesStore;
  announcer: AnnouncerStore;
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
    queryClient: createQueryClient(),
    settings,
    notices,
    confirmations: createConfirmationStore(),
    audioDevices,
    announcer: await createAnnouncerStore(services.screenReader, {
      audioDevices,
      notices,
      settings,
    }),
  };
}
