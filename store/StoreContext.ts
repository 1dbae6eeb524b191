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
import {
  createLearningSettingsStore,
  type LearningSettingsStore,
} from './learning/learningSettingsStore';
import { createNoticeStore, type NoticeStore } from './noticeStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

/** What every feature's store is built on. */
export interface StoreContext {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settings: SettingsStore;
  learningSettings: LearningSettingsStore;
  notices: NoticeStore;
  confirmations: ConfirmationStore;
  audioDevices: AudioDevicesStore;
  announcer: AnnouncerStore;
}

export async function createStoreContext(
  services: Services,
): Promise<StoreContext> {
  const notices = createNoticeStore();
  const [database, settings, learningSettings, audioDevices] =
    await Promise.all([
      openDatabase(services.openSqlConnection),
      createSettingsStore(services.settingsStorage, notices),
      createLearningSettingsStore(services.settingsStorage, notices),
      createAudioDevicesStore(services.audioSession),
    ]);
  return {
    services,
    database,
    queryClient: createQueryClient(),
    settings,
    learningSettings,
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
