import { ListenerSet } from './ListenerSet';

export class FakeAudioSession {
  devices = {
    hasAdapterInput: false,
    hasAdapterOutput: false,
    canSelectInput: true,
  };
  isInterrupted = false;
  focusHolderCount = 0;
  #deviceListeners = new ListenerSet();
  #interruptionListeners = new ListenerSet();

  async getDevices() {
    return this.devices;
  }

  addDevicesListener(listener) {
    return this.#deviceListeners.add(listener);
  }

  async acquireFocus() {
    if (this.isInterrupted) {
      throw new Error('The audio session is interrupted');
    }
    this.focusHolderCount++;
    return async () => {
      this.focusHolderCount--;
    };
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

  /** False behaves as Android does: a connected adapter is always the input. */
  setInputSelectable(isSelectable) {
    this.#updateDevices({
      canSelectInput: isSelectable,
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
