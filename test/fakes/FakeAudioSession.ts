import { ListenerSet } from './ListenerSet';

export class FakeAudioSession {
  devices = {
    hasAdapterInput: false,
    hasAdapterOutput: false,
    canSelectInput: true,
    canSelectOutput: true,
  };
  isInterrupted = false;
  #deviceListeners = new ListenerSet();
  #interruptionListeners = new ListenerSet();

  async getDevices() {
    return this.devices;
  }

  addDevicesListener(listener) {
    return this.#deviceListeners.add(listener);
  }

  addInterruptionListener(listener) {
    return this.#interruptionListeners.add(listener);
  }

  setAdapterConnected(isConnected) {
    this.#updateDevices({
      hasAdapterInput: isConnected,
      hasAdapterOutput: isConnected,
    });
  }

  /** False behaves as Android does: a connected adapter takes both routes. */
  setRoutesSelectable(isSelectable) {
    this.#updateDevices({
      canSelectInput: isSelectable,
      canSelectOutput: isSelectable,
    });
  }

  /** Begins or ends a phone call. */
  setInterrupted(isInterrupted) {
    this.isInterrupted = isInterrupted;
    this.#interruptionListeners.emit(isInterrupted);
  }

  #updateDevices(changes) {
    this.devices = { ...this.devices, ...changes };
    this.#deviceListeners.emit(this.devices);
  }
}
