import { createFakeExternalFile } from './createFakeExternalFile';

export class FakeFilePicker {
  #nextFile = null;

  constructor(private fileStore) {}

  /** Sets what the user picks next. Without it, the user cancels. */
  setNextFile(name, bytes) {
    this.#nextFile = { name, bytes };
  }

  async pickFile() {
    if (this.#nextFile === null) {
      return null;
    }
    const { name, bytes } = this.#nextFile;
    this.#nextFile = null;
    return createFakeExternalFile(this.fileStore, name, bytes);
  }
}
