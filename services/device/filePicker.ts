import { Platform } from 'react-native';

import type { FilePicker } from '@/services/files/FilePicker';

import { openContentUri, openTemporaryCopy } from './externalFiles';
import { pickDocument } from './pickDocument';

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const document = await pickDocument(kind);
    if (document === null) {
      return null;
    }
    const { uri, name } = document;
    const file =
      Platform.OS === 'android'
        ? await openContentUri(uri)
        : openTemporaryCopy(uri);
    return { ...file, name };
  },
};
