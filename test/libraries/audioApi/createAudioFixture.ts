import { createAudioServices } from '@/services/device/audio/createAudioServices';
import { ListenerSet } from '@/test/fakes/ListenerSet';

import { audioHardware } from './audioHardware';

/** The phone's audio adapters on idle hardware, with timers under test control. */
export function createAudioFixture() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  audioHardware.reset();
  const foregroundListeners = new ListenerSet();

  return {
    ...createAudioServices({
      addForegroundListener: (listener) => foregroundListeners.add(listener),
    }),
    captureListener: {
      onSamples: jest.fn(),
      onError: jest.fn(),
      onStopRequested: jest.fn(),
    },
    setForeground(isForeground) {
      audioHardware.isForeground = isForeground;
      foregroundListeners.emit(isForeground);
    },
  };
}
