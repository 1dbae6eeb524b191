import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/Services';
import { systemClock } from '@/services/system/systemClock';

import { appLifecycle } from './appLifecycle';
import { clipboard } from './clipboard';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { openSqlConnection } from './openSqlConnection';

/** The adapters whose libraries need no phone hardware or file system. */
export const portableServices = {
  appLifecycle,
  clipboard,
  clock: systemClock,
  haptics,
  keepAwake,
  settingsStorage: AsyncStorage,
  createUuid: randomUUID,
  openSqlConnection,
} satisfies Partial<Services>;
