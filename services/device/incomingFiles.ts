import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { ExternalFile } from '@/services/files/ExternalFile';
import type { IncomingFiles } from '@/services/files/IncomingFiles';

import {
  deletePartialCopies,
  openContentUri,
  openTemporaryCopy,
} from './externalFiles';

/** Where iOS copies the file of an app that does not open files in place. */
const INBOX_URL_PATTERN = /^file:.*\/Documents\/Inbox\/[^/]+$/;

export const incomingFiles: IncomingFiles = {
  addListener(listener) {
    function handleUrl(url: string | null): void {
      const pendingFile = openUrl(url ?? '');
      if (pendingFile) {
        listener(pendingFile);
      }
    }

    deletePartialCopies();
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  },
};

/** Returns null for a URL that brings no file. */
function openUrl(url: string): Promise<ExternalFile> | null {
  if (Platform.OS === 'ios') {
    return INBOX_URL_PATTERN.test(url) ? openInboxFile(url) : null;
  }
  // expo-sharing holds the file of a Share, and `url` at most announces it.
  const uri = takeSharedUri() ?? url;
  return uri.startsWith('content://') ? openProvidedFile(uri) : null;
}

function takeSharedUri(): string | undefined {
  const uri = getSharedPayloads().at(0)?.value;
  clearSharedPayloads();
  return uri;
}

async function openInboxFile(uri: string): Promise<ExternalFile> {
  return { name: getFileName(uri), ...openTemporaryCopy(uri) };
}

async function openProvidedFile(uri: string): Promise<ExternalFile> {
  return { name: getFileName(uri), ...(await openContentUri(uri)) };
}

/** Some content URIs end in a row number, and no library reads their name. */
function getFileName(uri: string): string {
  const [path] = uri.split('?');
  return /[^/:]+\.\w+$/.exec(decodeURIComponent(path))?.[0] ?? 'Shared file';
}
