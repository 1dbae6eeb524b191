import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';

const MIME_TYPES = {
  media: ['audio/*', 'video/*', 'application/ogg'],
  any: '*/*',
};

/** The URI is the user's original on Android, and the system's copy on iOS. */
export async function pickDocument(
  kind: keyof typeof MIME_TYPES,
): Promise<DocumentPickerAsset | null> {
  const { assets } = await getDocumentAsync({
    type: MIME_TYPES[kind],
    // The library copies on the main thread, which freezes the app for a video.
    copyToCacheDirectory: false,
  });
  return assets?.[0] ?? null;
}
