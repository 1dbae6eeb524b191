import { Platform } from 'react-native';
import type { AudioDeviceInfo, AudioDevicesInfo } from 'react-native-audio-api';

import type { InputSource } from '@/core/settings/settings';
import type { AudioDevices } from '@/services/audio/AudioSession';

const IOS_USB_CATEGORY = 'USBAudio';

/**
 * A category is an AVAudioSession port type on iOS. On Android it is a name or
 * "Other (N)", where N is the AudioDeviceInfo type.
 */
const INPUT_CATEGORIES: Record<InputSource, string[]> = {
  mic: ['MicrophoneBuiltIn', 'Built-in Mic'],
  adapter: [
    'MicrophoneWired',
    'LineIn',
    IOS_USB_CATEGORY,
    'Wired Headset',
    'Other (11)', // TYPE_USB_DEVICE
    'Other (12)', // TYPE_USB_ACCESSORY
    'Other (22)', // TYPE_USB_HEADSET
  ],
};

/** Any other output, even an unknown one, may lead to a radio. */
const INTERNAL_OUTPUT_CATEGORIES = [
  'Speaker',
  'Receiver',
  'Built-in Speaker',
  'Built-in Earpiece',
  'Bluetooth SCO', // Carries phone calls only.
  'Other (14)', // TYPE_FM
  'Other (18)', // TYPE_TELEPHONY
  'Other (24)', // TYPE_BUILTIN_SPEAKER_SAFE
  'Other (25)', // TYPE_REMOTE_SUBMIX
];

/** `setInputDevice` does nothing on Android. */
export const CAN_SELECT_INPUT = Platform.OS === 'ios';

export function findInput(
  info: AudioDevicesInfo,
  source: InputSource,
): AudioDeviceInfo | undefined {
  return info.availableInputs.find(({ category }) =>
    INPUT_CATEGORIES[source].includes(category),
  );
}

export function classifyDevices(info: AudioDevicesInfo): AudioDevices {
  const outputCategories = info.availableOutputs.map(
    ({ category }) => category,
  );
  // iOS lists an adapter's input only in a session category that records.
  const hasUnlistedInput =
    info.currentInputs.length === 0 &&
    outputCategories.includes(IOS_USB_CATEGORY);

  return {
    hasAdapterInput:
      hasUnlistedInput || findInput(info, 'adapter') !== undefined,
    hasAdapterOutput: outputCategories.some(
      (category) => !INTERNAL_OUTPUT_CATEGORIES.includes(category),
    ),
    canSelectInput: CAN_SELECT_INPUT,
  };
}
