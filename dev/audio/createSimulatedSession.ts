import { shallow } from 'zustand/shallow';

import type { HardwareState, HardwareStore } from '@/dev/hardwareStore';
import type { AudioDevices, AudioSession } from '@/services/audio/AudioSession';

export function createSimulatedSession(hardware: HardwareStore): AudioSession {
  return {
    getDevices: async () => getDevices(hardware.getState()),

    addDevicesListener: (listener) =>
      hardware.subscribe((state, previous) => {
        const devices = getDevices(state);
        if (!shallow(devices, getDevices(previous))) {
          listener(devices);
        }
      }),

    async acquireFocus() {
      if (hardware.getState().isCallActive) {
        throw new Error('A phone call holds the audio focus');
      }
      return async () => {};
    },

    addInterruptionListener: (listener) =>
      hardware.subscribe((state, previous) => {
        if (state.isCallActive !== previous.isCallActive) {
          listener(state.isCallActive);
        }
      }),
  };
}

function getDevices(state: HardwareState): AudioDevices {
  return {
    hasAdapterInput: state.isAdapterConnected,
    hasAdapterOutput: state.isAdapterConnected,
    canSelectInput: state.canSelectInput,
  };
}
