/** Returns an open file, which counts in `fileStore.openHandleCount`. */
export function createFakeExternalFile(fileStore, name, bytes) {
  const uri = fileStore.getUri('external', name);
  fileStore.setFileBytes(uri, bytes);
  return { ...fileStore.openForReading(uri), name };
}
