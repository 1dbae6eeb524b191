import { useStore } from 'zustand';

import type { DiskState, HardwareStore } from '@/dev/hardwareStore';

import { CheckboxField, SelectField, type Option } from './fields';

const DISK_OPTIONS: Option<DiskState>[] = [
  { label: '32 GB free', value: 'normal' },
  { label: '150 MB free', value: 'low' },
  { label: 'Full', value: 'full' },
];

const ROUTING_OPTIONS = [
  { label: 'Android: system picks', value: false },
  { label: 'iOS: app picks input', value: true },
];

export function PhoneFields({ hardware }: { hardware: HardwareStore }) {
  const state = useStore(hardware);

  return (
    <fieldset>
      <legend>State of the phone</legend>
      <CheckboxField
        label="Refuse microphone permission"
        value={state.isPermissionRefused}
        onChange={(isPermissionRefused) =>
          hardware.setState({ isPermissionRefused })
        }
      />
      <CheckboxField
        label="Adapter plugged in"
        value={state.isAdapterConnected}
        onChange={(isAdapterConnected) =>
          hardware.setState({ isAdapterConnected })
        }
      />
      <CheckboxField
        label="Phone call in progress"
        value={state.isCallActive}
        onChange={(isCallActive) => hardware.setState({ isCallActive })}
      />
      <SelectField
        label="Disk"
        value={state.diskState}
        options={DISK_OPTIONS}
        onChange={(diskState) => hardware.setState({ diskState })}
      />
      <SelectField
        label="Routing"
        value={state.canSelectInput}
        options={ROUTING_OPTIONS}
        onChange={(canSelectInput) => hardware.setState({ canSelectInput })}
      />
      <CheckboxField
        label="Screen reader on"
        value={state.isScreenReaderEnabled}
        onChange={(isScreenReaderEnabled) =>
          hardware.setState({ isScreenReaderEnabled })
        }
      />
      {state.isScreenReaderEnabled && <output>{state.lastAnnouncement}</output>}
    </fieldset>
  );
}
