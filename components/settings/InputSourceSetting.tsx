import { useStore } from 'zustand';

import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import { SettingRow } from '@/components/SettingRow';
import type { InputSource } from '@/core/settings/settings';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import type { AudioDevices } from '@/services/audio/AudioSession';
import { resolveInputSource } from '@/services/audio/resolveRoutes';

const INPUT_OPTIONS: SegmentOption<InputSource>[] = [
  { value: 'mic', label: 'Microphone' },
  { value: 'adapter', label: 'Adapter' },
];

export function InputSourceSetting() {
  const devices = useStore(useStores().audioDevices);
  const [inputSource, setInputSource] = useSetting('inputSource');

  return (
    <>
      <SettingRow
        title="Input source"
        description={describeInput(inputSource, devices)}
      />
      <SegmentedControl
        label="Input source"
        options={INPUT_OPTIONS}
        value={
          devices.canSelectInput
            ? inputSource
            : resolveInputSource(inputSource, devices)
        }
        onChange={setInputSource}
        isDisabled={!devices.canSelectInput}
      />
    </>
  );
}

function describeInput(preferred: InputSource, devices: AudioDevices): string {
  if (!devices.canSelectInput) {
    return devices.hasAdapterInput
      ? 'This phone picks the input itself. It is using the adapter.'
      : 'This phone picks the input itself. It is using the microphone.';
  }
  return preferred === 'adapter' && !devices.hasAdapterInput
    ? 'No adapter is connected, so the microphone is used.'
    : 'Where the decoder listens';
}
