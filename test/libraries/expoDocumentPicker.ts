// A mock of expo-document-picker, on the mock of expo-file-system.
import { Platform } from 'react-native';

import { contentProvider, Paths, writeFile } from './expoFileSystem';

let nextDocument = null;

/** Sets what the user picks next. Without it, the user cancels. */
export function setNextDocument(name, bytes, { isPipe = false } = {}) {
  nextDocument = { name, bytes, isPipe };
}

export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  if (nextDocument === null) {
    return { canceled: true, assets: null };
  }
  const { name, bytes, isPipe } = nextDocument;
  nextDocument = null;
  if (copyToCacheDirectory) {
    throw new Error('Not responding: the file is copied on the main thread');
  }
  const uri =
    Platform.OS === 'android'
      ? contentProvider.addFile(
          `content://documents/document/${encodeURIComponent(name)}`,
          bytes,
          { isPipe },
        )
      : writeFile(Paths.join(Paths.cache, 'app.zerobeat-Inbox', name), bytes);
  return { canceled: false, assets: [{ uri, name }] };
}
