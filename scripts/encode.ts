import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import {
  MAX_MESSAGE_LENGTH,
  SEND_TONE_HZ_RANGE,
  SEND_WPM_RANGE,
  type NumericRange,
} from '@/constants/limits';
import { createKeying } from '@/core/morse/keying';
import { countCharacters } from '@/core/morse/messageEditing';
import { normalizeMessage } from '@/core/morse/normalizeMessage';
import { createToneSource, type PcmSource } from '@/core/morse/synthesis';
import { convertWpmToDitMs, WORD_GAP_UNITS } from '@/core/morse/timing';
import { DEFAULT_SETTINGS } from '@/core/settings/settings';
import { createWavHeader, encodePcm16 } from '@/core/wav/encodeWav';

import { reportFailure, resolveArgumentPath } from './node/commandLine';

const USAGE = 'Usage: npm run encode -- [--wpm N] [--tone HZ] TEXT FILE.wav';
const OUTPUT_RATE_HZ = 48_000;
const CHUNK_SAMPLE_COUNT = 10 * OUTPUT_RATE_HZ;

function parseNumber(name: string, text: string, range: NumericRange): number {
  const value = Number(text);
  if (!(range.min <= value && value <= range.max)) {
    throw new RangeError(
      `${name} must be a number from ${range.min} to ${range.max}, got "${text}"`,
    );
  }
  return value;
}

function parseMessage(input: string): string {
  const { text, rejectedSymbols } = normalizeMessage(input);
  if (rejectedSymbols.length > 0) {
    throw new RangeError(
      `TEXT has characters that cannot be sent: ${rejectedSymbols.join(' ')}`,
    );
  }
  const characterCount = countCharacters(text.trim());
  if (characterCount === 0 || characterCount > MAX_MESSAGE_LENGTH) {
    throw new RangeError(
      `TEXT must have 1 to ${MAX_MESSAGE_LENGTH} characters, got ${characterCount}`,
    );
  }
  return text;
}

/** Ends with a word gap: other decoders need it to print the last character. */
function* generateWavBytes(
  source: PcmSource,
  wpm: number,
): Generator<Uint8Array> {
  const wordGapMs = WORD_GAP_UNITS * convertWpmToDitMs(wpm);
  const frameCount =
    source.sampleCount + Math.round((wordGapMs * OUTPUT_RATE_HZ) / 1000);
  yield createWavHeader('pcm16', OUTPUT_RATE_HZ, frameCount);
  for (let index = 0; index < frameCount; index += CHUNK_SAMPLE_COUNT) {
    const sampleCount = Math.min(CHUNK_SAMPLE_COUNT, frameCount - index);
    yield encodePcm16(source.renderSamples(index, sampleCount));
  }
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      wpm: { type: 'string', default: String(DEFAULT_SETTINGS.wpm) },
      tone: { type: 'string', default: String(DEFAULT_SETTINGS.toneHz) },
    },
  });
  if (positionals.length !== 2) {
    throw new Error(USAGE);
  }
  const [input, outputPath] = positionals;
  const wpm = parseNumber('--wpm', values.wpm, SEND_WPM_RANGE);
  const { marks } = createKeying(parseMessage(input), { wpm });
  const source = createToneSource(marks, {
    toneHz: parseNumber('--tone', values.tone, SEND_TONE_HZ_RANGE),
    level: DEFAULT_SETTINGS.outputLevel,
    sampleRateHz: OUTPUT_RATE_HZ,
  });
  await writeFile(
    resolveArgumentPath(outputPath),
    generateWavBytes(source, wpm),
  );
}

runCommand().catch(reportFailure);
