import { useStore } from 'zustand';

import { Divider } from '@/components/Divider';
import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import { SettingRow } from '@/components/SettingRow';
import type { InputSource, OutputRoute } from '@/core/settings/settings';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import type { AudioDevices } from '@/services/audio/AudioSession';
import { resolveInputSource } from '@/services/audio/resolveRoutes';

const INPUT_OPTIONS: SegmentOption<InputSource>[] = [
  { value: 'mic', label: 'Microphone' },
  { value: 'adapter', label: 'Adapter' },
];

const OUTPUT_OPTIONS: SegmentOption<OutputRoute>[] = [
  { value: 'speaker', label: 'Speaker' },
  { value: 'adapter', label: 'Adapter' },
];

export function AudioRouteSettings() {
  const devices = useStore(useStores().audioDevices);
  const [inputSource, setInputSource] = useSetting('inputSource');
  const [outputRoute, setOutputRoute] = useSetting('outputRoute');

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
      <Divider />
      {/* Always selectable, because it also says whether Send is meant for the radio. */}
      <SettingRow
        title="Output route"
        description={describeOutput(outputRoute, devices)}
      />
      <SegmentedControl
        label="Output route"
        options={OUTPUT_OPTIONS}
        value={outputRoute}
        onChange={setOutputRoute}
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

function describeOutput(preferred: OutputRoute, devices: AudioDevices): string {
  if (preferred === 'adapter') {
    return devices.hasAdapterOutput
      ? 'Sent Morse keys your radio through VOX'
      : 'No adapter is connected, so nothing can be sent.';
  }
  return devices.hasAdapterOutput && !devices.canSelectOutput
    ? 'This phone picks the output itself. It is using the adapter, so Zerobeat asks before it plays.'
    : 'Where sent Morse is played';
}
