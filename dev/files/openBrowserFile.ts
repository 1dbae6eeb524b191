import { createMemorySource } from '@/core/wav/ByteSource';
import type { ExternalFile } from '@/services/files/ExternalFile';

/** Loads all of `file`, because a page cannot read a file synchronously. */
export async function openBrowserFile(file: File): Promise<ExternalFile> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { ...createMemorySource(bytes), name: file.name, close() {} };
}
