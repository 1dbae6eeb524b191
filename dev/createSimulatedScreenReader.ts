import type { ScreenReader } from '@/services/system/facilities';

import type { HardwareStore } from './hardwareStore';

/** Shows each announcement in the dev panel instead of speaking it. */
export function createSimulatedScreenReader(
  hardware: HardwareStore,
): ScreenReader {
  return {
    isEnabled: async () => hardware.getState().isScreenReaderEnabled,

    addEnabledListener: (listener) =>
      hardware.subscribe(({ isScreenReaderEnabled }, previous) => {
        if (isScreenReaderEnabled !== previous.isScreenReaderEnabled) {
          listener(isScreenReaderEnabled);
        }
      }),

    announce: (lastAnnouncement) => hardware.setState({ lastAnnouncement }),
  };
}
