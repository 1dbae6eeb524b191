import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

const stationsSchema = v.array(
  v.object({ toneHz: v.number(), text: v.string() }),
);

const manifestSchema = v.array(
  v.object({
    file: v.string(),
    condition: v.string(),
    text: v.optional(v.string(), ''),
    stations: v.optional(stationsSchema),
    split: v.optional(v.string()),
  }),
);

export interface StationText {
  toneHz: number;
  text: string;
}

/** What was sent: the transcript, or on a crowded band each station's text. */
export interface Reference {
  text: string;
  stations?: StationText[];
}

interface CorpusEntry extends Reference {
  file: string;
  filePath: string;
  condition: string;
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
  texts: Partial<Record<string, string | StationText[]>>;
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
        v.record(v.string(), v.union([v.string(), stationsSchema])),
      ),
    }));
}

function readJson<Value>(
  filePath: string,
  schema: v.GenericSchema<unknown, Value>,
): Value {
  const result = v.safeParse(
    schema,
    JSON.parse(readFileSync(filePath, 'utf8')),
  );
  if (!result.success) {
    throw new Error(`${filePath} is invalid:\n${v.summarize(result.issues)}`);
  }
  return result.output;
}
