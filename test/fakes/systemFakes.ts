import { ListenerSet } from './ListenerSet';

export class FakeKeyValueStorage {
  constructor(public items = new Map()) {}

  async getItem(key) {
    return this.items.get(key) ?? null;
  }

  async setItem(key, value) {
    if (typeof value !== 'string') {
      throw new TypeError(`value must be a string, got ${typeof value}`);
    }
    this.items.set(key, value);
  }
}

export class FakeAppLifecycle {
  #listeners = new ListenerSet();

  addForegroundListener(listener) {
    return this.#listeners.add(listener);
  }

  setForeground(isForeground) {
    this.#listeners.emit(isForeground);
  }
}

export class FakeKeepAwake {
  activeTags = new Set();

  activate(tag) {
    this.activeTags.add(tag);
  }

  deactivate(tag) {
    this.activeTags.delete(tag);
  }
}

export class FakeHaptics {
  impactCount = 0;

  playLightImpact() {
    this.impactCount++;
  }
}

export class FakeSystemSettings {
  openCount = 0;

  async open() {
    this.openCount++;
  }
}

export class FakeClipboard {
  text = null;

  async copyText(text) {
    this.text = text;
  }
}

export class FakeScreenReader {
  announcements = [];
  #isEnabled = false;
  #listeners = new ListenerSet();

  async isEnabled() {
    return this.#isEnabled;
  }

  addEnabledListener(listener) {
    return this.#listeners.add(listener);
  }

  announce(text) {
    this.announcements.push(text);
  }

  setEnabled(isEnabled) {
    this.#isEnabled = isEnabled;
    this.#listeners.emit(isEnabled);
  }
}
