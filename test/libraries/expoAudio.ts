// A mock of expo-audio's player with each platform's behaviour.
import { Platform } from 'react-native';

import { ListenerSet } from '@/test/fakes/ListenerSet';

class AudioPlayer {
  muted = false;
  paused = true;
  currentTime = 0;
  isRegistered = true;
  isReleased = false;
  #listeners = new ListenerSet();
  #playWhenReady = false;

  addListener(_eventName, listener) {
    return { remove: this.#listeners.add(listener) };
  }

  play() {
    this.#playWhenReady = true;
    this.#setPaused(false);
  }

  pause() {
    this.#playWhenReady = false;
    this.#setPaused(true);
  }

  async seekTo(seconds, toleranceBeforeMs = Infinity) {
    const isInexact = Platform.OS === 'ios' && toleranceBeforeMs > 0;
    this.currentTime = isInexact ? Math.floor(seconds) : seconds;
    this.#setPaused(!this.#playWhenReady);
    this.emitStatus();
  }

  remove() {
    this.#assertUsable();
    this.isRegistered = false;
  }

  release() {
    this.isReleased = true;
  }

  /** ExoPlayer keeps `playWhenReady` at the end of the file; AVPlayer pauses. */
  finishPlayback() {
    this.paused = true;
    this.#playWhenReady = Platform.OS === 'android';
    this.emitStatus({ didJustFinish: true });
  }

  /** Events cross from the native thread, so they arrive after the call. */
  emitStatus(overrides = {}) {
    const status = {
      playing: !this.paused,
      currentTime: this.currentTime,
      ...overrides,
    };
    Promise.resolve().then(() => this.#listeners.emit(status));
  }

  #setPaused(paused) {
    this.#assertUsable();
    if (paused !== this.paused) {
      this.paused = paused;
      this.emitStatus();
    }
  }

  #assertUsable() {
    if (this.isReleased) {
      throw new Error('Cannot use shared object that was already released');
    }
  }
}

export const createAudioPlayer = jest.fn(() => new AudioPlayer());
