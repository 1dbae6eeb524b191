import { createFakeExternalFile } from './createFakeExternalFile';

export class FakeIncomingFiles {
  #listener = null;
  #launchFile = null;

  constructor(private fileStore) {}

  /** Passes a file from another app. Before a launch, the file launches the app. */
  passFile(name, bytes) {
    this.#deliver(async () =>
      createFakeExternalFile(this.fileStore, name, bytes),
    );
  }

  /** Passes a file whose provider refuses to open it. */
  passUnreadableFile() {
    this.#deliver(() => Promise.reject(new Error('Permission denied')));
  }

  addListener(listener) {
    this.#listener = listener;
    if (this.#launchFile) {
      Promise.resolve().then(() => listener(this.#launchFile()));
    }
    return () => (this.#listener = null);
  }

  #deliver(openFile) {
    if (this.#listener) {
      this.#listener(openFile());
    } else {
      this.#launchFile = openFile;
    }
  }
}
