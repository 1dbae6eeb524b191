import type { ExternalFile } from './ExternalFile';

export interface FilePicker {
  /** Resolves to null if the user cancels. `media` is audio and video. */
  pickFile(kind: 'media' | 'any'): Promise<ExternalFile | null>;
}
