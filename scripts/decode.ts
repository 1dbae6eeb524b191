import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { formatTranscript, getWordText } from '@/core/transcript/text';

import { decodeFile } from './decode/decodeFile';
import {
  getEngine,
  type DecodedText,
  type DecodeResult,
} from './decode/engines';
import { reportFailure, resolveArgumentPath } from './node/commandLine';

const USAGE =
  'Usage: npm run decode -- [--engine live|autocorrect] [--all] [--json] FILE.wav...';

function formatPassage(
  title: string,
  { words, wpm, toneHz, callsigns }: DecodedText,
): string {
  const summary = [`${wpm} WPM`, `${toneHz} Hz`, ...callsigns].join(', ');
  return `${title}: ${summary}\n${formatTranscript(words)}`;
}

function formatText(
  fileName: string,
  result: DecodeResult,
  includesStations: boolean,
): string {
  if (result.words.length === 0) {
    return `${fileName}: no Morse found`;
  }
  const stations = includesStations ? (result.stations ?? []) : [];
  return [
    formatPassage(fileName, result),
    ...stations.map((station, index) =>
      formatPassage(`Station ${index + 1}`, station),
    ),
  ].join('\n\n');
}

function convertToJson({ words, wpm, toneHz, callsigns }: DecodedText) {
  return { text: words.map(getWordText).join(' '), wpm, toneHz, callsigns };
}

function convertToJsonEntry(result: DecodeResult, includesStations: boolean) {
  return {
    ...convertToJson(result),
    stations: includesStations
      ? result.stations?.map(convertToJson)
      : undefined,
  };
}

function assertDistinctBaseNames(filePaths: string[]): void {
  const names = filePaths.map((filePath) => basename(filePath));
  const duplicate = names.find((name, index) => names.indexOf(name) < index);
  if (duplicate !== undefined) {
    throw new Error(
      `--json needs distinct file names, got "${duplicate}" twice`,
    );
  }
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      engine: { type: 'string', default: 'live' },
      all: { type: 'boolean', default: false },
      json: { type: 'boolean', default: false },
    },
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  const engine = getEngine(values.engine);
  const filePaths = [...new Set(positionals.map(resolveArgumentPath))];
  if (values.json) {
    assertDistinctBaseNames(filePaths);
  }

  const jsonEntries: Record<string, object> = {};
  for (const filePath of filePaths) {
    // An unreadable file sets the exit status and does not stop the others.
    const result = await decodeFile(engine, filePath, values.all).catch(
      reportFailure,
    );
    if (result && values.json) {
      jsonEntries[basename(filePath)] = convertToJsonEntry(result, values.all);
    } else if (result) {
      console.log(formatText(basename(filePath), result, values.all));
    }
  }
  if (values.json) {
    console.log(JSON.stringify(jsonEntries));
  }
}

runCommand().catch(reportFailure);
