import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

const manifestSchema = z.array(
  z.object({
    file: z.string(),
    condition: z.string(),
    text: z.string(),
    split: z.string().optional(),
  }),
);

interface CorpusEntry {
  file: string;
  filePath: string;
  condition: string;
  text: string;
}

/** Returns the clips in the directory's manifest.json, or those of one split. */
export function readCorpus(directory: string, split?: string): CorpusEntry[] {
  const manifestPath = path.join(directory, 'manifest.json');
  const entries = readJson(manifestPath, manifestSchema)
    .filter((entry) => split === undefined || entry.split === split)
    .map((entry) => ({ ...entry, filePath: path.join(directory, entry.file) }));
  if (entries.length === 0) {
    const selection = split === undefined ? '' : ` in split "${split}"`;
    throw new Error(`${manifestPath} has no clip${selection}`);
  }
  return entries;
}

/** Another decoder's text for each file of a corpus. */
export interface Peer {
  name: string;
  texts: Partial<Record<string, string>>;
}

export function readPeers(directory: string): Peer[] {
  const peersDirectory = path.join(directory, 'peers');
  const fileNames = existsSync(peersDirectory)
    ? readdirSync(peersDirectory)
    : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => ({
      name: path.basename(fileName, '.json'),
      texts: readJson(
        path.join(peersDirectory, fileName),
        z.record(z.string(), z.string()),
      ),
    }));
}

function readJson<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    throw new Error(
      `${filePath} is invalid:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
