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
    const uri = this.fileStore.getUri('picked', name);
    this.fileStore.setFileBytes(uri, bytes);
    return { uri, name };
  }
}
