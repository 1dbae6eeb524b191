import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/services/files/FilePicker';

const MIME_TYPES = { audio: 'audio/*', any: '*/*' };

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const result = await getDocumentAsync({
      type: MIME_TYPES[kind],
      // Without the copy, Android returns the content:// URI of the original,
      // which the caller would delete.
      copyToCacheDirectory: true,
    });
    if (result.canceled) {
      return null;
    }
    const [{ uri, name }] = result.assets;
    return { uri, name };
  },
};
