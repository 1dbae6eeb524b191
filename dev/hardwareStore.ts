import { createStore, type StoreApi } from 'zustand';

import { SCENARIOS, type Scenario } from './audio/scenarios';

export type DiskState = 'normal' | 'low' | 'full';

/** The simulated phone: the dev panel writes it and the stand-ins read it. */
export interface HardwareState {
  scenario: Scenario;
  /** Seconds of input captured per second. */
  inputSpeed: number;
  /** Output streams that have closed. */
  transmissionCount: number;
  isInputAudible: boolean;
  isPermissionRefused: boolean;
  isAdapterConnected: boolean;
  isCallActive: boolean;
  diskState: DiskState;
  /** True on iOS. Android always captures from a connected adapter. */
  canSelectInput: boolean;
  isScreenReaderEnabled: boolean;
  lastAnnouncement: string;
}

export type HardwareStore = StoreApi<HardwareState>;

export function createHardwareStore(): HardwareStore {
  return createStore<HardwareState>(() => ({
    scenario: SCENARIOS[0],
    inputSpeed: 1,
    transmissionCount: 0,
    isInputAudible: true,
    isPermissionRefused: false,
    isAdapterConnected: false,
    isCallActive: false,
    diskState: 'normal',
    canSelectInput: false,
    isScreenReaderEnabled: false,
    lastAnnouncement: '',
  }));
}
