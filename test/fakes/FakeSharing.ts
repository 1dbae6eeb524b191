export class FakeSharing {
  /** `{ name, bytes }` of each shared file. */
  sharedFiles = [];
  sharedTexts = [];

  constructor(private fileStore) {}

  async shareFile(uri) {
    this.sharedFiles.push({
      name: uri.split('/').at(-1),
      bytes: this.fileStore.getFileBytes(uri),
    });
  }

  async shareText(text) {
    this.sharedTexts.push(text);
  }
}
