import type { InputSource, OutputRoute } from '@/core/settings/settings';

import type { AudioDevices } from './AudioSession';

/** Returns the input that capture really uses when `preferred` is requested. */
export function resolveInputSource(
  preferred: InputSource,
  devices: AudioDevices,
): InputSource {
  if (!devices.hasAdapterInput) {
    return 'mic';
  }
  return devices.canSelectInput ? preferred : 'adapter';
}

/** Returns the output that audio really reaches. */
export function resolveOutputRoute(devices: AudioDevices): OutputRoute {
  return devices.hasAdapterOutput ? 'adapter' : 'speaker';
}
