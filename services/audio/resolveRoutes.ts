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

/** Returns the output that audio really reaches when `preferred` is requested. */
export function resolveOutputRoute(
  preferred: OutputRoute,
  devices: AudioDevices,
): OutputRoute {
  if (!devices.hasAdapterOutput) {
    return 'speaker';
  }
  return devices.canSelectOutput ? preferred : 'adapter';
}
