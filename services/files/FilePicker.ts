export interface PickedFile {
  /** A temporary copy, which the caller reads and deletes through FileStore. */
  uri: string;
  name: string;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(kind: 'audio' | 'any'): Promise<PickedFile | null>;
}
