export class ListenerSet {
  #listeners = new Set();

  add(listener) {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  emit(value) {
    [...this.#listeners].forEach((listener) => listener(value));
  }
}
