import type { HardwareState, HardwareStore } from '@/dev/hardwareStore';
import type { AudioInput, CaptureListener } from '@/services/audio/AudioInput';
import type { Unsubscribe } from '@/services/system/Unsubscribe';

import type { InputSignal } from './scenarios';
import { SignalLoop } from './SignalLoop';

const BUFFER_DURATION_MS = 100;

/** Bounds the backlog after the browser has suspended the tab's timers. */
const MAX_BACKLOG_MS = 2000;

/** Captures the scenario that is selected in the dev panel. */
export function createSimulatedInput(hardware: HardwareStore): AudioInput {
  let stopCapture: Unsubscribe | null = null;
  const hasPermission = async () => !hardware.getState().isPermissionRefused;

  return {
    hasPermission,
    requestPermission: hasPermission,

    async start(_source, listener) {
      if (stopCapture) {
        throw new Error('Capture is already started');
      }
      assertInputAvailable(hardware.getState());
      stopCapture = startCapture(hardware, listener);
    },

    async restart() {
      if (!stopCapture) {
        throw new Error('Capture is not started');
      }
      assertInputAvailable(hardware.getState());
    },

    async stop() {
      stopCapture?.();
      stopCapture = null;
    },
  };
}

function assertInputAvailable(state: HardwareState): void {
  if (state.isPermissionRefused) {
    throw new Error('Recording permission is not granted');
  }
  if (state.isCallActive) {
    throw new Error('A phone call holds the audio input');
  }
}

function startCapture(
  hardware: HardwareStore,
  listener: CaptureListener,
): Unsubscribe {
  let loop = new SignalLoop(hardware.getState().scenario.createSignal());
  loop.setAudible(isMonitored(hardware.getState()));

  const stopTimer = startBufferTimer(() => {
    const { isCallActive, isPermissionRefused, inputSpeed } =
      hardware.getState();
    // The signal goes on while a phone call has the input.
    const chunk = loop.readNext(BUFFER_DURATION_MS * inputSpeed);
    if (!isCallActive && !isPermissionRefused) {
      listener.onSamples(chunk.samples, chunk.sampleRateHz);
    }
  });

  let answerCount = 0;
  function replaceSignal(signal: InputSignal) {
    loop.close();
    loop = new SignalLoop(signal);
    loop.setAudible(isMonitored(hardware.getState()));
  }

  const unsubscribe = hardware.subscribe((state, previous) => {
    const { scenario } = state;
    if (scenario !== previous.scenario) {
      answerCount = 0;
      replaceSignal(scenario.createSignal());
    } else if (
      scenario.createAnswer &&
      state.transmissionCount > previous.transmissionCount
    ) {
      replaceSignal(scenario.createAnswer(answerCount++));
    } else if (isMonitored(state) !== isMonitored(previous)) {
      loop.setAudible(isMonitored(state));
    }
    if (state.isPermissionRefused && !previous.isPermissionRefused) {
      listener.onError(new Error('Recording permission was revoked'));
    }
  });

  return () => {
    stopTimer();
    unsubscribe();
    loop.close();
  };
}

function isMonitored(state: HardwareState): boolean {
  return state.isInputAudible && state.inputSpeed === 1 && !state.isCallActive;
}

/** Calls `onBufferDue` once per buffer duration, catching up after a delay. */
function startBufferTimer(onBufferDue: () => void): Unsubscribe {
  let dueMs = performance.now();
  let timerId: number;

  function scheduleBuffer() {
    const nowMs = performance.now();
    dueMs = Math.max(dueMs + BUFFER_DURATION_MS, nowMs - MAX_BACKLOG_MS);
    timerId = window.setTimeout(() => {
      scheduleBuffer();
      onBufferDue();
    }, dueMs - nowMs);
  }

  scheduleBuffer();
  return () => window.clearTimeout(timerId);
}
