// A mock of expo-sharing, on the mock of expo-file-system.
import { File } from './expoFileSystem';

/** The URI of each file that reached the share sheet. */
export const sharedUris = [];
let payloads = [];

/** Stores a Share from another app, and returns the link that announces it. */
export function receiveShare(value) {
  payloads = [{ value }];
  return 'app.zerobeat://expo-sharing';
}

export function getSharedPayloads() {
  return payloads;
}

export function clearSharedPayloads() {
  payloads = [];
}

export async function shareAsync(uri) {
  if (!uri.startsWith('file://') || !new File(uri).exists) {
    throw new Error(`Only local file URLs are supported, got ${uri}`);
  }
  sharedUris.push(uri);
}
