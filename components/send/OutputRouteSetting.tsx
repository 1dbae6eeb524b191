import { useStore } from 'zustand';

import {
  SegmentedControl,
  type SegmentOption,
} from '@/components/SegmentedControl';
import { SettingRow } from '@/components/SettingRow';
import type { OutputRoute } from '@/core/settings/settings';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import type { AudioDevices } from '@/services/audio/AudioSession';

const OUTPUT_OPTIONS: SegmentOption<OutputRoute>[] = [
  { value: 'speaker', label: 'Speaker' },
  { value: 'adapter', label: 'Adapter' },
];

/** The platform picks the output; this says whether Send is meant for the radio. */
export function OutputRouteSetting() {
  const devices = useStore(useStores().audioDevices);
  const [outputRoute, setOutputRoute] = useSetting('outputRoute');
  return (
    <>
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

function describeOutput(preferred: OutputRoute, devices: AudioDevices): string {
  if (preferred === 'adapter') {
    return devices.hasAdapterOutput
      ? 'Sent Morse keys your radio through VOX'
      : 'No adapter is connected, so nothing can be sent.';
  }
  return devices.hasAdapterOutput
    ? 'This phone picks the output itself. It is using the adapter, so Zerobeat asks before it plays.'
    : 'Where sent Morse is played';
}
