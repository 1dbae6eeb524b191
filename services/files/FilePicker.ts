import type { ExternalFile } from './ExternalFile';

export interface FilePicker {
  /** Resolves to null if the user cancels. `media` is audio and video. */
  pickFile(kind: 'media' | 'any'): Promise<PickedFile | null>;
}

/** @deprecated Use ExternalFile, which has no `uri`. */
export type PickedFile = ExternalFile & { uri: string };
