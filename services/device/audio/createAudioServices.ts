import type { Services } from '@/services/Services';
import type { AppLifecycle } from '@/services/system/facilities';

import { AudioFocus } from './AudioFocus';
import { createAudioOutput } from './createAudioOutput';
import { createSidetone } from './createSidetone';
import { DeviceAudioInput } from './DeviceAudioInput';
import { DeviceMonitor } from './DeviceMonitor';
import { ExpoFilePlayer } from './ExpoFilePlayer';
import { SharedAudioContext } from './SharedAudioContext';

type AudioServices = Pick<
  Services,
  'audioInput' | 'audioOutput' | 'audioPlayback' | 'audioSession' | 'sidetone'
>;

/** Creates the adapters that share the phone's one audio session. */
export function createAudioServices(appLifecycle: AppLifecycle): AudioServices {
  const focus = new AudioFocus(appLifecycle);
  const deviceMonitor = new DeviceMonitor();
  const sharedContext = new SharedAudioContext(
    focus,
    deviceMonitor,
    appLifecycle,
  );

  async function prepareFilePlayback(): Promise<void> {
    await focus.prepareFilePlayback();
    await deviceMonitor.refreshDevices();
  }

  return {
    audioInput: new DeviceAudioInput(focus, deviceMonitor),
    audioOutput: createAudioOutput(sharedContext, deviceMonitor),
    audioPlayback: {
      createPlayer: (uri, listener) =>
        new ExpoFilePlayer(uri, listener, prepareFilePlayback),
    },
    audioSession: {
      getDevices: () => deviceMonitor.refreshDevices(),
      addDevicesListener: (listener) => deviceMonitor.addListener(listener),
      async acquireFocus() {
        await focus.acquire('output');
        return () => focus.release('output');
      },
      addInterruptionListener: (listener) =>
        focus.addInterruptionListener(listener),
    },
    sidetone: createSidetone(sharedContext),
  };
}
