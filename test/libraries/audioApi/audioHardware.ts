import { Platform } from 'react-native';

import { ListenerSet } from '@/test/fakes/ListenerSet';

const PORTS = Platform.select({
  ios: {
    mic: 'MicrophoneBuiltIn',
    adapter: 'USBAudio',
    internalOutputs: ['Speaker'],
  },
  android: {
    mic: 'Built-in Mic',
    adapter: 'Other (22)',
    internalOutputs: ['Built-in Earpiece', 'Built-in Speaker', 'Other (18)'],
  },
});

export const IS_IOS = Platform.OS === 'ios';

/** Like the library, discards an exception from `handler`. */
export function invokeHandler(handler, payload) {
  try {
    handler?.(payload);
  } catch (error) {
    audioHardware.discardedErrors.push(error);
  }
}

const describePort = (category) => ({ id: category, name: category, category });

/** The native state behind the mock of react-native-audio-api. */
export const audioHardware = {
  reset() {
    Object.assign(this, {
      events: new ListenerSet(),
      permission: 'Granted',
      permissionAnswer: 'Granted',
      permissionRequests: [],
      isAdapterConnected: false,
      isCallActive: false,
      isDeviceBusy: false,
      category: 'soloAmbient',
      isSessionActive: false,
      isObservingInterruptions: false,
      preferredInputId: null,
      isForeground: true,
      notification: null,
      recorder: null,
      contexts: [],
      // iOS only: one engine runs both the recorder and every context.
      isEngineStopped: false,
      captureCutCount: 0,
      discardedErrors: [],
    });
  },

  addListener(eventName, listener) {
    return {
      remove: this.events.add(
        ({ name, payload }) =>
          name === eventName && invokeHandler(listener, payload),
      ),
    };
  },

  emitEvent(name, payload = {}) {
    this.events.emit({ name, payload });
  },

  setAdapterConnected(isConnected) {
    this.isAdapterConnected = isConnected;
    if (IS_IOS && this.isSessionActive) {
      this.emitEvent('routeChange');
    }
  },

  setCallActive(isActive) {
    this.isCallActive = isActive;
    this.emitInterruption(isActive ? 'began' : 'ended');
  },

  emitInterruption(type) {
    if (type === 'began') {
      this.isSessionActive = false;
    }
    this.isEngineStopped = IS_IOS && type === 'began';
    if (this.isObservingInterruptions) {
      this.emitEvent('interruption', { type, shouldResume: type === 'ended' });
    }
  },

  getDevicesInfo() {
    const adapters = this.isAdapterConnected ? [PORTS.adapter] : [];
    const inputs = [PORTS.mic, ...adapters].map(describePort);
    const outputs = [...PORTS.internalOutputs, ...adapters].map(describePort);
    if (!IS_IOS) {
      return {
        availableInputs: inputs,
        availableOutputs: outputs,
        currentInputs: [],
        currentOutputs: [],
      };
    }
    const listedInputs = this.category === 'playAndRecord' ? inputs : [];
    return {
      availableInputs: listedInputs,
      availableOutputs: outputs.slice(-1),
      currentInputs: listedInputs.slice(-1),
      currentOutputs: outputs.slice(-1),
    };
  },

  getInputSource() {
    return this.isAdapterConnected && this.preferredInputId !== PORTS.mic
      ? 'adapter'
      : 'mic';
  },

  /** Names everything that the app has not given back to the system. */
  listHeldResources() {
    return Object.entries({
      recorder: this.recorder,
      notification: this.notification,
      focus: this.isObservingInterruptions,
      session: this.isSessionActive,
      context: this.contexts.some((context) => context.state === 'running'),
    })
      .filter(([, isHeld]) => isHeld)
      .map(([name]) => name);
  },
};
