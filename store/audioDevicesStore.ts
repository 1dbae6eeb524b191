import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioDevices, AudioSession } from '@/services/audio/AudioSession';

export type AudioDevicesStore = StoreApi<AudioDevices>;

export async function createAudioDevicesStore(
  audioSession: AudioSession,
): Promise<AudioDevicesStore> {
  const devices = await audioSession.getDevices();
  const store = createStore<AudioDevices>(() => devices);
  audioSession.addDevicesListener((changedDevices) =>
    store.setState(changedDevices),
  );
  return store;
}
